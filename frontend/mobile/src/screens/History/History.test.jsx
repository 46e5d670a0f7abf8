import { act, screen } from '@testing-library/react-native';
import { clock } from '@/device/clock';
import { saveSettings } from '@/services/settings/settingsService';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS } from '@/utils/time';
import { aReading, givenOwner, givenPaidPlan } from '@test/fixtures';
import { openApp } from '@test/openApp';

const NOW_MS = new Date(2026, 5, 20, 18).getTime();

const chart = name => screen.findByRole('img', { name });

/** Each entry is `[days ago, what differs from a parked car]`. */
async function givenReadings(entries) {
  for (const [days, changes] of entries) {
    await saveReading(aReading(NOW_MS - days * DAY_MS, changes));
  }
}

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(NOW_MS);
  await givenOwner();
});

test('History starts empty, and charts the first reading as it arrives', async () => {
  await saveSettings({
    units: { distance: 'mi', temperature: 'F', pressure: 'psi' },
  });
  await openApp('history');
  expect(await screen.findByText(/builds your history/)).toBeVisible();

  await act(() => givenReadings([[0, { cabinC: null }]]));
  expect(await chart(/Range: from 212 mi to 212 mi/)).toBeVisible();
  expect(
    screen.getByText('The car did not report this in the period.'),
  ).toBeVisible();
  expect(
    await screen.findByText(/It takes 6 hours of unplugged/),
  ).toBeVisible();
});

test('free sees 7 days of a month, and the rest after upgrading', async () => {
  await givenReadings([
    [20, { socPct: 90, odometerKm: 11_000 }],
    [4, { socPct: 72, rangeKm: 360 }],
    [2, { socPct: 70, rangeKm: 350 }],
  ]);
  const user = await openApp('history');
  expect(await screen.findByText('5.0 km of range a day')).toBeVisible();

  await user.press(screen.getByRole('radio', { name: 'Day' }));
  expect(
    await screen.findByText(/The last is from Thu 18 Jun 18:00/),
  ).toBeVisible();

  await user.press(screen.getByRole('radio', { name: '30 days' }));
  expect(await screen.findByText('The free plan shows 7 days')).toBeVisible();
  expect(await chart(/Charge: from 72% to 70%.*with gaps/)).toBeVisible();

  await act(givenPaidPlan);
  expect(await chart(/Charge: from 90% to 70%/)).toBeVisible();
  expect(await screen.findByText(/From 48 hours in 1 stay/)).toBeVisible();
  expect(screen.queryByText('The free plan shows 7 days')).toBeNull();
});

test('a snapshot opens with its values, and a dash for each unknown one', async () => {
  await givenReadings([
    [9, {}],
    [1, { chargingState: 'Charging', chargerKw: 11, locked: null }],
  ]);
  const user = await openApp('snapshots');
  expect(await screen.findByText('Friday, 19 Jun 2026')).toBeVisible();
  expect(screen.getByText('The free plan shows 7 days')).toBeVisible();

  await user.press(
    screen.getByLabelText('18:00, 72% · 341 km, Charging at 11 kW'),
  );
  expect(await screen.findByLabelText('Odometer, 12,000 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Doors, –')).toBeOnTheScreen();
});

test('two snapshots in one point are called an average, with their spread and times', async () => {
  await givenPaidPlan();
  await givenReadings([
    [3, { socPct: 35, rangeKm: 175, shownRangeKm: 140 }],
    [3 - 1 / 48, { socPct: 75, rangeKm: 375, shownRangeKm: 300 }],
  ]);
  const user = await openApp('history');
  await user.press(await screen.findByRole('radio', { name: '30 days' }));
  expect(await screen.findByText('average, from 35% to 75%')).toBeVisible();
  expect(screen.getByText('average, from 140 km to 300 km')).toBeVisible();
  expect(screen.getAllByText('Wed 17 Jun 18:00 to 18:30')).toHaveLength(3);
});
