import { pairs, sum } from 'd3-array';
import { isDriving } from '@/models/status/reading';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import { holdsBackCharge } from './capacity';

// Just after a drive the car still corrects its range by more than an hour's drain.
const MIN_SPAN_MS = 3 * HOUR_MS;
export const MIN_PARKED_MS = 6 * HOUR_MS;
const SAME_PLACE_KM = 0.05;
// A resting pack can find a little range again. A larger gain is a charge that nobody saw.
const MOST_RECOVERED_KM = 5;

// A car on a live cable draws from the wall, and would pass for one that loses nothing.
const UNPOWERED_STATES = ['Disconnected', 'NoPower'];

const restsOnItsBattery = snapshot =>
  UNPOWERED_STATES.includes(snapshot.chargingState) &&
  snapshot.odometerKm !== null &&
  snapshot.rangeKm > 0 &&
  snapshot.socPct > 0 &&
  !isDriving(snapshot) &&
  !holdsBackCharge(snapshot);

const stayedParked = (before, after) =>
  restsOnItsBattery(before) &&
  restsOnItsBattery(after) &&
  Math.abs(after.odometerKm - before.odometerKm) < SAME_PLACE_KM &&
  after.energyAddedKwh === before.energyAddedKwh &&
  after.rangeKm - before.rangeKm <= MOST_RECOVERED_KM;

// Sentry arms only once the owner has left, so an unlocked car says nothing about the hours that follow.
const sentryBetween = (before, after) =>
  before.locked && before.sentryOn === after.sentryOn ? after.sentryOn : null;

/** Unbroken stretches of parking. `sentryOn` is null where it is not known to have stayed the same. */
function parkedSpans(snapshots) {
  const spans = [];
  for (const [before, after] of pairs(snapshots)) {
    if (stayedParked(before, after)) {
      const sentryOn = sentryBetween(before, after);
      const open = spans.at(-1);
      if (open?.last === before && open.sentryOn === sentryOn) {
        open.last = after;
      } else {
        spans.push({ first: before, last: after, sentryOn });
      }
    }
  }
  return spans;
}

const durationMs = ({ first, last }) => last.takenAtMs - first.takenAtMs;

function drainOver(spans) {
  const parkedMs = sum(spans, durationMs);
  if (parkedMs < MIN_PARKED_MS) {
    return null;
  }
  // Range is far finer than whole percent, so the loss is measured in it and converted.
  const lostKm = sum(spans, ({ first, last }) => first.rangeKm - last.rangeKm);
  const pctPerKm =
    sum(spans, ({ first }) => first.socPct) /
    sum(spans, ({ first }) => first.rangeKm);
  const kmPerDay = (Math.max(0, lostKm) * DAY_MS) / parkedMs;
  return {
    kmPerDay,
    pctPerDay: kmPerDay * pctPerKm,
    parkedMs,
    spanCount: spans.length,
  };
}

/** What the car loses in a day of parking, from `snapshots` oldest first. A figure with too little behind it is null. */
export function measureParkedDrain(snapshots) {
  const spans = parkedSpans(snapshots).filter(
    span => durationMs(span) >= MIN_SPAN_MS,
  );
  const withSentry = on =>
    drainOver(spans.filter(span => span.sentryOn === on));
  const drain = drainOver(spans);
  return (
    drain && {
      ...drain,
      sentryOn: withSentry(true),
      sentryOff: withSentry(false),
    }
  );
}
