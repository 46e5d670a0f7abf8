// What a car did, as events `{kind, startAtMs, endAtMs, trips, sessions}`. The kinds are 'drive', 'charge', 'parked'
// and 'unseen'. Drives and charges are the ledger's records; readings only fill the time between them.
import { ascending, groups, pairs, sum } from 'd3-array';
import { isEstimate } from '@/models/ledger/trips/origin';
import { isCharging, isDriving } from '@/models/status/reading';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { chargeLevelAt } from './chargeLevel';
import {
  countBefore,
  countUpTo,
  durationOf,
  happensBetween,
  readingsBeside,
  readingsDuring,
} from './spans';

const SHORTEST_MS = { parked: 10 * MINUTE_MS, unseen: HOUR_MS };
// A longer window may hold several drives, with parking between.
const ONE_DRIVE_MS = 3 * HOUR_MS;
const SAME_PLACE_KM = 0.5;
// A pack that warms up finds this much charge again.
const MOST_RECOVERED_PCT = 5;

function eventOf(records, estimated) {
  const event = {
    estimated,
    startAtMs: Math.min(...records.map(record => record.startAtMs)),
    endAtMs: Math.max(...records.map(record => record.endAtMs)),
    trips: records.filter(record => 'distanceKm' in record),
    sessions: records.filter(record => 'kwh' in record),
  };
  return { ...event, kind: event.trips.length > 0 ? 'drive' : 'charge' };
}

/** A window from one reading to the next leaves out a charge that was running at either. */
function outsideOf(charges, event) {
  const runningAt = ms =>
    charges.find(charge => charge.startAtMs <= ms && ms <= charge.endAtMs);
  const startAtMs = runningAt(event.startAtMs)?.endAtMs ?? event.startAtMs;
  const endAtMs = runningAt(event.endAtMs)?.startAtMs ?? event.endAtMs;
  return startAtMs < endAtMs ? { ...event, startAtMs, endAtMs } : event;
}

/** All that is estimated between the same two readings is one event, since the order within it is unknown. */
function estimatedEvents(estimates, readings, charges) {
  const gapOf = ({ id, startAtMs, endAtMs }) => {
    const gap = countUpTo(readings, startAtMs);
    return gap === countBefore(readings, endAtMs) ? gap : id;
  };
  return groups(estimates, gapOf).map(([gap, records]) => {
    const event = outsideOf(charges, eventOf(records, true));
    const mayBeSeveral =
      records.length > 1 ||
      (event.kind === 'drive' && durationOf(event) > ONE_DRIVE_MS);
    return mayBeSeveral && gap !== records[0].id
      ? { ...event, kind: 'unseen' }
      : event;
  });
}

const stood = (before, after) =>
  before.odometerKm !== null &&
  Math.abs(after.odometerKm - before.odometerKm) < SAME_PLACE_KM &&
  (after.socPct ?? 0) - (before.socPct ?? 100) <= MOST_RECOVERED_PCT;

/** The ledger accounts for all that changed between two readings, so around its records the car was parked. */
function restKindAt(atMs, readings, recorded) {
  const [before, after] = readingsBeside(atMs, readings);
  const parked =
    before &&
    after &&
    (stood(before, after) ||
      happensBetween(recorded, before.takenAtMs, after.takenAtMs));
  return parked ? 'parked' : 'unseen';
}

/** The time up to `untilMs` that no record covers. */
function restsBetween(recorded, readings, untilMs) {
  const times = new Set([
    ...readings.map(reading => reading.takenAtMs),
    ...recorded.flatMap(event => [event.startAtMs, event.endAtMs]),
    untilMs,
  ]);
  const cuts = [...times]
    .filter(ms => ms >= readings[0].takenAtMs && ms <= untilMs)
    .sort(ascending);
  const rests = [];
  for (const [startAtMs, endAtMs] of pairs(cuts)) {
    if (!happensBetween(recorded, startAtMs, endAtMs)) {
      const kind = restKindAt(startAtMs, readings, recorded);
      const last = rests.at(-1);
      if (last?.kind === kind && last.endAtMs === startAtMs) {
        last.endAtMs = endAtMs;
      } else {
        rests.push({ kind, startAtMs, endAtMs, trips: [], sessions: [] });
      }
    }
  }
  return rests.filter(rest => durationOf(rest) >= SHORTEST_MS[rest.kind]);
}

/** Where the car stood, and what was on for most of the time. */
function stayOf(event, readings) {
  const seen = readingsDuring(event, readings).filter(
    reading => !isDriving(reading),
  );
  const mostly = field =>
    sum(pairs(seen), ([before, after]) =>
      before[field] && after[field] ? after.takenAtMs - before.takenAtMs : 0,
    ) >
    durationOf(event) / 2;
  const { lat = null, lng = null } = seen.find(one => one.lat !== null) ?? {};
  return {
    lat,
    lng,
    sentryOn: mostly('sentryOn'),
    climateOn: mostly('climateOn'),
  };
}

/**
 * The events from the first of `readings` (oldest first) to `untilMs`, newest first, given the trips and sessions of
 * that time as `records`. Each has the charge level that it went `from` and `to`.
 */
export function timelineOf({ readings, records, untilMs, kwhPerRangeKm }) {
  const timed = records
    .filter(record => !isEstimate(record))
    .map(record => eventOf([record], false));
  const charges = timed.filter(({ kind }) => kind === 'charge');
  const recorded = [
    ...timed,
    ...estimatedEvents(records.filter(isEstimate), readings, charges),
  ];
  const events = [...recorded, ...restsBetween(recorded, readings, untilMs)];
  const known = {
    readings: readings.filter(({ socPct }) => socPct !== null),
    moves: events.filter(({ kind }) => kind !== 'parked'),
    kwhPerRangeKm,
  };
  return events
    .map(event => ({
      ...event,
      ...(event.kind === 'parked' && stayOf(event, readings)),
      wasCharging: readingsDuring(event, readings).slice(0, 1).some(isCharging),
      from: chargeLevelAt(event.startAtMs, known),
      to: chargeLevelAt(event.endAtMs, known),
    }))
    .sort((a, b) => b.startAtMs - a.startAtMs || b.endAtMs - a.endAtMs);
}
