import { max, range } from 'd3-array';
import fc from 'fast-check';
import { metresBetween } from '@/utils/geo';
import { pointFrom } from '@/utils/mapFrame';
import { seededRandom } from '@/utils/random';
import { KMH_PER_MPS } from '@/utils/units';
import { fixesAlong, logFixes } from '@test/drives/straightRoad';
import { scriptedDrive } from './speed/scriptedDrive';

// Nothing can measure what happens out of sight, so each cruise has a few seconds that no fault touches.
const LEG_S = { change: 20, clear: 15, cruise: 65 };
const WHOLE_LEG_S = LEG_S.change + LEG_S.clear + LEG_S.cruise;

const offBy = (position, metres, { normal }) =>
  pointFrom(position, { eastM: normal(0, metres), northM: normal(0, metres) });

const deliveredAgain = ageS => (fixes, atS) => ({
  ...fixes[Math.max(0, atS - ageS)],
  atMs: fixes[atS].atMs,
});

/** Each has the most seconds that it lasts, and what arrives in place of a fix. */
const FAULTS = {
  stale: [10, deliveredAgain(32)],
  repeated: [3, deliveredAgain(1)],
  coarse: [
    60,
    (fixes, atS, random) => ({
      ...fixes[atS],
      accuracyM: random.between(60, 3000),
      position: offBy(fixes[atS].position, 5000, random),
      speedMps: random.pick([null, 0, random.between(0, 90)]),
    }),
  ],
  wildSpeed: [
    1,
    (fixes, atS, random) => ({
      ...fixes[atS],
      speedMps: random.between(0, 95),
    }),
  ],
  wildPosition: [
    3,
    (fixes, atS, random) => ({
      ...fixes[atS],
      position: offBy(fixes[atS].position, random.pick([500, 20_000]), random),
    }),
  ],
  gap: [60, () => null],
  background: [80, () => 'away'],
};

const anyFault = fc.record({
  kind: fc.constantFrom(...Object.keys(FAULTS)),
  startPermille: fc.noBias(fc.nat(999)),
  lengthPct: fc.integer({ min: 1, max: 100 }),
});

const anyDrive = fc.record({
  cruisesKmh: fc.array(fc.integer({ min: 30, max: 160 }), {
    minLength: 3,
    maxLength: 5,
  }),
  faults: fc.array(anyFault, { minLength: 5, maxLength: 15 }),
  reportsSpeed: fc.boolean(),
  seed: fc.nat(),
});

function received(truth, { faults, reportsSpeed, seed }) {
  const random = seededRandom(seed);
  const fixes = truth.map(fix => ({
    ...fix,
    position: offBy(fix.position, 1, random),
    speedMps: reportsSpeed ? Math.abs(random.normal(fix.speedMps, 0.1)) : null,
  }));
  const isClear = atS =>
    atS < LEG_S.change ||
    atS >= truth.length - LEG_S.clear ||
    range(LEG_S.change, LEG_S.change + LEG_S.clear).includes(atS % WHOLE_LEG_S);

  return fixes.map((fix, atS) => {
    const fault = faults.find(({ kind, startPermille, lengthPct }) => {
      const intoS = atS - Math.floor((truth.length * startPermille) / 1000);
      return intoS >= 0 && intoS < (FAULTS[kind][0] * lengthPct) / 100;
    });
    return fault && !isClear(atS)
      ? FAULTS[fault.kind][1](fixes, atS, random)
      : fix;
  });
}

test('on a straight road, no mix of bad fixes and gaps moves the distance by 3 % or the top speed by 3 km/h', () => {
  fc.assert(
    fc.property(anyDrive, drawn => {
      const { durationS, carAt } = scriptedDrive(
        drawn.cruisesKmh.flatMap(toKmh => [
          { seconds: LEG_S.change, toKmh },
          { seconds: LEG_S.clear + LEG_S.cruise, toKmh },
        ]),
      );
      const truth = fixesAlong(durationS - 1, atS => carAt(atS).speedMps);
      const trueM = metresBetween(truth[0].position, truth.at(-1).position);

      const { drives } = logFixes(received(truth, drawn));
      const [{ distanceM, topMps }] = drives;
      expect(drives).toHaveLength(1);
      expect(Math.abs(distanceM / trueM - 1)).toBeLessThan(0.03);
      expect(
        Math.abs(topMps * KMH_PER_MPS - max(drawn.cruisesKmh)),
      ).toBeLessThan(3);
    }),
    { seed: 13, numRuns: 40, endOnFailure: true },
  );
});
