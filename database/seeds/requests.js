import { bisector } from 'd3-array';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

const RECORDED_MS = 7 * DAY_MS;
const BACKGROUND_EVERY_MS = 15 * MINUTE_MS;
// A phone left alone runs no background work in the small hours.
const QUIET_HOURS = [2, 3, 4];

const { right: spansBegunBy } = bisector(span => span.fromMs);

/** The car's state at `atMs`, and since when. */
export function stateAt(atMs, { car, awakeSpans }) {
  const { fromMs, toMs } = awakeSpans[spansBegunBy(awakeSpans, atMs) - 1];
  if (atMs <= toMs) {
    return { carState: 'online', sinceMs: fromMs };
  }
  const carState = car.ending === 'offline' ? 'offline' : 'asleep';
  return { carState, sinceMs: toMs };
}

/** A week of what the app would have asked: a state check before each reading, others in the background, no wake. */
export function requestsOf(life, { nowMs }) {
  const vehicleId = life.car.vehicle.id;
  const sinceMs = nowMs - RECORDED_MS;
  const check = (atMs, cause) => ({
    vehicleId,
    atMs,
    kind: 'state',
    cause,
    result: stateAt(atMs, life).carState,
  });

  const requests = life.readings
    .filter(({ takenAtMs }) => takenAtMs > sinceMs)
    .flatMap(({ takenAtMs: atMs }) => [
      check(atMs - SECOND_MS, 'open'),
      { vehicleId, atMs, kind: 'data', cause: 'open', result: 'read' },
    ]);
  for (let atMs = sinceMs; atMs < nowMs; atMs += BACKGROUND_EVERY_MS) {
    if (!QUIET_HOURS.includes(new Date(atMs).getHours())) {
      requests.push(check(atMs, 'background'));
    }
  }
  return [...requests, check(nowMs, 'open')].sort((a, b) => a.atMs - b.atMs);
}
