import { range } from 'd3-array';
import { followDrive, NO_DRIVE } from '@/models/hud/drive';
import { createSpeedEstimator } from '@/models/hud/speed/speedEstimator';
import { pointFrom } from '@/utils/mapFrame';

const START_MS = Date.UTC(2026, 5, 1, 12);
const READ_EVERY_MS = 250;

export const placeAt = (northM, eastM = 0) =>
  pointFrom({ lat: 52, lng: 13 }, { northM, eastM });

/** A flawless fix for each second of a drive north. */
export function fixesAlong(seconds, mpsAt) {
  let metres = 0;
  return range(seconds + 1).map(atS => {
    metres += atS > 0 ? mpsAt(atS - 0.5) : 0;
    return {
      atMs: START_MS + atS * 1000,
      fixedAtMs: START_MS + atS * 1000,
      position: placeAt(metres),
      accuracyM: 5,
      speedMps: mpsAt(atS),
    };
  });
}

/** The HUD's `readings` and `drives` for one fix a second. Null is no fix, and 'away' a second in another app. */
export function logFixes(fixes) {
  const readings = [];
  const drives = [];
  let drive = NO_DRIVE;
  const estimator = createSpeedEstimator();
  fixes.forEach((fix, atS) => {
    if (fix === 'away') {
      return;
    }
    if (fix) {
      estimator.addFix(fix);
    }
    const fromMs = fix?.atMs ?? START_MS + atS * 1000;
    for (const atMs of range(fromMs, fromMs + 1000, READ_EVERY_MS)) {
      readings.push(estimator.read(atMs));
      const next = followDrive(drive, readings.at(-1));
      drives.push(...(next.ended ? [next.ended] : []));
      drive = next.drive;
    }
  });
  return { readings, drives: [...drives, drive] };
}
