// The reasons to think that the car is no longer as a reading, carried forward, would have it.
import { greatest, pairs, sum } from 'd3-array';
import { isCharging, isDriving, PLUGGED_IN } from '@/models/status/reading';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { firstRestMs } from './checks';
import { daytimeBetween, isNight, leftUntilMs } from './night';

// The level moves quickly on the road and at a fast charger. An open app reads both more often than this.
const QUICK_CHANGE_MS = 7 * MINUTE_MS;
// A car that is left alone is asleep by then. A drive that matters keeps it awake for longer, so checks this close miss none.
const FALLS_ASLEEP_MS = 30 * MINUTE_MS;
// A car that is found asleep within this time of a reading has not gone far.
const SETTLES_MS = 45 * MINUTE_MS;
const MOST_UNCHECKED_MS = 2.5 * HOUR_MS;
// An open app reads the car that it has just found awake.
const READING_FOLLOWS_MS = MINUTE_MS;

const whileDriving = ({ reading, ageMs }) =>
  isDriving(reading) && ageMs > QUICK_CHANGE_MS && { reason: 'driving' };

const atFastCharger = ({ reading, ageMs }) =>
  reading.fastCharger &&
  PLUGGED_IN.includes(reading.chargingState) &&
  ageMs > QUICK_CHANGE_MS && { reason: 'fastCharger' };

const chargeCutShort = ({ charge }) =>
  charge?.cutShortAtMs && {
    reason: 'chargeCutShort',
    atMs: charge.cutShortAtMs,
  };

function chargeWithNoKnownEnd({ reading, charge, nowMs }) {
  const mayStillRun = charge
    ? !charge.timed && nowMs < charge.latestEndMs
    : isCharging(reading) && reading.chargeLimitPct === null;
  const runningMs = nowMs - (charge?.startsAtMs ?? reading.takenAtMs);
  return (
    mayStillRun && runningMs > FALLS_ASLEEP_MS && { reason: 'chargeUnknown' }
  );
}

function seenAwake({ checks }) {
  const spells = checks.filter(
    ({ shows }, index) => shows === 'use' && checks[index - 1]?.shows !== 'use',
  );
  return (
    spells.length > 0 && {
      reason: 'seenAwake',
      times: spells.length,
      atMs: spells[0].atMs,
    }
  );
}

// Sentry keeps a car awake, and usually ends because the car was driven home.
const sentryEnded = ({ reading, restedAtMs, nowMs }) =>
  reading.sentryOn &&
  restedAtMs <= nowMs &&
  restedAtMs - reading.takenAtMs > SETTLES_MS && { reason: 'sentryEnded' };

const inUse = ({ reading, charge, ageMs, restedAtMs }) =>
  (reading.userPresent || reading.climateOn) &&
  !charge &&
  Math.min(ageMs, restedAtMs - reading.takenAtMs) > SETTLES_MS && {
    reason: 'inUse',
  };

function unchecked({ reading, checks, nowMs }) {
  const seenAtMs = checks
    .filter(({ shows }) => shows === 'noUse')
    .map(({ atMs }) => atMs);
  const gaps = pairs([reading.takenAtMs, ...seenAtMs, nowMs]).filter(
    ([fromMs, toMs]) => toMs - fromMs > FALLS_ASLEEP_MS,
  );
  const daytimeIn = ([fromMs, toMs]) =>
    daytimeBetween(fromMs + FALLS_ASLEEP_MS, toMs);
  if (sum(gaps, daytimeIn) <= MOST_UNCHECKED_MS) {
    return null;
  }
  const [fromMs, toMs] = greatest(gaps, daytimeIn);
  return { reason: 'unchecked', uncheckedMs: toMs - fromMs };
}

// Most telling first. A car that was left for the night is spared the mere chances until the morning.
const SIGNS = [
  whileDriving,
  atFastCharger,
  chargeCutShort,
  chargeWithNoKnownEnd,
  seenAwake,
  sentryEnded,
];
const CHANCES = [inUse, unchecked];

/** What a state check shows of the car since the reading: 'use', 'noUse', or 'nothing' either way. */
function whatCheckShows({ atMs, awake, inBackground }, car) {
  const { reading, charge, restedAtMs, staysUntilMs, nowMs } = car;
  const awakeSinceReading = atMs < restedAtMs;
  const dozingOff =
    awakeSinceReading && atMs <= reading.takenAtMs + FALLS_ASLEEP_MS;
  const charging =
    atMs >= charge?.startsAtMs && atMs <= charge.latestEndMs + FALLS_ASLEEP_MS;
  if (!awake || dozingOff || charging) {
    return 'noUse';
  }
  const guarding = awakeSinceReading && reading.sentryOn;
  // Such as to top up its small battery.
  const wokeByItself = atMs < staysUntilMs && isNight(atMs);
  const aboutToBeRead = !inBackground && nowMs - atMs < READING_FOLLOWS_MS;
  return guarding || wokeByItself || aboutToBeRead ? 'nothing' : 'use';
}

/** The best reason for doubt as `{reason, …}`, or null. `checks` are those since the reading, oldest first. */
export function doubtAbout({ reading, charge, checks, atHome }, nowMs) {
  const car = {
    reading,
    charge,
    nowMs,
    ageMs: nowMs - reading.takenAtMs,
    restedAtMs: firstRestMs(checks),
    staysUntilMs: leftUntilMs(reading, atHome),
  };
  car.checks = checks.map(check => ({
    atMs: check.atMs,
    shows: whatCheckShows(check, car),
  }));
  const rules = nowMs < car.staysUntilMs ? SIGNS : [...SIGNS, ...CHANCES];
  return rules.map(rule => rule(car)).find(Boolean) ?? null;
}
