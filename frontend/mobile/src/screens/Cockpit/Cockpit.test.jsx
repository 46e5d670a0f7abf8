import { act, screen } from '@testing-library/react-native';
import { aReading, givenOwner } from '@test/fixtures';
import { openApp } from '@test/openApp';
import { saveReading } from '@/services/readingService';

test('follows the stored reading', async () => {
  await givenOwner();
  await saveReading(aReading(1000));
  await openApp('cockpit');
  expect(await screen.findByText('341 km')).toBeVisible();
  await act(() => saveReading(aReading(2000, { rangeKm: 300 })));
  expect(await screen.findByText('300 km')).toBeVisible();
});
