// The outlook carries a reading forward to a later time, by what was observed and never by habit.
import { drainToShow, drawsOnItsBattery } from '@/models/history/parkedDrain';
import { knownAtMs } from '@/models/status/latestReading';
import { isDriving, rangeToShowKm } from '@/models/status/reading';
import { DAY_MS, MINUTE_MS } from '@/utils/time';
import { endedByRest, expectedCharge, levelDuring } from './charge';
import { firstRestMs } from './checks';
import { doubtAbout } from './doubt';

// Also the level at which the car turns Sentry off.
export const LOW_PCT = 20;
const FORECAST_MS = 14 * DAY_MS;

// A reading is fresh while it is this young and the level has moved less than this.
const FRESH_MS = 20 * MINUTE_MS;
const FRESH_WITHIN_PCT = 5;

// A screen's clock ticks once a minute. Anything later than this was dated by a wrong clock.
const CLOCK_LAG_MS = 2 * MINUTE_MS;

const byCharge = (charge, nowMs) => ({
  basis: charge.scheduled ? 'scheduledCharge' : 'charge',
  levelPct: levelDuring(charge, nowMs),
});

function byDrain({ reading, drain, checks }, nowMs) {
  const { socPct, sentryOn, takenAtMs } = reading;
  const rate = drainToShow(drain, sentryOn);
  const applies =
    rate?.pctPerDay > 0 &&
    Boolean(rate.sentry) === Boolean(sentryOn) &&
    drawsOnItsBattery(reading) &&
    !isDriving(reading) &&
    socPct !== null;
  if (!applies) {
    return { basis: null, levelPct: socPct };
  }
  const pctPerMs = rate.pctPerDay / DAY_MS;
  // Sentry keeps a car awake, so it was off by the first check that found it resting.
  const endsAtMs = sentryOn ? firstRestMs(checks) : Infinity;
  const drainedMs = Math.min(nowMs, endsAtMs) - takenAtMs;
  const floorPct = sentryOn ? Math.min(socPct, LOW_PCT) : 0;
  const lowAtMs = Math.round(takenAtMs + (socPct - LOW_PCT) / pctPerMs);
  return {
    basis: sentryOn ? 'sentryDrain' : 'parkedDrain',
    levelPct: Math.max(floorPct, socPct - pctPerMs * drainedMs),
    drainPctPerDay: rate.pctPerDay,
    lowAtMs:
      lowAtMs > nowMs && lowAtMs < Math.min(endsAtMs, nowMs + FORECAST_MS)
        ? lowAtMs
        : null,
  };
}

function rangeAt(socPct, reading) {
  const rangeKm = rangeToShowKm(reading);
  if (socPct === reading.socPct) {
    return rangeKm;
  }
  return rangeKm && reading.socPct ? (rangeKm * socPct) / reading.socPct : null;
}

/**
 * What is likely true of a car at `atMs`, and how far to trust it.
 *
 * The facts are the latest `reading`; the state `checks` since, as `{atMs, awake, inBackground}` and oldest first;
 * the car's measured `drain`; a snapshot of its `lastSlowCharge`; and whether it was read `atHome`.
 * The last three are null where unknown.
 */
export function outlookAt(facts, atMs) {
  const { drain, lastSlowCharge, atHome } = facts;
  const measuredAtMs = knownAtMs(facts.reading, 'socPct');
  const reading = { ...facts.reading, takenAtMs: measuredAtMs };
  const checks = facts.checks.filter(
    check => check.atMs > measuredAtMs && check.atMs <= atMs + CLOCK_LAG_MS,
  );
  const nowMs = Math.max(atMs, checks.at(-1)?.atMs ?? measuredAtMs);

  const expected = expectedCharge(reading, lastSlowCharge);
  const charge = expected && endedByRest(expected, checks);
  const {
    basis,
    levelPct,
    drainPctPerDay = null,
    lowAtMs = null,
  } = charge
    ? byCharge(charge, nowMs)
    : byDrain({ reading, drain, checks }, nowMs);
  const movedPct = Math.round(levelPct - reading.socPct);
  const socPct = levelPct === null ? null : reading.socPct + movedPct;

  const doubt =
    measuredAtMs > atMs + CLOCK_LAG_MS
      ? { reason: 'clockChanged' }
      : doubtAbout({ reading, charge, checks, atHome }, nowMs);
  const fresh =
    nowMs - measuredAtMs < FRESH_MS && Math.abs(movedPct) < FRESH_WITHIN_PCT;
  return {
    freshness: (doubt && 'doubtful') || (fresh ? 'fresh' : 'older'),
    mayHaveChanged: doubt !== null,
    doubt,
    measuredAtMs,
    socPct,
    rangeKm: rangeAt(socPct, reading),
    estimated: movedPct !== 0,
    basis,
    chargeToPct: charge?.toPct ?? null,
    chargeStartsAtMs: charge?.startsAtMs ?? null,
    chargeEndsAtMs: charge?.timed ? charge.endsAtMs : null,
    drainPctPerDay,
    lowAtMs,
  };
}

/** The outlook of a car that a check at `atMs` would find asleep. */
export const outlookIfAsleepAt = (facts, atMs) =>
  outlookAt(
    { ...facts, checks: [...facts.checks, { atMs, awake: false }] },
    atMs,
  );
