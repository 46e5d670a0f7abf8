// What an owner usually does with the car, which stands in for what no reading shows.
import { DAY_MS } from '@/utils/time';

const MEMORY = { days: 60, sightings: 8 };
const WALL_BOX_KM_PER_HOUR = 75;
const PARKED_SHARE = { home: 0.62, away: 0.3 };

/** What each sign adds to the log odds that the car is usually charged at home. */
const SIGNS = {
  pluggedInAtHome: 4,
  fullOvernight: 1,
  none: 0,
  ranLow: -0.25,
  chargedByDay: -1.5,
  pluggedInNearby: -2,
};
const ODDS = { first: 2.25, most: 8, leastUnproven: 0.5 };

export const newHabit = () => ({
  // Fading sums over `days`: the range spent driving, and how far below its limit the battery stood each day.
  drivenKm: 150,
  roomKm: 0,
  days: 3,
  // The shares of parked time with Sentry on.
  sentryAtHome: 0,
  sentryAway: 0,
  homeOdds: ODDS.first,
  hasHomeCharger: false,
  homeKmPerHour: null,
});

export function noteDriving(habit, drivenKm, roomKm, elapsedMs) {
  const days = elapsedMs / DAY_MS;
  const kept = MEMORY.days / (MEMORY.days + days);
  habit.drivenKm = habit.drivenKm * kept + drivenKm;
  habit.roomKm = habit.roomKm * kept + roomKm * days;
  habit.days = habit.days * kept + days;
}

export const usualDayKm = ({ drivenKm, days }) => drivenKm / days;
export const usualRoomKm = ({ roomKm, days }) => roomKm / days;

/** Seeing Sentry on says more than seeing it off, when it may not have armed yet. */
export function noteSentry(habit, atHome, isOn) {
  const share = atHome ? 'sentryAtHome' : 'sentryAway';
  habit[share] = isOn
    ? (habit[share] + 3) / 4
    : habit[share] * (1 - 1 / MEMORY.sightings);
}

export const usualSentryShare = ({ sentryAtHome, sentryAway }) =>
  sentryAtHome * PARKED_SHARE.home + sentryAway * PARKED_SHARE.away;

export function noteHomeCharger(habit, kmPerHour) {
  habit.homeKmPerHour = Math.max(habit.homeKmPerHour, kmPerHour);
}

export const homeChargeKm = ({ homeKmPerHour }, hours) =>
  hours * (homeKmPerHour ?? WALL_BOX_KM_PER_HOUR);

/** A car asleep on its own charger is seldom seen there, so a low battery alone never tips the odds. */
export function noteSign(habit, sign) {
  const { homeOdds } = habit;
  const floors = {
    pluggedInAtHome: SIGNS.pluggedInAtHome,
    ranLow: Math.min(homeOdds, ODDS.leastUnproven),
  };
  habit.homeOdds = Math.max(
    floors[sign] ?? -ODDS.most,
    Math.min(ODDS.most, homeOdds + SIGNS[sign]),
  );
  habit.hasHomeCharger ||= sign === 'pluggedInAtHome';
}

export const chargesAtHome = ({ homeOdds }) => homeOdds > 0;

export const isHomeRuledOut = habit =>
  !chargesAtHome(habit) && !habit.hasHomeCharger;
