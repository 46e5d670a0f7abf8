// A drive is `{fixes, samples, truth}`: what a phone measured, and the car's true speed curve.
import { range } from 'd3-array';
import { cross, dot, plus, scaled, unit } from '@/models/hud/speed/vector';
import { speedOn } from '@/models/launch/speedCurve';
import { toRadians } from '@/utils/angles';
import { GRAVITY_MPS2 } from '@/utils/units';

// A body that squats and leans tips a little gravity into the measured acceleration.
const BODY_LEAN = 1.04;

/** The sample of a phone turned by `degrees` about `axis`. */
export function turned(sample, axis, degrees) {
  const about = unit(axis);
  const radians = toRadians(degrees);
  const swung = plus(
    scaled(sample, Math.cos(radians)),
    cross(about, sample),
    Math.sin(radians),
  );
  return {
    atMs: sample.atMs,
    ...plus(swung, about, dot(about, sample) * (1 - Math.cos(radians))),
  };
}

/** A function that turns every sample in the same, randomly chosen way. */
export function anyMounting({ normal, between }) {
  const axis = { x: normal(), y: normal(), z: normal() };
  const degrees = between(0, 360);
  return sample => turned(sample, axis, degrees);
}

/** What a GPS receiver with these faults reports of the true speed. */
export function simulateFixes(
  truth,
  random,
  {
    everyMs = 1000,
    lagMs = 600,
    jitterMs = 0,
    smoothingMs = 0,
    noiseMps = 0.1,
    zeroBelowMps = 0.2,
  } = {},
) {
  const kept = Math.exp(-everyMs / smoothingMs);
  let smoothMps = truth[0].speedMps;
  let errorMps = 0;
  return range(
    random.between(0, everyMs),
    truth.at(-1).atS * 1000,
    everyMs,
  ).map(atMs => {
    const trueMps = speedOn(
      truth,
      (atMs - random.normal(lagMs, jitterMs)) / 1000,
    );
    smoothMps = trueMps + (smoothMps - trueMps) * kept;
    errorMps = 0.6 * errorMps + random.normal(0, 0.8 * noiseMps);
    return {
      atMs,
      speedMps: smoothMps < zeroBelowMps ? 0 : Math.abs(smoothMps + errorMps),
      accuracyM: 5,
    };
  });
}

/** Records a scripted drive with a phone that lies face up, its top pointing forward. */
export function simulateDrive(
  { durationS, carAt },
  random,
  { sampleMs = 20, shakeMps2 = 0.3, steepestGrade = 0, ...receiver } = {},
) {
  const hillsM = [random.between(25, 50), random.between(70, 150)];
  const truth = [];
  let distanceM = 0;
  const samples = range(0, durationS * 1000, sampleMs).map(atMs => {
    const { speedMps, forwardMps2, lateralMps2 } = carAt(atMs / 1000);
    truth.push({ atS: atMs / 1000, speedMps });
    distanceM += (speedMps * sampleMs) / 1000;
    const grade =
      (steepestGrade / 3) *
      (Math.sin(distanceM / hillsM[0]) + 2 * Math.sin(distanceM / hillsM[1]));
    const shake = 0.02 + shakeMps2 * Math.min(1, speedMps / 8);
    return {
      atMs,
      x: random.normal(lateralMps2 * BODY_LEAN, shake),
      y: random.normal(forwardMps2 * BODY_LEAN + grade * GRAVITY_MPS2, shake),
      z: random.normal(GRAVITY_MPS2, 1.5 * shake),
    };
  });
  return { fixes: simulateFixes(truth, random, receiver), samples, truth };
}
