import { act, screen } from '@testing-library/react-native';
import { clock } from '@/device/clock';
import { at, givenWatchedDay, NOW_MS, readAt } from '@test/carDays';
import { givenOwner, givenPaidPlan } from '@test/fixtures';
import { openApp } from '@test/openApp';

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(NOW_MS);
  await givenOwner();
});

const expectRow = async words =>
  expect(await screen.findByLabelText(words)).toBeVisible();

test('a watched day reads as the owner lived it, and a drive opens its trip', async () => {
  await givenWatchedDay();
  const user = await openApp('history');
  await expectRow('Not seen for 3 h, from 80%, Since 19:05');
  await expectRow(/^Charged at Home, 63 → 80%, 17:5\d to 19:0\d · 13\.2 kWh$/);
  await expectRow('Work → Home, 70 → 63%, 17:10 to 17:48 · 26 km');
  await expectRow(
    'Parked at Work, Sentry on, 74 → 70%, 08:15 to 17:10 · 8 h 55 min',
  );
  expect(screen.getByText('51 km driven · 13 kWh charged')).toBeVisible();
  expect(screen.getByLabelText('Previous day')).toBeDisabled();

  await user.press(screen.getByText('Home → Work'));
  expect(await screen.findByText(/^Edit/)).toBeVisible();
});

test('a car that is read once in days has what is known of each gap', async () => {
  await readAt(at('14:00', 5), 78);
  await readAt(at('07:00', 3), 80, { odometerKm: 12_104 });
  await readAt(at('09:00', 1), 79, {
    odometerKm: 12_104,
    chargingState: 'Starting',
  });
  const user = await openApp('history');
  await expectRow(
    /^Drove 104 km and charged, 78 → 80%, About [\d.]+ kWh, Not seen for 41 h · 14:00 to Wed 07:00$/,
  );
  await expectRow('Parked, 80 → 79%, 07:00 to Fri 09:00 · 2 days');
  expect(screen.getByText('Mon 15 Jun to Wed 17 Jun')).toBeVisible();
  await expectRow(
    'Not seen for 37 h, from 79%, Since 09:00 · last seen charging',
  );
  expect(screen.getByText('Yesterday to today')).toBeVisible();

  await user.press(screen.getByRole('radio', { name: 'Day' }));
  await user.press(await screen.findByLabelText('Previous day'));
  expect(await screen.findByText('No drive or charge recorded')).toBeVisible();
});

test('free names and opens only the trips that its list shows', async () => {
  await givenWatchedDay();
  for (const [index, time] of ['20:00', '20:30', '21:00'].entries()) {
    await readAt(at(time), 79, { odometerKm: 12_053 + 2 * index });
  }
  await openApp('history');
  expect(
    await screen.findByRole('group', { name: /^Drove, 80 → 74%/ }),
  ).toBeVisible();

  await act(givenPaidPlan);
  expect(
    await screen.findByRole('button', { name: /^Home → Work/ }),
  ).toBeVisible();
});
