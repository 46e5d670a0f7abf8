import { act, screen } from '@testing-library/react-native';
import { clock } from '@/device/clock';
import { at, NOW_MS, readAt } from '@test/carDays';
import { givenOwner, givenPaidPlan } from '@test/fixtures';
import { openApp } from '@test/openApp';

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(NOW_MS);
  await givenOwner();
});

test('the first reading gives the range at 100%, to compare with a range that the owner enters', async () => {
  const user = await openApp('battery');
  expect(await screen.findByText(/The first reading gives/)).toBeVisible();
  expect(screen.getByText('How it is worked out')).toBeVisible();

  await act(() => readAt(NOW_MS, 50, { rangeKm: 244 }));
  expect(await screen.findByText('488 km')).toBeVisible();

  async function enter(text) {
    const field = await screen.findByLabelText('Range when new (km)');
    await user.paste(field, text);
    await user.press(screen.getByText('Save range'));
  }
  await user.press(screen.getByText('Enter it to see how much is left'));
  await enter('51');
  expect(await screen.findByText('Enter 160 or more.')).toBeOnTheScreen();
  await enter('320');
  await user.press(await screen.findByText('Change it'));
  await enter(' 513,5 KM');
  expect(await screen.findByText('95% of new')).toBeVisible();

  await user.press(screen.getByText('514 km'));
  await enter('');
  expect(await screen.findByText('Too early to tell any ageing')).toBeVisible();
});

test('free gets the estimate and its margin, and paid the trend', async () => {
  for (const days of [370, 368, 366, 5, 3, 1]) {
    await readAt(at('12:00', days), 72, {
      rangeKm: days > 100 ? 360 : 342,
      energyAddedKwh: 30,
      rangeAddedKm: 200,
    });
  }
  await openApp('battery');
  expect(
    await screen.findByText('Down from 500 km in June 2025'),
  ).toBeVisible();
  expect(screen.getByText('475 km')).toBeVisible();
  expect(
    screen.getByText(/^Give or take 8 km\. Measured on 3 days/),
  ).toBeVisible();
  expect(screen.getByText(/that is about 71 kWh/)).toBeVisible();
  expect(await screen.findByText('See it over time')).toBeVisible();

  await act(givenPaidPlan);
  expect(
    await screen.findByRole('img', { name: /from 500 km to 475 km/ }),
  ).toBeVisible();
});
