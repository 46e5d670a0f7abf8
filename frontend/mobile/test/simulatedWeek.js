// A car's week, minute by minute, with the truth that the ledger tries to recover from a few readings of it.
import { seededRandom } from '@/utils/random';
import { MINUTE_MS } from '@/utils/time';
import { aReading } from './fixtures';

const START_MS = Date.UTC(2026, 2, 2);
const MINUTES_A_DAY = 24 * 60;
const KWH_PER_RANGE_KM = 0.15;
const FULL_RANGE_KM = 500;
const LIMIT_PCT = 80;
const HOME = { lat: 52.5, lng: 13.4 };
const WORK = { lat: 52.6, lng: 13.6 };
const HIGHWAY = { lat: 53.2, lng: 12.4 };

function createCar(random) {
  const week = { minutes: [], drives: [], plugIns: [] };
  const car = {
    ...HOME,
    odometerKm: 12_000,
    rangeKm: 380,
    energyAddedKwh: 21.3,
    chargingState: 'Disconnected',
    chargerKw: 0,
    gear: 'P',
  };
  const nowMs = () => START_MS + week.minutes.length * MINUTE_MS;
  const tick = (changes = {}) =>
    week.minutes.push({ ...Object.assign(car, changes) });

  function waitUntil(day, hour) {
    while (week.minutes.length < day * MINUTES_A_DAY + hour * 60) {
      const sagKwh = car.chargingState === 'Complete' ? 0.0003 : 0;
      tick({
        rangeKm: car.rangeKm - 0.002,
        energyAddedKwh: Math.max(0, car.energyAddedKwh - sagKwh),
      });
    }
  }

  function drive(minutes, place) {
    const thirst = random.between(0.8, 1.4);
    tick({ gear: 'D', chargingState: 'Disconnected', chargerKw: 0 });
    const start = { atMs: nowMs() - MINUTE_MS, odometerKm: car.odometerKm };
    for (let minute = 0; minute < minutes; minute++) {
      const km = random.chance(0.15) ? 0 : random.between(0.2, 1.7);
      tick({
        odometerKm: car.odometerKm + km,
        rangeKm: car.rangeKm - km * (thirst + random.normal(0, 0.6)),
      });
    }
    week.drives.push({
      startAtMs: start.atMs,
      endAtMs: nowMs(),
      distanceKm: car.odometerKm - start.odometerKm,
    });
    tick({ gear: 'P', ...place });
  }

  function charge(chargerKw, waitMinutes) {
    const startAtMs = nowMs();
    for (let minute = 0; minute < waitMinutes; minute++) {
      tick({ chargingState: 'Stopped', energyAddedKwh: 0 });
    }
    while (car.rangeKm < (FULL_RANGE_KM * LIMIT_PCT) / 100) {
      const kwh = random.chance(0.05) ? 0 : chargerKw / 60;
      tick({
        chargingState: kwh > 0 ? 'Charging' : 'Stopped',
        chargerKw,
        energyAddedKwh: car.energyAddedKwh + kwh,
        rangeKm: car.rangeKm + kwh / KWH_PER_RANGE_KM,
      });
    }
    week.plugIns.push({ startAtMs, endAtMs: nowMs(), kwh: car.energyAddedKwh });
    tick({ chargingState: 'Complete', chargerKw: 0 });
  }

  return { week, car, waitUntil, drive, charge };
}

/** `{drives, plugIns, readingAt(minute), denseMinutes, sparseMinutes}`. Both lists of minutes span the whole week. */
export function simulateWeek(seed, days = 7) {
  const random = seededRandom(seed);
  const { week, car, waitUntil, drive, charge } = createCar(random);
  const thriceDaily = [];
  for (let day = 0; day < days; day++) {
    waitUntil(day, random.between(7, 9));
    drive(random.between(5, 60), WORK);
    if (random.chance(0.2)) {
      waitUntil(day, random.between(11, 13));
      drive(random.between(40, 80), HIGHWAY);
      charge(120, 1);
      drive(random.between(40, 80), WORK);
    }
    waitUntil(day, random.between(16, 20));
    drive(random.between(5, 60), HOME);
    if (car.rangeKm < 280 || random.chance(0.5)) {
      charge(11, random.pick([1, 180]));
    }
    for (const hour of [6, 11.5, 17]) {
      thriceDaily.push(
        Math.floor(day * MINUTES_A_DAY + random.between(hour, hour + 5) * 60),
      );
    }
  }
  waitUntil(days, 7);

  const { minutes, drives, plugIns } = week;
  const last = minutes.length - 1;
  const isDue = minute =>
    minutes[minute].gear === 'D' ||
    minutes[minute - 1]?.gear === 'D' ||
    minute % (minutes[minute].chargerKw > 0 ? 15 : 120) === 0;

  return {
    drives,
    plugIns,
    denseMinutes: [...minutes.keys()].filter(
      minute => minute === last || isDue(minute),
    ),
    sparseMinutes: [0, ...thriceDaily, last],
    readingAt(minute) {
      const { energyAddedKwh, ...state } = minutes[minute];
      const socPct = Math.round((state.rangeKm / FULL_RANGE_KM) * 100);
      return aReading(START_MS + minute * MINUTE_MS, {
        ...state,
        socPct,
        shownSocPct: socPct,
        usableSocPct: socPct,
        chargeLimitPct: LIMIT_PCT,
        energyAddedKwh: Math.floor(energyAddedKwh * 100) / 100,
        rangeAddedKm: Math.round(energyAddedKwh / KWH_PER_RANGE_KM / 0.8) * 0.8,
      });
    },
  };
}
