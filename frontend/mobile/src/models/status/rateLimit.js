// Each 429 leaves a wait: `{fromMs, waitMs, kind, vehicleId}`. A call is `{kind, vehicleId}`, with no car for 'list' and 'token'.
import { formatMoment, HOUR_MS, MINUTE_MS } from '@/utils/time';

const ALL_CALLS_WAIT_MS = MINUTE_MS;
const LONGEST_WAIT_MS = 12 * HOUR_MS;

const isSameCall = (wait, call) =>
  wait.kind === call.kind && wait.vehicleId === call.vehicleId;

const endFor = (wait, call) =>
  wait.fromMs +
  Math.max(
    ALL_CALLS_WAIT_MS,
    isSameCall(wait, call) ? Math.min(wait.waitMs, LONGEST_WAIT_MS) : 0,
  );

/** Until when a call has to wait, or null. A 429 stops every call for a minute, and only its own kind for longer. */
export function waitEndsAtMs(waits, call, nowMs) {
  const endMs = Math.max(...waits.map(wait => endFor(wait, call)));
  return endMs > nowMs ? endMs : null;
}

export const runningWaits = (waits, nowMs) =>
  waits.filter(wait => wait && endFor(wait, wait) > nowMs);

const ASKED_TO = {
  data: 'take no readings of this car',
  wake: 'send this car no wakes',
};

export const describeWait = (kind, endMs, nowMs) =>
  `The car service asked the app to ${ASKED_TO[kind] ?? 'wait'} until ${formatMoment(endMs, nowMs)}.`;
