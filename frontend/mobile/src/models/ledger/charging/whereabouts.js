// How much of a charge that nobody saw was probably at home.
import { least } from 'd3-array';
import dayjs from 'dayjs';
import { metresBetween } from '@/utils/geo';
import { DAY_MS, HOUR_MS } from '@/utils/time';

const NIGHT = { hour: 3, surelyWithinMs: 14 * HOUR_MS };
// From further away, a car does not come home for the night.
const FAR_KM = 150;
// Rated range for each kilometre as the crow flies, and what a morning's parking takes besides.
const FROM_HOME = { rangeKmPerKm: 2, slackKm: 15 };
// Of a battery charged to its limit, what is left on coming home from a long way.
const ARRIVAL_SHARE = 0.35;
const HABIT = {
  memoryDays: 60,
  memoryCharges: 20,
  leastAway: 3,
  homeShare: 0.2,
};

/** Fading sums: the range spent driving over so many days, and the charges known to be at home and away. */
export const newHabit = () => ({ drivenKm: 150, days: 3, home: 0, away: 0 });

export function noteDriving(habit, drivenKm, elapsedMs) {
  const days = elapsedMs / DAY_MS;
  const kept = HABIT.memoryDays / (HABIT.memoryDays + days);
  habit.drivenKm = habit.drivenKm * kept + drivenKm;
  habit.days = habit.days * kept + days;
}

export function noteCharge(habit, atHome) {
  const kept = 1 - 1 / HABIT.memoryCharges;
  habit.home = habit.home * kept + (atHome ? 1 : 0);
  habit.away = habit.away * kept + (atHome ? 0 : 1);
}

const chargesAway = ({ home, away }) =>
  away > HABIT.leastAway && home < (home + away) * HABIT.homeShare;

/** The owner's home nearest to a point, which may have no position. Undefined without one. */
export const homeNear = (point, geofences) =>
  least(
    geofences.filter(({ type }) => type === 'home'),
    home => (point.lat === null ? 0 : metresBetween(point, home)),
  );

/** A car that gives no position, or has no home yet, may be there. */
function kmFromHome(seen, geofences) {
  const home = homeNear(seen, geofences);
  return home && seen.lat !== null
    ? Math.max(0, metresBetween(seen, home) - home.radiusM) / 1000
    : 0;
}

export const mayBeAtHome = (seen, geofences) =>
  !(seen.pluggedIn && seen.fastCharger) && kmFromHome(seen, geofences) === 0;

/** Whether the battery is as full as a charge at home, and the way from there, would leave it. */
export function leftHomeFull(seen, geofences) {
  const km = kmFromHome(seen, geofences);
  return (
    seen.roomKm !== null &&
    km < FAR_KM &&
    seen.roomKm >= km - FROM_HOME.slackKm / 2 &&
    seen.roomKm <= km * FROM_HOME.rangeKmPerKm + FROM_HOME.slackKm
  );
}

function spansNight(last, seen) {
  const nightOf = ({ atMs }) => dayjs(atMs).subtract(NIGHT.hour, 'hour');
  return (
    seen.atMs - last.atMs >= NIGHT.surelyWithinMs ||
    !nightOf(last).isSame(nightOf(seen), 'day')
  );
}

/** What one battery cannot have covered, if all driving beyond the habit was a single journey. */
function chargedOnTheRoadKm(last, seen, { drivenKm, habit, geofences }) {
  const [setOutFar, endedFar] = [last, seen].map(
    end => kmFromHome(end, geofences) > FAR_KM,
  );
  if (setOutFar && endedFar) {
    return Infinity;
  }
  const otherDays = Math.max(0, (seen.atMs - last.atMs) / DAY_MS - 1);
  const journeyKm = drivenKm - (otherDays * habit.drivenKm) / habit.days;
  const limitKm = Math.max(
    ...[last, seen].map(end => end.rangeKm + end.roomKm),
  );
  return (
    journeyKm -
    (setOutFar ? last.rangeKm : limitKm) +
    (endedFar ? seen.rangeKm : limitKm * ARRIVAL_SHARE)
  );
}

/**
 * Of the `chargedKm` of range that went into the battery between two observations, the part that was probably not
 * charged at home. `drivenKm` is the range spent driving in that time.
 */
export function chargedAwayKm(last, seen, facts) {
  const { chargedKm, habit, geofences } = facts;
  const usuallyAtHome = !chargesAway(habit);
  const beforeLeavingKm =
    mayBeAtHome(last, geofences) && (usuallyAtHome || last.pluggedIn)
      ? (last.roomKm ?? Infinity)
      : 0;
  const awayKm =
    leftHomeFull(seen, geofences) || (usuallyAtHome && spansNight(last, seen))
      ? chargedOnTheRoadKm(last, seen, facts)
      : chargedKm - beforeLeavingKm;
  return Math.max(0, Math.min(chargedKm, awayKm));
}
