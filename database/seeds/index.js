import dayjs from 'dayjs';
import { mergeLatest } from '@/models/status/latestReading';
import { seededRandom } from '@/utils/random';
import { DEMO_CARS } from './cars';
import { requestsOf, stateAt } from './requests';
import { liveUntilNow } from './routine';
import { createSimulatedCar } from './simulatedCar';

const DEMO_DAYS = 120;

function recordsOf(car, index, { nowMs }) {
  const random = seededRandom(index);
  const startMs = +dayjs(nowMs).subtract(DEMO_DAYS, 'day').startOf('day');
  const simulated = createSimulatedCar(car, { startMs, nowMs, random });
  liveUntilNow(simulated, random);

  const life = { car, ...simulated.log };
  const { readings } = life;
  const vehicleId = car.vehicle.id;
  return {
    vehicle: { ...car.vehicle, isDemo: true, addedAtMs: startMs + index },
    snapshots: readings,
    latest: {
      vehicleId,
      reading: mergeLatest(null, readings[readings.length - 1]),
    },
    state: { vehicleId, ...stateAt(nowMs, life), checkedAtMs: nowMs },
    requests: requestsOf(life, { nowMs, random }),
  };
}

/** Four cars' records for the 120 days that end at `nowMs`. The same arguments give the same demo. */
export const generateDemo = options => ({
  cars: DEMO_CARS.map((car, index) => recordsOf(car, index, options)),
});
