// What an owner usually does with the car, which stands in for what no reading shows.
import { max } from 'd3-array';
import { DAY_MS } from '@/utils/time';
import { expected, usualOdds, weighRoutines } from './guessing/routines';

const MEMORY = { days: 60, sightings: 8 };
// A gap counts towards the usual day with at most this many times its usual driving.
const MOST_ORDINARY = 1.5;
// Shares of the charge limit, where nothing tells.
const LEVEL = { beforeCharge: 0.45, onGettingHome: 0.7 };
const PARKED_SHARE = { home: 0.62, away: 0.3 };

export const newHabit = () => ({
  // A fading sum over `days` of the range spent driving, journeys aside.
  drivenKm: 150,
  days: 3,
  // The shares of parked time with Sentry on.
  sentryAtHome: 0,
  sentryAway: 0,
  routineOdds: usualOdds(),
  hasHomeCharger: false,
  homeKmPerHour: null,
});

export function noteDriving(habit, drivenKm, elapsedMs) {
  const days = elapsedMs / DAY_MS;
  const kept = MEMORY.days / (MEMORY.days + days);
  const ordinaryKm = usualDayKm(habit) * (days + 1) * MOST_ORDINARY;
  habit.drivenKm = habit.drivenKm * kept + Math.min(drivenKm, ordinaryKm);
  habit.days = habit.days * kept + days;
}

export const usualDayKm = ({ drivenKm, days }) => drivenKm / days;

/** Seeing Sentry on says more than seeing it off, when it may not have armed yet. */
export function noteSentry(habit, atHome, isOn) {
  const share = atHome ? 'sentryAtHome' : 'sentryAway';
  habit[share] = isOn
    ? (habit[share] + 3) / 4
    : habit[share] * (1 - 1 / MEMORY.sightings);
}

/**
 * The share of some time in which Sentry drains the battery; on a cable, it draws from the wall. `daytime` is how much
 * of that time is for being out, against a whole day's share.
 */
export const usualSentryShare = (habit, daytime = 1) =>
  habit.sentryAway * PARKED_SHARE.away * daytime +
  (habit.sentryAtHome &&
    habit.sentryAtHome *
      PARKED_SHARE.home *
      expected(habit, ({ home }) => 1 - home(LEVEL.onGettingHome)));

export function noteHomeCharger(habit, kmPerHour) {
  habit.homeKmPerHour = Math.max(habit.homeKmPerHour, kmPerHour);
}

/** A plug-in at one of a routine's `places`. `level` is where the battery stood before, as a share of its limit. */
export function noteCharge(habit, places, level = LEVEL.beforeCharge) {
  weighRoutines(habit, routine => max(places, place => routine[place](level)));
}

/** The owner's word on where so many sessions were. */
export function noteAnswer(habit, atHome, count) {
  const shareAtHome = ({ home, parked, fast }) =>
    home(LEVEL.beforeCharge) /
    (home(LEVEL.beforeCharge) +
      parked(LEVEL.beforeCharge) +
      fast(LEVEL.beforeCharge));
  weighRoutines(
    habit,
    routine =>
      (atHome ? shareAtHome(routine) : 1 - shareAtHome(routine)) ** count,
  );
  habit.hasHomeCharger ||= atHome;
}
