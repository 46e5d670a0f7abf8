import { max, pairs, range, tickStep } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { knownAtMs } from '@/models/status/latestReading';
import { fromKm } from '@/utils/units';
import { hasSpeed } from './driveRoute';

const ABOUT_BANDS = 5;
const TRACE_STEPS = 150;

/** Whether the car's odometer, read `before` a drive and in its `latest` reading since, is short of even half of it. */
export const odometerRulesOut = (drive, before, latest) =>
  Boolean(before && latest?.odometerKm) &&
  knownAtMs(latest, 'odometerKm') >= drive.endAtMs &&
  Math.abs(latest.odometerKm - before.odometerKm) < drive.distanceKm / 2;

/**
 * A route in bands of speed. `limits` are the round speeds, in `unit`, that bound the bands.
 * Each stretch is `{band, points}`, where the band is null for one driven without GPS.
 */
export function bandRoute({ points, topKmh }, unit) {
  const top = Math.max(1, Math.round(fromKm(topKmh, unit)));
  const step = tickStep(0, top, ABOUT_BANDS);
  const count = Math.ceil(top / step);

  function bandOf(from, to) {
    const meanKmh = ((from.speedKmh ?? to.speedKmh) + to.speedKmh) / 2;
    return Math.min(count - 1, Math.floor(fromKm(meanKmh, unit) / step));
  }

  const stretches = [];
  for (const [from, to] of pairs(points)) {
    const band = hasSpeed(to) ? bandOf(from, to) : null;
    if (stretches.at(-1)?.band !== band) {
      stretches.push({ band, points: [from] });
    }
    stretches.at(-1).points.push(to);
  }
  return { limits: range(count + 1).map(band => band * step), stretches };
}

/** A route's speeds as `{points, stepS}`. Thinned stretches are filled in, so only a gap in GPS is longer than the step. */
export function speedTrace(route) {
  const stepS = (max(route, point => point.atS) || 1) / TRACE_STEPS;
  const points = route.flatMap((from, index) => {
    const to = route[index + 1];
    if (!to || !hasSpeed(from) || !hasSpeed(to)) {
      return hasSpeed(from) ? [from] : [];
    }
    const speedAt = scaleLinear(
      [from.atS, to.atS],
      [from.speedKmh, to.speedKmh],
    );
    return range(from.atS, to.atS, stepS).map(atS => ({
      atS,
      speedKmh: speedAt(atS),
    }));
  });
  return { points, stepS };
}
