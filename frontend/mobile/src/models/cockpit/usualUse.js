import { mean, median, pairs, range, sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import dayjs from 'dayjs';
import { countOf } from '@/utils/text';
import { DAY_MS } from '@/utils/time';

export const USUAL_FROM_DAYS = 14;
const MIN_DAYS = 3;
const DRIVEN_FROM_KM = 1;
// A day this many times as long as the middle one is a journey, and not usual.
const JOURNEY_FROM_TIMES = 3;
// The level comes in whole percent, so a shorter distance says little.
const MIN_MEASURED_KM = 50;
// Nobody plans to arrive empty.
const RESERVE_PCT = 10;
const MOST_DAYS_TOLD = 14;

function usualKmPerDay(trail) {
  // Days that began at the newest reading's hour would cut the same drives differently at every reading.
  const lastAtMs = dayjs(trail.at(-1).takenAtMs).startOf('day').valueOf();
  const dayCount = Math.floor((lastAtMs - trail[0].takenAtMs) / DAY_MS);
  const odometerAt = scaleLinear(
    trail.map(({ takenAtMs }) => takenAtMs),
    trail.map(({ odometerKm }) => odometerKm),
  );
  const distances = pairs(
    range(dayCount + 1).map(day => odometerAt(lastAtMs - day * DAY_MS)),
    (later, earlier) => later - earlier,
  );
  const middleKm = median(distances.filter(km => km >= DRIVEN_FROM_KM));
  return dayCount >= MIN_DAYS && middleKm
    ? mean(distances.filter(km => km < JOURNEY_FROM_TIMES * middleKm))
    : null;
}

/** What this car has lately used, parking included. Null without enough driving between charges. */
function measuredPctPerKm(trail) {
  const uncharged = pairs(trail).filter(
    ([before, after]) =>
      after.socPct <= before.socPct &&
      after.energyAddedKwh === before.energyAddedKwh,
  );
  const total = field =>
    sum(uncharged, ([before, after]) => after[field] - before[field]);
  return total('odometerKm') >= MIN_MEASURED_KM
    ? -total('socPct') / total('odometerKm')
    : null;
}

/** The share of the battery that a usual day takes, from snapshots, oldest first. Null while there is no telling. */
export function usualPctPerDay(snapshots) {
  const trail = snapshots.filter(
    ({ odometerKm, socPct, rangeKm }) => odometerKm && socPct && rangeKm,
  );
  const kmPerDay = trail.length > 1 ? usualKmPerDay(trail) : null;
  if (!kmPerDay) {
    return null;
  }
  const { socPct, rangeKm } = trail.at(-1);
  // A charge that went unseen makes the car look thrifty, so it is never taken to beat its rating.
  return kmPerDay * Math.max(measuredPctPerKm(trail), socPct / rangeKm);
}

/** "Enough for about 5 usual days", or null if either figure is unknown. */
export function describeUsualDays(socPct, pctPerDay) {
  if (socPct === null || !pctPerDay) {
    return null;
  }
  const days = (socPct - RESERVE_PCT) / pctPerDay;
  if (days < 1) {
    return 'May not last a usual day';
  }
  return days > MOST_DAYS_TOLD
    ? 'Enough for over two usual weeks'
    : `Enough for about ${countOf(Math.round(days), 'usual day')}`;
}
