// Simulated weeks of tire readings: weather, sun, warm tires, sensor steps and repeats, and at will a leak.
import { perWheel, WHEELS } from '@/models/status/reading';
import { ownerDatabase } from '@/repositories/core/database';
import { tireAlertRepository } from '@/repositories/tires/tireAlertRepository';
import { saveReading } from '@/services/status/readingService';
import { seededRandom } from '@/utils/random';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';
import { PSI_PER_BAR } from '@/utils/units';
import { aReading, givenOwner, VIN } from './fixtures';

export const WEEK_START_MS = Date.UTC(2026, 2, 2);
const STEP_PSI = 0.025 * PSI_PER_BAR;
const LAST_DAY = 6;

export const inSensorSteps = psi => Math.round(psi / STEP_PSI) * STEP_PSI;

/** When the owner looks: on the first and last day, and from every other day to four times a day. */
function lookTimes(random) {
  const diligence = random.between(0.15, 1);
  const times = [WEEK_START_MS + 6 * HOUR_MS];
  for (let day = 0; day <= LAST_DAY; day++) {
    for (const hour of [7, 11, 14, 17].filter(() => random.chance(diligence))) {
      const atHour = day * 24 + hour + random.between(0, 2);
      times.push(WEEK_START_MS + Math.round(atHour * HOUR_MS));
    }
  }
  return [...times, WEEK_START_MS + LAST_DAY * DAY_MS + 20 * HOUR_MS];
}

function simulateWeek(seed, leakPsi) {
  const random = seededRandom(seed);
  const leakingWheel = random.pick(WHEELS);
  const leakFromShare = random.between(0, 0.4);
  const coldPsi = perWheel(() => random.normal(43, 0.4));
  const weatherPsi = random.between(-2.5, 2.5);
  const times = lookTimes(random);
  const odd = { atMs: random.pick(times), wheel: random.pick(WHEELS) };
  const oddPsi = random.chance(0.3) ? random.between(-4, 4) : 0;

  const readings = times.flatMap(atMs => {
    const share = (atMs - times[0]) / (times.at(-1) - times[0]);
    const leaked = Math.max(0, share - leakFromShare) / (1 - leakFromShare);
    const daylightPsi = 0.7 * Math.sin((atMs / DAY_MS - 0.375) * 2 * Math.PI);
    const drivingPsi = random.chance(0.5) ? random.between(0, 3.5) : 0;
    const sunnySide = random.chance(0.2) ? random.pick(['l', 'r']) : null;
    const sunPsi = random.between(0.5, 1.5);
    const tirePsi = perWheel(wheel =>
      inSensorSteps(
        coldPsi[wheel] +
          weatherPsi * share +
          daylightPsi +
          drivingPsi * (wheel[0] === 'r' ? 1.15 : 1) +
          (wheel[1] === sunnySide ? sunPsi : 0) +
          (atMs === odd.atMs && wheel === odd.wheel ? oddPsi : 0) -
          (wheel === leakingWheel ? leakPsi * leaked : 0) +
          random.normal(0, 0.1),
      ),
    );
    const sensed = { tirePsi, tireSeenAtMs: perWheel(() => atMs) };
    return [aReading(atMs, sensed), aReading(atMs + 25 * MINUTE_MS, sensed)];
  });
  return { readings, leakingWheel };
}

/** The plain rule alone: between any two readings, down 2 psi while the others stay within 0.5. */
const plainRuleWheels = readings =>
  WHEELS.filter(wheel =>
    readings.some(({ tirePsi: to }, index) =>
      readings
        .slice(0, index)
        .some(({ tirePsi: from }) =>
          WHEELS.every(each =>
            each === wheel
              ? from[each] - to[each] >= 2
              : Math.abs(from[each] - to[each]) <= 0.5,
          ),
        ),
    ),
  );

/** Saves a week for a new owner, one reading at a time. One wheel loses `leakPsi` by its end. */
export async function liveThroughWeek(seed, leakPsi) {
  const week = simulateWeek(seed, leakPsi);
  await ownerDatabase.erase();
  await givenOwner();
  const raisedIds = new Set();
  let leaks;
  for (const reading of week.readings) {
    await saveReading(reading);
    const alerts = await tireAlertRepository.forVehicle(ownerDatabase, VIN);
    leaks = alerts.filter(({ kind }) => kind === 'slowLeak');
    leaks.forEach(({ id }) => raisedIds.add(id));
  }
  return {
    leakingWheel: week.leakingWheel,
    plainWheels: plainRuleWheels(week.readings),
    alertedWheels: leaks.map(({ wheel }) => wheel),
    withdrawnCount: raisedIds.size - leaks.length,
  };
}
