import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { clock } from '@/device/clock';
import { saveGeofence } from '@/services/ledger/geofenceService';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS } from '@/utils/time';
import { HOME } from '@test/chargeLog';
import {
  aReading,
  givenOwner,
  givenPaidPlan,
  ownerScope,
} from '@test/fixtures';
import { add, fill, fire, press } from '@test/formSteps';
import { dateDialogs } from '@test/natives/@react-native-community/datetimepicker';
import { gps } from '@test/natives/@react-native-community/geolocation';
import { permissions } from '@test/natives/react-native-permissions';
import { openApp, seeLabel, seeText } from '@test/openApp';

const NOON_MS = new Date(2026, 9, 15, 12).getTime();
const HERE = { lat: 52.5, lng: 13.4 };

const givenCarCharged20Kwh = () =>
  saveReading(
    aReading(NOON_MS, {
      ...HERE,
      chargingState: 'Charging',
      chargerKw: 10,
      energyAddedKwh: 20,
    }),
  );

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(NOON_MS);
  await givenOwner();
});
afterEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('acceptance check 5: Geofence classification', async () => {
  gps.position = HERE;
  await openApp('charging');
  await press('Places');
  await add(
    'place',
    { 'Price per kWh': '0,15', 'Radius (m)': '100' },
    'Use my position',
  );
  await seeLabel('Home, $0.15/kWh, Home · geofence of 100 m');

  await press('Sessions');
  await add('session', {
    'Energy (kWh)': '20',
    Latitude: '52.5005',
    Longitude: '13,4',
  });
  await seeLabel('Home · 20.0 kWh, $3.00');

  await press(/^Home, \$3\.00, Today 11:00 to 12:00, Home · 20\.0 kWh/);
  await press('Edit session');
  await fill({ Cost: '$4.20' });
  await press('Save session');
  await seeLabel('Cost, $4.20, As you entered it');
});

test('moves a pin over an unpriced session, and is offered to price it', async () => {
  permissions.status.location = 'blocked';
  await givenCarCharged20Kwh();
  await openApp('charging');
  await seeText(/1 session is unpriced/);
  await press('Places');
  await add(
    'place',
    { 'Price per kWh': '0.2', 'Radius (m)': '49' },
    'Use my position',
  );
  await seeText(/needs your precise location/);
  await seeText('Enter 50 or more.');

  await press('Use the car’s');
  await fill({ 'Radius (m)': '250 m' });
  const coordinate = { latitude: 52.502, longitude: 13.4 };
  await fire(await screen.findByTestId('map-marker'), 'dragEnd', {
    nativeEvent: { coordinate },
  });
  expect(screen.getAllByTestId('map-circle').at(-1).props).toMatchObject({
    center: coordinate,
    radius: 250,
  });

  await press('Save place');
  await press('Apply tariff');
  await press('Sessions');
  await seeLabel('Home · 20.0 kWh, About $4.00');
  await press('Ranking');
  await seeLabel('Upgrade');
  await act(givenPaidPlan);
  await seeLabel('1. Home, $0.20/kWh, 1 session · 20.0 kWh');
});

test('is asked before a typed session doubles one from the car', async () => {
  await givenCarCharged20Kwh();
  await openApp('charging');
  await add('session', { 'Energy (kWh)': '22', Cost: '9' });
  await press('Replace it');
  await seeLabel('Total · 22.0 kWh, $9.00');
});

test('sees "at least" on a charge that is still running, and corrects the tariff that priced it', async () => {
  await saveGeofence(ownerScope, { ...HOME, pricePerKwh: 45 });
  await givenCarCharged20Kwh();
  await openApp('charging');
  await seeLabel(/^Home, At least \$900\.00, .* At least 20\.0 kWh/);
  await press('Places');
  await press(/^Home, \$45/);
  await fill({ 'Price per kWh': '0.45' });
  await press('Save place');
  await press('Reprice');
  await press('Sessions');
  await seeLabel(/^Home, At least \$9\.00/);
});

test.each([
  ['at Home', /^Home, About \$2\.[5-7]/],
  ['away', /^Away from home, Unpriced/],
])('confirms with one tap that unseen charges were %s', async (place, row) => {
  await saveGeofence(ownerScope, HOME);
  for (const day of [-4, -2, 0]) {
    await saveReading(
      aReading(NOON_MS + day * DAY_MS, {
        ...HERE,
        odometerKm: 12_000 + 50 * day,
      }),
    );
  }
  await openApp('charging');
  expect(
    await screen.findAllByLabelText(/^Probably Home, About \$2\.[5-7]/),
  ).toHaveLength(2);
  await press(`These 2 were ${place}`);
  expect(await screen.findAllByLabelText(row)).toHaveLength(2);
});

test('can correct a session that was saved into a month that the plan hides', async () => {
  await openApp('charging');
  await add('session', { 'Energy (kWh)': '7', Start: new Date(2026, 8, 15) });
  await seeText('Its 7.0 kWh count in September 2026.');
  await press('Correct it');
  await fill({ Start: new Date(2026, 9, 1), End: new Date(2026, 9, 1, 1) });
  await press('Save session');
  await seeLabel(/^Total · 7\.0 kWh/);
  expect(screen.queryByText('Session saved')).toBeNull();
});

test('on Android gets the system’s date dialogs and, with no map key, the plain plane', async () => {
  await givenCarCharged20Kwh();
  jest.replaceProperty(Platform, 'OS', 'android');
  await openApp('charging');
  await press(/^Unknown place, Unpriced/);
  await seeText('↑ N');
  expect(screen.queryByTestId('map-marker')).toBeNull();

  await press('Edit session');
  await press('Start, 10:00');
  const [dialog] = dateDialogs.opened;
  expect(dialog.mode).toBe('time');
  await act(async () => dialog.onValueChange({}, new Date(2026, 9, 15, 9, 30)));
  await press('Save session');
  await seeText('Today 09:30 to 12:00 · 2 h 30 min');
});

test('parts a pair of coordinates typed key by key once the field is left', async () => {
  const pair = '52.51, 13.37';
  await openApp('place-form');
  for (let length = 1; length <= pair.length; length++) {
    await fill({ Latitude: pair.slice(0, length) });
  }
  await fire(screen.getByLabelText('Latitude'), 'blur');
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('52.51');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('13.37');
});
