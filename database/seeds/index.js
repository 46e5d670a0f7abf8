import dayjs from 'dayjs';
import { mergeLatest } from '@/models/status/latestReading';
import { reviewTires } from '@/models/tires/tireAlerts';
import { seededRandom } from '@/utils/random';
import { DAY_MS } from '@/utils/time';
import { DEMO_CARS } from './cars';
import { expensesOf, geofencesIn, tripsAndSessionsOf } from './ledger';
import { observed } from './observed';
import { requestsOf, stateAt } from './requests';
import { liveUntilNow } from './routine';
import { createSimulatedCar } from './simulatedCar';

const DEMO_DAYS = 120;
const FULLY_KEPT_MS = 31 * DAY_MS;

// Storing snapshots is most of the wait for the demo, and older days are charted only as daily means.
const thinOlder = (readings, nowMs) =>
  readings.filter(
    ({ takenAtMs }, index) =>
      nowMs - takenAtMs < FULLY_KEPT_MS || index % 3 === 0,
  );

function recordsOf(car, index, world) {
  const { startMs, nowMs, geofences } = world;
  const setting = { ...world, random: seededRandom(index) };
  const simulated = createSimulatedCar(car, setting);
  liveUntilNow(simulated, setting.random);

  const life = observed({ car, ...simulated.log }, setting);
  const { readings } = life;
  const vehicleId = car.vehicle.id;
  return {
    vehicle: { ...car.vehicle, isDemo: true, addedAtMs: startMs + index },
    snapshots: car.rarelyRead ? readings : thinOlder(readings, nowMs),
    latest: { vehicleId, reading: mergeLatest(null, readings.at(-1)) },
    state: { vehicleId, ...stateAt(nowMs, life), checkedAtMs: nowMs },
    requests: requestsOf(life, setting),
    tireAlerts: reviewTires(readings, []).raised,
    ...tripsAndSessionsOf(life, geofences),
    expenses: expensesOf(life, setting),
  };
}

/** Four cars' records for the 120 days that end at `nowMs`. The same arguments give the same demo. */
export function generateDemo({ nowMs, currency }) {
  const geofences = geofencesIn(currency);
  const firstDay = dayjs(nowMs).subtract(DEMO_DAYS, 'day').startOf('day');
  const world = { startMs: firstDay.valueOf(), nowMs, currency, geofences };
  return {
    geofences,
    cars: DEMO_CARS.map((car, index) => recordsOf(car, index, world)),
  };
}
