import fc from 'fast-check';
import { MODEL_3, MODEL_Y, OLD_MODEL_S } from './profiles';
import { SimulatedCar } from './simulatedCar';

const EVERYTHING = [
  'charge_state',
  'drive_state',
  'vehicle_state',
  'location_data',
  'gui_settings',
];

function simulate(profile) {
  let nowMs = Date.UTC(2026, 0);
  const car = new SimulatedCar(profile, () => nowMs);
  const stateAfter = seconds => {
    nowMs += seconds * 1000;
    return car.summary().state;
  };
  const dataAfter = seconds => {
    stateAfter(seconds);
    return car.data(EVERYTHING);
  };
  return { car, stateAfter, dataAfter };
}

describe('sleep', () => {
  test('state calls let a car fall asleep after 15 minutes', () => {
    const { car, stateAfter } = simulate(MODEL_Y);

    expect([899, 1].map(stateAfter)).toEqual(['online', 'asleep']);
    expect(car.data()).toBeNull();
    expect(stateAfter(60)).toBe('asleep');
  });

  test('a data call starts the timer again', () => {
    const { stateAfter, dataAfter } = simulate(MODEL_Y);

    dataAfter(899);

    expect([899, 1].map(stateAfter)).toEqual(['online', 'asleep']);
  });

  test('a wake takes its time, and a second one does not put it off', () => {
    const { car, stateAfter } = simulate({
      ...MODEL_3,
      wakeDelayS: 25,
      sleepAfterS: 65,
    });

    car.wake();
    expect(stateAfter(24)).toBe('asleep');
    car.wake();

    expect([1, 64, 1].map(stateAfter)).toEqual(['online', 'online', 'asleep']);
  });

  test('a wake can be made never to complete', () => {
    const { car, stateAfter } = simulate(MODEL_3);

    car.adjust({ wakeDelayS: null });
    car.wake();

    expect([30, 600].map(stateAfter)).toEqual(['asleep', 'asleep']);
  });

  test('an old car checks in each hour, and a data call then wakes it fully', () => {
    const { stateAfter, dataAfter } = simulate(OLD_MODEL_S);

    expect([3479, 1, 120].map(stateAfter)).toEqual([
      'offline',
      'online',
      'offline',
    ]);
    dataAfter(3480);
    expect([899, 1].map(stateAfter)).toEqual(['online', 'offline']);
  });

  test.each([
    ['driving', car => car.drive()],
    ['charging', car => car.charge()],
    ['Sentry Mode', car => car.adjust({ sentry: true })],
  ])('%s keeps a car awake, until it is sent to sleep', (name, begin) => {
    const { car, stateAfter } = simulate(MODEL_3);

    begin(car);
    expect(stateAfter(3600)).toBe('online');
    car.setState('asleep');
    expect(stateAfter(1)).toBe('asleep');
  });
});

test('a drive moves the odometer, the range and the position together', () => {
  const { car, dataAfter } = simulate(MODEL_Y);
  const before = dataAfter(0);

  car.drive(60);
  const after = dataAfter(60);

  const change = (section, field) =>
    after[section][field] - before[section][field];
  expect(after.drive_state).toMatchObject({ shift_state: 'D', speed: 60 });
  expect(change('vehicle_state', 'odometer')).toBeCloseTo(1);
  expect(change('charge_state', 'battery_range')).toBeCloseTo(-1.12);
  expect(change('drive_state', 'latitude') * 69).toBeCloseTo(1, 1);
});

test('a car that runs empty stops', () => {
  const { car, stateAfter, dataAfter } = simulate(MODEL_Y);

  car.drive();
  expect(stateAfter(86_400)).toBe('asleep');
  car.wake();

  expect(dataAfter(60)).toMatchObject({
    charge_state: { battery_level: 0 },
    drive_state: { speed: null },
  });
});

test('a charge stops at the limit, and its counter lasts until the next plug-in', () => {
  const { car, dataAfter } = simulate(MODEL_Y);

  car.charge('fast');
  expect(dataAfter(60).charge_state).toMatchObject({
    charging_state: 'Charging',
    fast_charger_present: true,
    charge_energy_added: 1.94,
  });
  expect(dataAfter(600).charge_state).toMatchObject({
    charging_state: 'Complete',
    battery_level: 80,
    charger_power: 0,
  });
  car.park();
  expect(dataAfter(1).charge_state).toMatchObject({
    charging_state: 'Disconnected',
    charge_energy_added: 13.77,
  });
  car.charge('slow');
  expect(dataAfter(1).charge_state.charge_energy_added).toBe(0);
});

test('a scheduled charge waits asleep, then wakes the car and runs', () => {
  const { car, stateAfter, dataAfter } = simulate(MODEL_Y);

  car.charge('slow', 7200);
  const waiting = dataAfter(0).charge_state;

  expect(waiting).toMatchObject({
    charging_state: 'Stopped',
    scheduled_charging_pending: true,
    scheduled_charging_start_time: waiting.timestamp / 1000 + 7200,
  });
  expect([7199, 1].map(stateAfter)).toEqual(['asleep', 'online']);
  expect(dataAfter(3600).charge_state).toMatchObject({
    charging_state: 'Charging',
    scheduled_charging_pending: false,
    charge_energy_added: 9.9,
  });
});

test.each([
  ['parked', {}, 3, 59, 'asleep'],
  ['with Sentry Mode', { sentry: true }, 3, 41, 'online'],
  ['with Sentry Mode, which stops at 20 %,', { sentry: true }, 8, 18, 'asleep'],
])('a car left %s loses charge', (name, changes, days, socPct, state) => {
  const { car, stateAfter } = simulate({ ...MODEL_Y, ...changes });

  expect(stateAfter(days * 86_400)).toBe(state);
  expect(car.battery.socPct).toBeCloseTo(socPct);
});

test('a route counts down to a steady charge on arrival, then ends', () => {
  const { car, dataAfter } = simulate(MODEL_Y);

  car.drive(60, 30);

  expect(dataAfter(600).drive_state).toMatchObject({
    active_route_miles_to_arrival: 20,
    active_route_minutes_to_arrival: 20,
    active_route_energy_at_arrival: 51,
  });
  const arrived = dataAfter(1201);
  expect(arrived.charge_state.battery_level).toBe(51);
  expect(arrived.drive_state).not.toHaveProperty('active_route_destination');
});

test('a car can be set to show its ideal range', () => {
  const { car, dataAfter } = simulate(MODEL_Y);

  car.adjust({ rangeDisplay: 'Ideal' });

  expect(dataAfter(0)).toMatchObject({
    gui_settings: { gui_range_display: 'Ideal' },
    charge_state: { battery_range: 188.48, ideal_battery_range: 150.78 },
  });
});

test('a puncture is a new reading under 38 psi on that wheel alone', () => {
  const { car, dataAfter } = simulate(MODEL_Y);

  car.puncture('fr');
  const tires = dataAfter(0).vehicle_state;

  expect(tires.tpms_pressure_fr * 14.5038).toBeLessThan(38);
  expect(tires.tpms_last_seen_pressure_time_fr * 1000).toBe(tires.timestamp);
  expect(tires.tpms_pressure_fl).toBe(2.9);
});

test('state calls, however many, change nothing', () => {
  const beginnings = fc.constantFrom('drive', 'charge', 'wake', 'park');
  const gapsS = fc.array(fc.integer({ min: 1, max: 4000 }), { minLength: 1 });
  fc.assert(
    fc.property(beginnings, gapsS, (begin, gaps) => {
      const [watched, left] = [simulate(MODEL_3), simulate(MODEL_3)];
      watched.car[begin]();
      left.car[begin]();

      expect(gaps.map(watched.stateAfter).at(-1)).toBe(
        left.stateAfter(gaps.reduce((sum, gap) => sum + gap)),
      );
      expect(watched.car.odometerMiles).toBeCloseTo(left.car.odometerMiles, 6);
      expect(watched.car.battery.socPct).toBeCloseTo(
        left.car.battery.socPct,
        6,
      );
    }),
    { seed: 4310 },
  );
});
