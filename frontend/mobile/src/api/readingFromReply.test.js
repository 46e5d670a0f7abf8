import { blankReading } from '@/models/status/reading';
import { readingFromReply } from './readingFromReply';

const VIN = '5YJ3E1EB0NF207356';
const timestamp = Date.UTC(2026, 5, 1);
const NOW_MS = timestamp + 5000;

// Synthetic replies, in the Fleet API's shape.
const read = response =>
  readingFromReply({ response: { vin: VIN, ...response } }, VIN, NOW_MS);

test('miles and bar become km and psi, and the usable level leads', () => {
  const reading = read({
    charge_state: {
      timestamp,
      battery_range: 100,
      battery_level: 78,
      usable_battery_level: 77,
    },
    vehicle_state: { timestamp, odometer: 1000, tpms_pressure_fl: 2.9 },
  });
  expect(reading).toMatchObject({
    takenAtMs: timestamp,
    socPct: 77,
    shownSocPct: 78,
  });
  expect(reading.rangeKm).toBeCloseTo(160.93, 2);
  expect(reading.odometerKm).toBeCloseTo(1609.34, 2);
  expect(reading.tirePsi.fl).toBeCloseTo(42.06, 2);
});

test('what is missing, null or senseless is unknown', () => {
  const reading = read({
    charge_state: {
      timestamp,
      battery_level: -1,
      charging_state: 'Unknown',
      charger_power: null,
    },
    climate_state: { inside_temp: '21' },
    vehicle_state: {
      locked: null,
      odometer: 0,
      tpms_pressure_fl: 0,
      tpms_pressure_fr: null,
    },
  });
  expect(reading).toEqual(blankReading(VIN, timestamp));
});

test('a real zero stays a zero', () => {
  const reading = read({
    charge_state: {
      timestamp,
      battery_range: 0,
      battery_level: 1,
      usable_battery_level: 0,
    },
    climate_state: { inside_temp: 0 },
  });
  expect(reading).toMatchObject({ rangeKm: 0, socPct: 0, cabinC: 0 });
});

test('a blanked or far-future time does not date the reading', () => {
  expect(
    read({ charge_state: { timestamp: 1 }, drive_state: { timestamp } })
      .takenAtMs,
  ).toBe(timestamp);
  expect(read({ charge_state: { timestamp: 2 * timestamp } }).takenAtMs).toBe(
    NOW_MS,
  );
});

test('a reading is never dated after its arrival', () => {
  expect(read({ charge_state: { timestamp: NOW_MS + 1 } }).takenAtMs).toBe(
    NOW_MS,
  );
});

test.each([
  ['Ideal', { ideal_battery_range: 167.2 }, 269],
  ['Ideal', {}, 336],
  ['Rated', { ideal_battery_range: 167.2 }, 336],
  [undefined, { ideal_battery_range: 167.2 }, 336],
])(
  'a car set to %s range, with %j, shows %i km, and sums stay on rated range',
  (display, ideal, shownKm) => {
    const reading = read({
      charge_state: { battery_range: 209, ...ideal },
      gui_settings: display && { gui_range_display: display },
    });
    expect([reading.shownRangeKm, reading.rangeKm].map(Math.round)).toEqual([
      shownKm,
      336,
    ]);
  },
);

test.each([
  ['pending in two hours', true, 7200, timestamp + 7_200_000],
  ['not pending', false, 7200, null],
  ['left in the past', true, -7200, null],
  ['a year away', true, 365 * 86_400, null],
])('a charge schedule that is %s', (name, pending, inS, expected) => {
  const charge_state = {
    timestamp,
    scheduled_charging_pending: pending,
    scheduled_charging_start_time: timestamp / 1000 + inS,
  };
  expect(read({ charge_state }).chargeStartsAtMs).toBe(expected);
});

test('a route counts only while it has a destination', () => {
  const lingering = {
    active_route_miles_to_arrival: 100,
    active_route_minutes_to_arrival: 94.5,
    active_route_energy_at_arrival: -3,
  };
  expect(
    read({ drive_state: { ...lingering, active_route_destination: 'Work' } }),
  ).toMatchObject({
    routeKmLeft: expect.closeTo(160.93),
    routeMinutesLeft: 94.5,
    arrivalSocPct: -3,
  });
  expect(read({ drive_state: lingering })).toEqual(blankReading(VIN, NOW_MS));
});

test.each([
  [
    {
      tpms_soft_warning_fl: true,
      tpms_soft_warning_fr: false,
      tpms_hard_warning_rr: true,
    },
    ['fl', 'rr'],
  ],
  [{ tpms_soft_warning_fl: false }, []],
  [{ tpms_soft_warning_fl: null }, null],
])('the tire warnings %j name the wheels %j', (vehicle_state, wheels) => {
  expect(read({ vehicle_state }).warnedWheels).toEqual(wheels);
});

test('an impossible value is unknown, and costs nothing else', () => {
  const reading = read({
    charge_state: {
      timestamp,
      battery_level: 62,
      usable_battery_level: 255,
      battery_range: 65_535,
      charger_power: 2 ** 64 - 1,
      charge_energy_added: -0.01,
      minutes_to_full_charge: 2 ** 32 - 1,
    },
    climate_state: { inside_temp: -273, outside_temp: Infinity },
    drive_state: { latitude: 91, longitude: 8.54 },
    vehicle_state: {
      odometer: 1e16,
      tpms_pressure_fl: 25.5,
      tpms_last_seen_pressure_time_fl: timestamp / 1000,
    },
  });
  expect(reading).toEqual({
    ...blankReading(VIN, timestamp),
    socPct: 62,
    shownSocPct: 62,
  });
});

test('a tire is never dated after its reading', () => {
  const vehicle_state = {
    timestamp,
    tpms_pressure_fl: 2.9,
    tpms_last_seen_pressure_time_fl: timestamp / 1000 + 7200,
  };
  expect(read({ vehicle_state }).tireSeenAtMs.fl).toBe(timestamp);
});

test('what stands open is named', () => {
  expect(
    read({ vehicle_state: { df: 1, pf: 0, rp_window: 2, rt: 32 } }).openings,
  ).toEqual(['driver door', 'rear passenger-side window', 'trunk']);
});

test.each([
  ['with no sections', { state: 'online' }],
  [
    'about another car',
    { vin: '7SAYGDEE0RF482913', charge_state: { timestamp } },
  ],
])('a reply %s is refused', (name, response) => {
  expect(() => read(response)).toThrow(/could not read/);
});
