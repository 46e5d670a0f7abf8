// Whether a charge between two observations was probably at home. A `gap` is `{last, seen, drivenKm, habit, geofences}`,
// where `drivenKm` is the range spent driving.
import { least } from 'd3-array';
import dayjs from 'dayjs';
import { metresBetween } from '@/utils/geo';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import { chargesAtHome, homeChargeKm, usualDayKm, usualRoomKm } from './habit';
import { stayedPut } from './observation';
import { geofenceAt } from './session';

const NIGHT = { hour: 3, surelyWithinMs: 14 * HOUR_MS };
const WAKING = { hours: 15, untilHour: 22 };
const FASTEST_KMH = 130;
// Nobody seeks out a charger for less who has one at home.
const TOP_UP_KM = 100;
// From further away, a car does not come home for the night.
const FAR_KM = 150;
// Rated range for each kilometre as the crow flies, and what a morning's parking takes besides.
const FROM_HOME = { rangeKmPerKm: 2, slackKm: 15 };
// Of a battery charged to its limit: what a driver keeps in hand, what a stop adds, and how much of that is beyond the need.
const SHARE = { reserve: 0.2, stop: 0.7, extra: 0.35 };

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

export const isAtHome = (seen, geofences) =>
  geofenceAt(seen, geofences)?.type === 'home';

export const mayBeAtHome = (seen, geofences) =>
  !(seen.pluggedIn && seen.fastCharger) && kmFromHome(seen, geofences) === 0;

/** Whether the battery is as full as a charge at home, and the way from there, would leave it. */
export function leftHomeFull(seen, geofences) {
  const km = kmFromHome(seen, geofences);
  return (
    !seen.pluggedIn &&
    seen.roomKm !== null &&
    km < FAR_KM &&
    seen.roomKm >= km - FROM_HOME.slackKm / 2 &&
    seen.roomKm <= km * FROM_HOME.rangeKmPerKm + FROM_HOME.slackKm
  );
}

function spansNight({ last, seen }) {
  const nightOf = ({ atMs }) => dayjs(atMs).subtract(NIGHT.hour, 'hour');
  return (
    seen.atMs - last.atMs >= NIGHT.surelyWithinMs ||
    !nightOf(last).isSame(nightOf(seen), 'day')
  );
}

/** What one battery cannot have covered, if all driving beyond the habit was a single journey. */
function chargedOnTheRoadKm({ last, seen, drivenKm, habit, geofences }) {
  const [setOutFar, endedFar] = [last, seen].map(
    end => kmFromHome(end, geofences) > FAR_KM,
  );
  if (setOutFar && endedFar) {
    return Infinity;
  }
  const otherDays = Math.max(0, (seen.atMs - last.atMs) / DAY_MS - 1);
  const journeyKm = drivenKm - otherDays * usualDayKm(habit);
  const limitKm = Math.max(
    last.rangeKm + last.roomKm,
    seen.rangeKm + seen.roomKm,
  );
  const startKm = setOutFar
    ? last.rangeKm
    : limitKm - (last.pluggedIn ? 0 : (last.roomKm + usualRoomKm(habit)) / 2);
  if (endedFar) {
    return journeyKm - startKm + seen.rangeKm;
  }
  const shortKm = journeyKm - startKm + limitKm * SHARE.reserve;
  return shortKm > 0 ? shortKm + limitKm * SHARE.extra : 0;
}

/** A stop's worth, if the battery would have run low before the first night. */
function chargedBeforeNightKm({ last, seen, drivenKm, geofences }) {
  if (last.pluggedIn || mayBeAtHome(last, geofences)) {
    return 0;
  }
  const limitKm = last.rangeKm + last.roomKm;
  const wakingHours = ((seen.atMs - last.atMs) / DAY_MS) * WAKING.hours;
  const hoursLeft = Math.max(0, WAKING.untilHour - dayjs(last.atMs).hour());
  const leftKm = last.rangeKm - drivenKm * Math.min(1, hoursLeft / wakingHours);
  return leftKm < limitKm * SHARE.reserve ? limitKm * SHARE.stop : 0;
}

/** The most range that the owner's own charger can have added. */
function couldChargeAtHomeKm(gap) {
  const { last, seen, drivenKm, habit, geofences } = gap;
  const parkedHours =
    (seen.atMs - last.atMs) / HOUR_MS - drivenKm / FASTEST_KMH;
  const beforeLeavingKm = mayBeAtHome(last, geofences)
    ? (last.roomKm ?? Infinity)
    : 0;
  const onReturningKm =
    habit.hasHomeCharger && mayBeAtHome(seen, geofences) ? TOP_UP_KM : 0;
  return Math.min(
    homeChargeKm(habit, parkedHours),
    spansNight(gap) || leftHomeFull(seen, geofences)
      ? Infinity
      : Math.max(beforeLeavingKm, onReturningKm),
  );
}

/** What a gap with a charge in it says of where the owner usually charges. A long journey says nothing. */
export function signOfHabit(gap) {
  const { last, seen, habit, geofences } = gap;
  const isAtCharger = seen.pluggedIn || stayedPut(last, seen);
  if (isAtCharger && mayBeAtHome(seen, geofences)) {
    return seen.lat === null || isAtHome(seen, geofences)
      ? 'pluggedInAtHome'
      : 'none';
  }
  const isOnJourney =
    kmFromHome(seen, geofences) > FAR_KM ||
    (gap.drivenKm > FAR_KM && chargedOnTheRoadKm(gap) > 0);
  if (isAtCharger) {
    return isOnJourney ? 'none' : 'pluggedInNearby';
  }
  if (!spansNight(gap)) {
    return isOnJourney || couldChargeAtHomeKm(gap) > 0
      ? 'none'
      : 'chargedByDay';
  }
  const wasFullToday = ({ roomKm }) =>
    roomKm <= usualDayKm(habit) + FROM_HOME.slackKm;
  const wasHomeLastNight =
    mayBeAtHome(last, geofences) && seen.atMs - last.atMs < DAY_MS;
  return wasFullToday(seen) && (wasFullToday(last) || wasHomeLastNight)
    ? 'fullOvernight'
    : 'ranLow';
}

/** Of the `chargedKm` of range that went into the battery in a gap, the part that was probably not charged at home. */
export function chargedAwayKm(gap, chargedKm) {
  if (!chargesAtHome(gap.habit)) {
    return chargedKm;
  }
  const beyondHomeKm = chargedKm - couldChargeAtHomeKm(gap);
  const awayKm = Math.max(
    chargedOnTheRoadKm(gap),
    chargedKm > TOP_UP_KM ? chargedBeforeNightKm(gap) : 0,
    beyondHomeKm > FROM_HOME.slackKm ? beyondHomeKm + TOP_UP_KM : 0,
  );
  return Math.min(chargedKm, awayKm);
}
