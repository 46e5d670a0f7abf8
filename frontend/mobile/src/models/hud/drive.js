import { metresBetween } from '@/utils/geo';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

const WALKING_MPS = 2;
const RUNNING_MPS = 7;
const SHORTEST_TRIP_M = 500;
const LONGEST_STOP_MS = 15 * MINUTE_MS;
const LONGEST_SAMPLE_GAP_MS = 2 * SECOND_MS;

/** A drive runs from `startAtMs`, when the car first moved, to `endAtMs`, when it last did. */
export const NO_DRIVE = {
  startAtMs: null,
  endAtMs: null,
  sampledAtMs: null,
  start: null,
  end: null,
  distanceM: 0,
  // The distance when `end` was fixed. Speed is carried on for a few seconds after that.
  distanceAtEndM: 0,
  topMps: 0,
};

const driveFrom = ({ atMs, position, sureMps }) => ({
  ...NO_DRIVE,
  startAtMs: atMs,
  endAtMs: atMs,
  sampledAtMs: atMs,
  start: position,
  end: position,
  topMps: sureMps,
});

// Through a tunnel, or a spell in another app, the car went at least the straight line.
function distanceAfterGap(drive, position, gapMs) {
  const straightM = drive.end && position && metresBetween(drive.end, position);
  return straightM > (WALKING_MPS * gapMs) / SECOND_MS
    ? Math.max(drive.distanceM, drive.distanceAtEndM + straightM)
    : drive.distanceM;
}

/** The drive after one more sample of the speed feed. */
export function extendDrive(drive, sample) {
  const { atMs, speedMps, sureMps, position } = sample;
  if (speedMps === null) {
    return drive;
  }
  if (drive.startAtMs === null) {
    return speedMps > WALKING_MPS ? driveFrom(sample) : drive;
  }

  const elapsedMs = Math.max(0, atMs - drive.sampledAtMs);
  const distanceM =
    elapsedMs > LONGEST_SAMPLE_GAP_MS
      ? distanceAfterGap(drive, position, elapsedMs)
      : drive.distanceM + (speedMps * elapsedMs) / SECOND_MS;
  const isNewFix =
    position?.lat !== drive.end?.lat || position?.lng !== drive.end?.lng;
  return {
    ...drive,
    endAtMs: Math.max(drive.endAtMs, distanceM > drive.distanceM ? atMs : 0),
    sampledAtMs: atMs,
    end: position,
    distanceM,
    distanceAtEndM: isNewFix ? distanceM : drive.distanceAtEndM,
    topMps: Math.max(drive.topMps, sureMps),
  };
}

export const hasEnded = ({ endAtMs }, nowMs) =>
  endAtMs !== null && nowMs - endAtMs > LONGEST_STOP_MS;

/** Far and fast enough to be neither parking nor a walk. */
export const isTrip = ({ distanceM, topMps }) =>
  distanceM >= SHORTEST_TRIP_M && topMps > RUNNING_MPS;

/** The time since setting off, stops included. */
export const drivenMs = ({ startAtMs }, nowMs) =>
  Math.max(0, nowMs - (startAtMs ?? nowMs));

/** Up to the last known speed, so that it does not sink while the signal is lost. */
export function averageMps(drive) {
  const measuredMs = drivenMs(drive, drive.sampledAtMs);
  return measuredMs > 0 ? (drive.distanceM * SECOND_MS) / measuredMs : null;
}
