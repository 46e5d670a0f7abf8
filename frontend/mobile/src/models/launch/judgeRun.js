import { max, range } from 'd3-array';
import { GRAVITY_MPS2, KMH_PER_MPS } from '@/utils/units';
import { feltCurve, fitCurve } from './curveFit';
import { DROP_ALLOWANCE_MPS, isAccurate, LONGEST_RUN_S } from './rules';
import { deepestDropMps, peakMps2, secondsTo, speedOn } from './speedCurve';

const LONGEST_SILENCE_S = { fixes: 3.2, samples: 1 };

// If GPS has seen no more than a walking pace by then, the phone was nudged or the car only crept.
const FALSE_START = { afterS: 4, belowMps: 1.5 };

// Even under a gentle foot, a car that stood has less speed than this just before it passes 0.1 g.
const ROLLING = { atS: -0.2, aboveMps: 0.3 };

// Past these, the phone did not move as the car did.
const WORST_MISS_MPS = 1.5;
const WORST_STRETCH = 0.15;

// A fix from after the driver has lifted pins down the lag.
const FIX_PAST_TARGET_S = 1.5;

// No run counts unless GPS saw nearly the target. The very top can fall between two fixes.
const WITNESSED_SHARE = 0.85;

const TRACE_STEP_S = 0.1;

const invalid = reason => ({ phase: 'invalid', reason });
const rounded = (value, decimals) => Number(value.toFixed(decimals));

const resultOf = (curve, seconds, targetKmh) => ({
  targetKmh,
  seconds: rounded(seconds, 2),
  peakG: rounded(
    peakMps2(curve.filter(({ atS }) => atS <= seconds)) / GRAVITY_MPS2,
    2,
  ),
  samples: [...range(0, seconds - TRACE_STEP_S / 2, TRACE_STEP_S), seconds].map(
    atS => ({
      atS: rounded(atS, 2),
      speedKmh: rounded(Math.max(0, speedOn(curve, atS)) * KMH_PER_MPS, 1),
    }),
  ),
});

/**
 * How a run stands `elapsedS` after its start. A run is `{startMs, gravity, samples, fixes}`,
 * with the fixes timed like a curve.
 */
export function judgeRun(run, targetKmh, elapsedS) {
  const fixes = run.fixes.filter(isAccurate);
  const firstCoarse = run.fixes.find(fix => !isAccurate(fix));
  const felt = feltCurve(run);
  const { curve, lagS, stretch, missMps } = fitCurve(felt, fixes);
  const targetMps = targetKmh / KMH_PER_MPS;
  const seconds = secondsTo(curve, targetMps);
  const endS = seconds ?? elapsedS;
  const fixesInRun = fixes.filter(({ atS }) => atS - lagS <= endS);
  const lastFixS = run.fixes.at(-1)?.atS ?? 0;
  const gpsSilent = elapsedS - lastFixS > LONGEST_SILENCE_S.fixes;
  const fastestFixMps = max(fixes, fix => fix.speedMps) ?? 0;
  const underWay = fastestFixMps >= FALSE_START.belowMps;

  if (firstCoarse?.atS <= endS) {
    return invalid('accuracy');
  }
  if (elapsedS - felt.at(-1).atS > LONGEST_SILENCE_S.samples) {
    return invalid('noMotion');
  }
  if (!underWay && lastFixS > FALSE_START.afterS) {
    return { phase: 'falseStart' };
  }
  if (underWay && speedOn(felt, ROLLING.atS) > ROLLING.aboveMps) {
    return invalid('rolling');
  }
  if (deepestDropMps(fixesInRun) > DROP_ALLOWANCE_MPS) {
    return invalid('slowed');
  }
  if (missMps > WORST_MISS_MPS || Math.abs(stretch) > WORST_STRETCH) {
    return invalid('mismatch');
  }
  if (
    underWay &&
    deepestDropMps(curve.filter(({ atS }) => atS <= endS)) > DROP_ALLOWANCE_MPS
  ) {
    return invalid('slowed');
  }
  if (endS > LONGEST_RUN_S) {
    return { phase: 'cancelled', reason: 'tooLong' };
  }
  if (
    seconds !== null &&
    lastFixS - lagS >= seconds + (gpsSilent ? 0 : FIX_PAST_TARGET_S)
  ) {
    return fastestFixMps < targetMps * WITNESSED_SHARE
      ? invalid(firstCoarse ? 'accuracy' : 'mismatch')
      : { phase: 'done', result: resultOf(curve, seconds, targetKmh) };
  }
  if (gpsSilent) {
    return invalid('noGps');
  }
  return seconds === null
    ? {
        phase: 'running',
        elapsedS,
        speedMps: Math.max(0, curve.at(-1).speedMps),
      }
    : { phase: 'reached' };
}
