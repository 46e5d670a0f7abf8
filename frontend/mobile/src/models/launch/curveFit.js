// The accelerometer gives a run's shape at once but drifts; GPS gives true speeds, but late.
// So the felt speed is corrected until it agrees with the fixes:
//
//   fix(t + lag) = felt(t) × (1 + stretch) + tilt × t
import { least, range, sum } from 'd3-array';
import {
  createEstimate,
  measurementUpdate,
  weightedSum,
} from '@/models/hud/speed/kalman';
import { dot, levelled, meanOf, unit } from '@/models/hud/speed/vector';
import { SECOND_MS } from '@/utils/time';
import { speedOn } from './speedCurve';

// A car cannot corner before it has speed, so its first push points straight ahead.
const STRAIGHT_FOR_MS = 2 * SECOND_MS;

const LAGS_S = range(0, 2.5, 0.04);

// Standard deviations. Stretch comes from the body squatting, and tilt from a change of slope.
const FIX_NOISE_MPS = 0.2;
const STRETCH = 0.04;
const TILT_MPS2 = 0.08;
const USUAL_LAG = { meanS: 0.5, deviationS: 0.6 };

/** The speed curve by the accelerometer alone. */
export function feltCurve({ startMs, gravity, samples }) {
  const firstPush = samples.filter(
    ({ atMs }) => atMs >= startMs && atMs <= startMs + STRAIGHT_FOR_MS,
  );
  const ahead = unit(levelled(meanOf(firstPush), unit(gravity)));
  let speedMps = 0;
  return samples.map((sample, index) => {
    const before = samples[index - 1] ?? sample;
    const meanMps2 = (dot(before, ahead) + dot(sample, ahead)) / 2;
    speedMps += (meanMps2 * (sample.atMs - before.atMs)) / SECOND_MS;
    return { atS: (sample.atMs - startMs) / SECOND_MS, speedMps };
  });
}

function fitWithLag(felt, fixes, lagS) {
  const estimate = createEstimate([STRETCH, TILT_MPS2]);
  const gaps = fixes.map(fix => {
    const atS = Math.max(0, fix.atS - lagS);
    const feltMps = speedOn(felt, atS);
    return { row: [feltMps, atS], gapMps: fix.speedMps - feltMps };
  });
  gaps.forEach(({ row, gapMps }) =>
    measurementUpdate(estimate, row, gapMps, FIX_NOISE_MPS ** 2),
  );

  const [stretch, tiltMps2] = estimate.state;
  const misfit = sum(
    gaps,
    ({ row, gapMps }) => (gapMps - weightedSum(row, estimate.state)) ** 2,
  );
  const cost =
    misfit / FIX_NOISE_MPS ** 2 +
    (stretch / STRETCH) ** 2 +
    (tiltMps2 / TILT_MPS2) ** 2 +
    ((lagS - USUAL_LAG.meanS) / USUAL_LAG.deviationS) ** 2;
  return { lagS, stretch, tiltMps2, misfit, cost };
}

/** The felt curve corrected by fixes (`{atS, speedMps}`), with their lag and how far they still miss it. */
export function fitCurve(felt, fixes) {
  // Receivers cling to zero and repeat themselves; neither is a measurement.
  const measured = fixes.filter(
    ({ speedMps }, index) =>
      speedMps > 0 && speedMps !== fixes[index - 1]?.speedMps,
  );
  const { lagS, stretch, tiltMps2, misfit } = least(
    LAGS_S.map(candidateS => fitWithLag(felt, measured, candidateS)),
    fit => fit.cost,
  );
  return {
    lagS,
    stretch,
    missMps: Math.sqrt(misfit / (measured.length || 1)),
    curve: felt
      .filter(({ atS }) => atS >= 0)
      .map(({ atS, speedMps }) => ({
        atS,
        speedMps: speedMps * (1 + stretch) + tiltMps2 * atS,
      })),
  };
}
