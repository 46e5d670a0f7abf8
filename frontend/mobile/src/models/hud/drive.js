import { MINUTE_MS, SECOND_MS } from '@/utils/time';
import { KMH_PER_MPS } from '@/utils/units';
import { extendLeg, legFrom, TOWN_MPS, WALKING_MPS } from './driveDistance';
import { extendRoute } from './driveRoute';
import { totalG } from './speed/forces';

const RUNNING_MPS = 7;
const SHORTEST_TRIP_M = 500;
const LONGEST_STOP_MS = 15 * MINUTE_MS;

/** A drive starts when the car first moves. Its other times are durations, which setting the clock leaves alone. */
export const NO_DRIVE = {
  startAtMs: null,
  sampledAtMs: null,
  sinceMovingMs: 0,
  distanceM: 0,
  topMps: 0,
  peakG: 0,
  leg: null,
  route: [],
};

export const isUnderWay = drive => drive.startAtMs !== null;

/** The time since setting off, stops included. */
export const drivenMs = drive =>
  isUnderWay(drive) ? drive.sampledAtMs - drive.startAtMs : 0;

/** Up to the start of any gap, so that it does not sink while the signal is lost. */
export function averageMps(drive) {
  const { durationMs = 0, countedM = 0 } = drive.leg?.hasGap ? drive.leg : {};
  const measuredMs = drivenMs(drive) - durationMs;
  return measuredMs > 0
    ? ((drive.distanceM - countedM) * SECOND_MS) / measuredMs
    : null;
}

/** Far and fast enough to be neither parking nor a walk. */
export const isTrip = ({ distanceM, topMps }) =>
  distanceM >= SHORTEST_TRIP_M && topMps > RUNNING_MPS;

const driveFrom = sample =>
  sample.speedMps > WALKING_MPS
    ? {
        ...NO_DRIVE,
        startAtMs: sample.atMs,
        sampledAtMs: sample.atMs,
        leg: legFrom(sample),
        route: extendRoute([], sample, 0),
      }
    : NO_DRIVE;

/**
 * The `drive` after one more sample of the speed feed, and the drive that has `ended`, if one has.
 * Whether a gap held a long stop is known only from the first position after it.
 */
export function followDrive(drive, sample) {
  if (!isUnderWay(drive)) {
    return { drive: driveFrom(sample), ended: null };
  }
  const { atMs, clockSetByMs = 0, speedMps, sureMps } = sample;
  const sinceSampleMs = atMs - drive.sampledAtMs;
  const stepMs = Math.max(0, sinceSampleMs - clockSetByMs);
  const jumpMs = Math.abs(sinceSampleMs - stepMs);
  const { leg, steppedM, bridgedM, bridgedMs } = extendLeg(drive.leg, sample, {
    stepMs,
    jumpMs,
  });
  const elapsedMs = drivenMs(drive) + stepMs + bridgedMs;
  const stoppedMs = Math.max(
    0,
    drive.sinceMovingMs + stepMs - (bridgedM / TOWN_MPS) * SECOND_MS,
  );
  if (!leg.hasGap && stoppedMs > LONGEST_STOP_MS) {
    return { drive: driveFrom(sample), ended: drive };
  }

  const isMoving = speedMps > 0;
  return {
    ended: null,
    drive: {
      startAtMs: atMs - elapsedMs,
      sampledAtMs: atMs,
      sinceMovingMs: isMoving && !leg.hasGap ? 0 : stoppedMs,
      distanceM: drive.distanceM + steppedM + bridgedM,
      topMps: Math.max(drive.topMps, sureMps ?? 0),
      peakG: Math.max(drive.peakG, isMoving ? totalG(sample) : 0),
      leg,
      route: extendRoute(drive.route, sample, elapsedMs),
    },
  };
}

/** What is stored of a drive. It ends when the car last moved. */
export const recordOf = drive => ({
  startAtMs: drive.startAtMs,
  endAtMs: drive.sampledAtMs - drive.sinceMovingMs,
  distanceKm: drive.distanceM / 1000,
  start: drive.route[0],
  end: drive.route.at(-1),
  route: {
    points: drive.route,
    topKmh: drive.topMps * KMH_PER_MPS,
    peakG: drive.peakG,
  },
});
