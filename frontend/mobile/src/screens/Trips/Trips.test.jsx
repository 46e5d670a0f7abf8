import { act, screen, waitFor } from '@testing-library/react-native';
import { clock } from '@/device/clock';
import { saveGeofence } from '@/services/ledger/geofenceService';
import { addTrip } from '@/services/ledger/tripService';
import { saveReading } from '@/services/status/readingService';
import { HOUR_MS } from '@/utils/time';
import { HOME } from '@test/chargeLog';
import {
  aReading,
  givenOwner,
  givenPaidPlan,
  ownerScope,
} from '@test/fixtures';
import { add, fill, press } from '@test/formSteps';
import { openApp, seeLabel, seeText } from '@test/openApp';
import { sqliteDisk } from '@test/sqliteModule';

const NOON_MS = new Date(2026, 9, 15, 12).getTime();
const HERE = { lat: 52.5, lng: 13.4 };

const givenTrip = (hoursAgo, distanceKm) =>
  addTrip(ownerScope, {
    startAtMs: NOON_MS - hoursAgo * HOUR_MS,
    endAtMs: NOON_MS - (hoursAgo - 1) * HOUR_MS,
    distanceKm,
  });

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(NOON_MS);
  await givenOwner();
});

test('acceptance check 7: Free trip limit', async () => {
  for (const hoursAgo of [1, 2, 3, 4, 5]) {
    await givenTrip(hoursAgo, hoursAgo * 10);
  }
  const distances = () =>
    screen.getAllByText(/^\d+\.0 km$/).map(text => text.props.children);
  await openApp('trips');
  await seeLabel('Upgrade');
  expect(distances()).toEqual(['10.0 km', '20.0 km', '30.0 km']);

  await act(givenPaidPlan);
  await waitFor(() => expect(distances()).toHaveLength(5));
  expect(screen.queryByLabelText('Upgrade')).toBeNull();
});

test('opens an estimated trip on the map, edits it and deletes it', async () => {
  await saveReading(aReading(NOON_MS - 18 * HOUR_MS, HERE));
  await saveReading(
    aReading(NOON_MS, { odometerKm: 12_040, lat: 52.7, lng: 13.1 }),
  );
  await openApp('trips');
  await seeText('40.0 km over 2 days');
  await press('40.0 km, Between yesterday 18:00 and today 12:00, Estimated');
  await seeLabel('Efficiency, Unknown');
  expect(
    screen.getAllByTestId('map-marker').map(pin => pin.props.coordinate),
  ).toEqual([
    { latitude: 52.5, longitude: 13.4 },
    { latitude: 52.7, longitude: 13.1 },
  ]);

  await press('Edit trip');
  await fill({ 'Energy (kWh)': '6,4 kwh' });
  await press('Save trip');
  await seeLabel('Efficiency, 160 Wh/km');
  await press('Delete trip');
  await press('Delete');
  await seeText('No trips yet');
});

test('lists trips by day with totals, and names the places that it knows', async () => {
  const work = { lat: 52.6, lng: 13.6 };
  await saveGeofence(ownerScope, HOME);
  await saveGeofence(ownerScope, {
    ...HOME,
    ...work,
    id: 'work',
    name: 'Work',
  });
  await givenTrip(30, 7);
  await givenTrip(1, 5);
  await saveReading(aReading(NOON_MS - 5 * HOUR_MS, HERE));
  await saveReading(
    aReading(NOON_MS - 3 * HOUR_MS, { ...work, odometerKm: 12_020 }),
  );
  await openApp('trips');
  await seeText('Yesterday');
  await seeText('1 trip · 7.0 km');
  await seeText('At least 2 trips · 25.0 km');
  await press(/^Home → Work, 20\.0 km/);
  await seeLabel('Distance, 20.0 km');
  expect(screen.queryByText(/52\.\d/)).toBeNull();
});

test('can correct a trip that the plan hides once it is saved', async () => {
  for (const hoursAgo of [1, 2, 3]) {
    await givenTrip(hoursAgo, 10);
  }
  await openApp('trips');
  await add('trip', { 'Distance (km)': '8', Start: new Date(2026, 8, 15, 9) });
  await seeText(/8\.0 km\. The free plan lists only the 3 most recent/);
  await press('Correct it');
  await fill({ 'Distance (km)': '80' });
  await press('Save trip');
  await seeText(/80\.0 km\. The free plan/);
});

test('keeps what was typed through errors, a failed save and Back', async () => {
  await openApp('trips');
  await add('trip', {
    'Distance (km)': '1.234',
    'Energy (kWh)': '-2',
    End: new Date(NOON_MS - 2 * HOUR_MS),
  });
  await seeText('“1.234” can be read two ways. Type 1234 or 1.23.');
  await seeText('Enter 0 or more.');
  await seeText('The end must come after the start.');

  await fill({
    'Distance (km)': '12',
    'Energy (kWh)': '',
    Start: new Date(NOON_MS - 3 * HOUR_MS),
  });
  sqliteDisk.beforeStatement = sql => {
    if (sql.startsWith('INSERT')) {
      throw new Error('database or disk is full');
    }
  };
  await press('Save trip');
  await seeText(/storage is full/);

  await press('Back');
  await press('Keep editing');
  expect(await screen.findByLabelText('Distance (km)')).toHaveDisplayValue(
    '12',
  );
  await press('Back');
  await press('Discard');
  await seeText('No trips yet');
});
