// An alert is an episode: raised once, open until the tire recovers, and resumed if the recovery was false.
import { WHEELS } from '@/models/status/reading';
import { DAY_MS } from '@/utils/time';
import {
  findLeak,
  findUnconfirmedLeak,
  holdsPressure,
  LEAK_WINDOW_MS,
  withoutOddSamples,
} from './leakRule';
import {
  gainPsi,
  isKnown,
  sampleOf,
  TOP_UP_PSI,
  toppedUp,
  trackOf,
} from './tireTrack';

export const LOW_PSI = 38;
const RECOVERED_PSI = 39;

const LOW_RESUMES_WITHIN_MS = LEAK_WINDOW_MS;
const LEAK_RESUMES_WITHIN_MS = 3 * DAY_MS;

const OPEN = { resolvedAtMs: null, resolvedTirePsi: null };

const isOpen = alert => alert?.resolvedAtMs === null;

const resolvedWithin = (alert, now, spanMs) =>
  Boolean(alert) && now.atMs - alert.resolvedAtMs <= spanMs;

const sinceResolved = (track, alert) =>
  alert ? track.filter(({ atMs }) => atMs >= alert.resolvedAtMs) : track;

// A review gives `{raise}` with a new alert's details, `{change}`, `{resolve}` or `{withdraw}` for the last alert, or null.

function reviewLow(last, now, track) {
  if (isOpen(last)) {
    return { resolve: now.psi >= RECOVERED_PSI };
  }
  if (now.psi >= LOW_PSI) {
    return null;
  }
  // Driving warms a tire by more than the hysteresis. Cooling with the others is no new fault.
  const onlyCooled =
    resolvedWithin(last, now, LOW_RESUMES_WITHIN_MS) &&
    [
      sampleOf(last.resolvedTirePsi, last.wheel, last.resolvedAtMs),
      ...sinceResolved(track, last),
    ].every(sample => gainPsi(sample, now).most > -TOP_UP_PSI);
  return onlyCooled ? { change: OPEN } : { raise: {} };
}

const refilledSince = (alert, sample) =>
  toppedUp(sampleOf(alert.tirePsi, alert.wheel, alert.detectedAtMs), sample);

function restedOnOddSample(alert, track) {
  const earlier = track.slice(0, -1);
  const sample = earlier.at(-1);
  return (
    sample?.psi === alert.tirePsi[alert.wheel] &&
    !withoutOddSamples(earlier).includes(sample)
  );
}

function reviewOpenLeak(alert, now, track) {
  if (refilledSince(alert, now)) {
    return restedOnOddSample(alert, track)
      ? { withdraw: true }
      : { resolve: true };
  }
  const believed = withoutOddSamples(track);
  const leak = findLeak(believed) ?? findUnconfirmedLeak(track);
  if (!leak && holdsPressure(believed)) {
    return { resolve: true };
  }
  return leak?.lostPsi > alert.lostPsi ? { change: leak } : null;
}

function reviewLeak(last, now, track) {
  if (isOpen(last)) {
    return reviewOpenLeak(last, now, track);
  }
  const believed = withoutOddSamples(track);
  const sinceRecovery = sinceResolved(believed, last);
  const leak = findLeak(sinceRecovery);
  if (leak) {
    return { raise: leak };
  }
  const refilled = sample => refilledSince(last, sample);
  const refillWasOneOddSample =
    resolvedWithin(last, now, LEAK_RESUMES_WITHIN_MS) &&
    ![...sinceRecovery, now].some(refilled) &&
    findLeak(believed) !== null;
  return refillWasOneOddSample
    ? { change: OPEN }
    : { raise: findUnconfirmedLeak(sinceResolved(track, last)) };
}

const REVIEWS = { slowLeak: reviewLeak, low: reviewLow };

const newAlert = ({ vehicleId, takenAtMs, tirePsi }, wheel, kind) => ({
  id: [vehicleId, wheel, kind, takenAtMs].join('-'),
  vehicleId,
  wheel,
  kind,
  detectedAtMs: takenAtMs,
  dismissed: false,
  ...OPEN,
  tirePsi,
  lostPsi: null,
  lostOverMs: null,
});

/**
 * What the newest of a car's `readings` does to its `alerts`, both oldest first:
 * the alerts that it `raised`, the earlier ones that it `changed`, and those `withdrawn` as false alarms.
 */
export function reviewTires(readings, alerts) {
  const reading = readings.at(-1);
  const week = readings.filter(
    ({ takenAtMs }) => reading.takenAtMs - takenAtMs <= LEAK_WINDOW_MS,
  );
  const raised = [];
  const changed = [];
  const withdrawn = [];
  for (const wheel of WHEELS.filter(each => isKnown(reading.tirePsi[each]))) {
    const now = sampleOf(reading.tirePsi, wheel, reading.takenAtMs);
    const track = trackOf(week, wheel);
    for (const [kind, review] of Object.entries(REVIEWS)) {
      const last = alerts.findLast(
        alert => alert.wheel === wheel && alert.kind === kind,
      );
      const { raise, change, resolve, withdraw } =
        review(last, now, track) ?? {};
      if (raise) {
        raised.push({ ...newAlert(reading, wheel, kind), ...raise });
      } else if (change) {
        changed.push({ ...last, ...change });
      } else if (resolve) {
        changed.push({
          ...last,
          resolvedAtMs: reading.takenAtMs,
          resolvedTirePsi: reading.tirePsi,
        });
      } else if (withdraw) {
        withdrawn.push(last);
      }
    }
  }
  return { raised, changed, withdrawn };
}
