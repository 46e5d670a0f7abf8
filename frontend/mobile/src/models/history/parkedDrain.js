import { pairs, sum } from 'd3-array';
import { isDriving, rangeToShowKm } from '@/models/status/reading';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import { holdsBackCharge } from './capacity';

// Just after a drive the car still corrects its range by more than an hour's drain.
const MIN_SPAN_MS = 3 * HOUR_MS;
export const MIN_PARKED_MS = 6 * HOUR_MS;
const SAME_PLACE_KM = 0.05;
// A resting pack can find a little range again. A larger gain is a charge that nobody saw.
const MOST_RECOVERED_KM = 5;

// A car on a live cable draws from the wall, and would pass for one that loses nothing.
export const drawsOnItsBattery = ({ chargingState }) =>
  chargingState === 'Disconnected' || chargingState === 'NoPower';

// Half an hour of heating costs more than a day of standing.
const restsOnItsBattery = snapshot =>
  drawsOnItsBattery(snapshot) &&
  !snapshot.climateOn &&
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

// Sentry arms only once the owner has left, so after an unlocked car only the later snapshot can show it.
function sentryBetween(before, after) {
  if (!before.locked) {
    return after.sentryOn || null;
  }
  return before.sentryOn === after.sentryOn ? after.sentryOn : null;
}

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
  const ratedKmPerDay = (Math.max(0, lostKm) * DAY_MS) / parkedMs;
  const perRatedKm = valueIn =>
    sum(spans, ({ first }) => valueIn(first)) /
    sum(spans, ({ first }) => first.rangeKm);
  return {
    kmPerDay: ratedKmPerDay * perRatedKm(rangeToShowKm),
    pctPerDay: ratedKmPerDay * perRatedKm(({ socPct }) => socPct),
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

/** The one figure of a measured drain that best fits a car with Sentry on or off, with its `label`. */
export function drainToShow(drain, sentryOn) {
  if (!drain) {
    return null;
  }
  const { sentryOn: guarding, sentryOff: resting, ...overall } = drain;
  if (guarding && (sentryOn || !resting)) {
    return { ...guarding, sentry: true, label: 'Sentry drain' };
  }
  return {
    ...(resting ?? overall),
    sentry: resting ? false : null,
    label: 'Parked drain',
  };
}
