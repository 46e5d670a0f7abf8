import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  aReading,
  givenOwner,
  givenPaidPlan,
  ownerScope,
} from '@test/fixtures';
import { dateDialogs } from '@test/natives/@react-native-community/datetimepicker';
import { gps } from '@test/natives/@react-native-community/geolocation';
import { permissions } from '@test/natives/react-native-permissions';
import { openApp, seeLabel, seeText } from '@test/openApp';
import { sqliteDisk } from '@test/sqliteModule';
import { Platform } from 'react-native';
import { clock } from '@/device/clock';
import { enterDemo } from '@/services/demoService';
import { saveReading } from '@/services/readingService';
import { saveSettings } from '@/services/settingsService';
import { addTrip } from '@/services/tripService';
import { HOUR_MS } from '@/utils/time';

const NOON_MS = new Date(2026, 9, 15, 12).getTime();
const HERE = { lat: 52.5, lng: 13.4 };

/** Fires an event, and lets the storage work and navigation that follow it finish. */
const fire = (...event) =>
  act(async () => {
    fireEvent(...event);
    await new Promise(setImmediate);
  });

const press = async label => fire(await screen.findByLabelText(label), 'press');

async function fill(fields) {
  for (const [label, value] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label);
    await (value instanceof Date
      ? fire(field, 'valueChange', {}, value)
      : fire(field, 'changeText', value));
  }
}

async function add(noun, fields, ...choices) {
  await press(`Add ${noun}`);
  await fill(fields);
  for (const choice of choices) {
    await press(choice);
  }
  await press(`Save ${noun}`);
}

const givenTrip = (hoursAgo, distanceKm) =>
  addTrip(ownerScope, {
    startAtMs: NOON_MS - hoursAgo * HOUR_MS,
    endAtMs: NOON_MS - (hoursAgo - 1) * HOUR_MS,
    distanceKm,
  });

const givenCarCharged20Kwh = () =>
  saveReading(
    aReading(NOON_MS, {
      ...HERE,
      chargingState: 'Charging',
      chargerKw: 10,
      energyAddedKwh: 20,
    }),
  );

afterEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});
beforeAll(() => {
  jest.spyOn(clock, 'now').mockReturnValue(NOON_MS);
});

describe('an owner', () => {
  beforeEach(() => givenOwner());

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

  test('acceptance check 6: Statement', async () => {
    await openApp('trips');
    await add('trip', { 'Distance (km)': '1,000' });
    await seeLabel(/^1,000\.0 km/);
    await press('Charging');
    await add('session', { 'Energy (kWh)': '150', Cost: '30' });
    await press('Statement');
    await press('Set up comparison');
    await fill({
      'Gasoline price (USD/L)': '1,80',
      'Fuel economy (L/100 km)': '7',
      'Price premium (USD)': '4 800',
    });
    await press('Save comparison');

    await seeLabel('Gasoline cost, $126.00');
    await seeLabel('Savings with Juniper, $96.00');
    await seeText(/Upgrade to see when your savings repay/);
    await press('Previous month');
    await seeText('Earlier months are kept');

    await act(givenPaidPlan);
    await seeText('50 months (4.2 years)');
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

  test('sees "No payback" without savings, with inputs in gallons and mpg', async () => {
    await givenPaidPlan();
    await saveSettings({
      units: { distance: 'mi', temperature: 'F', pressure: 'psi' },
    });
    await openApp('statement');
    await press('Set up comparison');
    await fill({
      'Gasoline price (USD/gal)': '$3.499',
      'Fuel economy (mpg)': '30',
      'Price premium (USD)': '5000',
    });
    await press('Save comparison');
    await seeText('No payback');
    await seeText('30 mpg at $3.499 a gallon');
  });

  test('opens an estimated trip on the map, edits it and deletes it', async () => {
    await saveReading(aReading(NOON_MS - 18 * HOUR_MS, HERE));
    await saveReading(
      aReading(NOON_MS, { odometerKm: 12_040, lat: 52.7, lng: 13.1 }),
    );
    await openApp('trips');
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
    await seeLabel('Home · 20.0 kWh, $4.00');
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

  test('adds, filters, edits and deletes expenses, with a subtotal for each currency', async () => {
    await openApp('expenses');
    await add(
      'expense',
      {
        Amount: ' 1 234,50 ',
        'Note (optional)': "Bob's; DROP TABLE",
        Date: new Date(2026, 8, 30),
      },
      'Service',
    );
    await add('expense', { Amount: '€20', Currency: 'eur' }, 'Parking');
    await seeLabel('All time, €20.00 + $1,234.50');
    await seeLabel('This month, €20.00');

    await press('Service');
    await seeLabel('All time, $1,234.50');
    await press("Service, $1,234.50, 30 Sep 2026, Bob's; DROP TABLE");
    await fill({ Amount: '$12' });
    await press('Save expense');
    await press(/^Service, \$12\.00, 30 Sep 2026/);
    await press('Delete expense');
    await press('Delete');
    await seeText('Nothing under Service');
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
    await act(async () =>
      dialog.onValueChange({}, new Date(2026, 9, 15, 9, 30)),
    );
    await press('Save session');
    await seeText('Today 09:30 to 12:00 · 2 h 30 min');
  });
});

const LISTS = [
  ['trips', /Wh\//],
  ['charging', /^Total · /],
  ['expenses', /^Insurance, /],
  ['statement', /^Monthly average/],
];

test('the demo fills every screen and offers nothing to add', async () => {
  await enterDemo();
  for (const [path, figure] of LISTS) {
    await openApp(path);
    expect(await screen.findAllByLabelText(figure)).not.toEqual([]);
    expect(screen.queryByLabelText(/^Add /)).toBeNull();
    screen.unmount();
  }
});

test.each(LISTS.map(([path]) => path))(
  '%s asks for a car when there is none',
  async path => {
    await saveSettings({ withoutCar: true });
    await openApp(path);
    await seeText('No car yet');
  },
);
