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
