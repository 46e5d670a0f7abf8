import { range } from 'd3-array';
import fc from 'fast-check';
import { seededRandom } from '@/utils/random';
import { createSpeedEstimator } from './speedEstimator';

const METRES_PER_DEGREE = 111_195;
const FLAT = { x: 0, y: 0, z: 9.81 };

let estimator;
let nowMs;

beforeEach(() => {
  estimator = createSpeedEstimator();
  nowMs = Date.UTC(2026, 0, 1);
});

/** Lets a second pass that ends with `fix`, if any. Returns the reading then. */
function second(fix, felt) {
  for (let step = 0; step < 20; step++) {
    nowMs += 50;
    if (felt) {
      estimator.addMotion({ atMs: nowMs, ...felt });
    }
  }
  if (fix) {
    estimator.addFix({ atMs: nowMs, fixedAtMs: nowMs, accuracyM: 5, ...fix });
  }
  return estimator.read(nowMs);
}

const shownFor = (speeds, felt) =>
  speeds.map(speedMps => second({ speedMps }, felt).speedMps);
const eastBy = (metres, fromLng = 0) => ({
  lat: 0,
  lng: ((fromLng + metres / METRES_PER_DEGREE + 180) % 360) - 180,
});

describe('reception', () => {
  test('is searching until the first fix, which is shown at once', () => {
    expect(second(null, FLAT)).toMatchObject({
      status: 'searching',
      speedMps: null,
    });
    expect(second({ speedMps: 20, headingDeg: 45 }, FLAT)).toMatchObject({
      status: 'good',
      speedMps: expect.closeTo(20),
      headingDeg: 45,
    });
  });

  test('100 km/h and then no fix gives no speed after 3 s, never 0, and recovers', () => {
    shownFor([27.8, 27.8], FLAT);
    const tunnel = Array.from({ length: 10 }, () => second(null, FLAT));
    expect(tunnel.map(({ status, speedMps }) => [status, speedMps])).toEqual([
      ...Array(3).fill(['good', expect.closeTo(27.8)]),
      ...Array(7).fill(['lost', null]),
    ]);
    expect(second({ speedMps: 12 }, FLAT).speedMps).toBeCloseTo(12);
  });

  test('a receiver that reissues its last fix has lost the signal', () => {
    const fix = { speedMps: 20, fixedAtMs: nowMs + 1000 };
    const readings = Array.from({ length: 5 }, () => second(fix));
    expect(readings.at(-1)).toMatchObject({ status: 'lost', speedMps: null });
  });

  test('a stored fix from an earlier drive is not shown', () => {
    expect(
      second({ speedMps: 30, fixedAtMs: nowMs - 600_000 }).speedMps,
    ).toBeNull();
  });

  test('a coarse fix is weak, and its 0 is no speed', () => {
    expect(
      second({ speedMps: 0, accuracyM: 800, position: eastBy(0) }),
    ).toMatchObject({ status: 'weak', speedMps: null });
    expect(second({ speedMps: 9, accuracyM: 40 })).toMatchObject({
      status: 'weak',
      speedMps: expect.closeTo(9),
    });
  });

  test.each([-3_600_000, 3_600_000])(
    'carries on when the clock jumps by %d ms',
    jumpMs => {
      shownFor([20, 20.1, 20], FLAT);
      nowMs += jumpMs;
      expect(shownFor([20.1, 20], FLAT)).toEqual(
        Array(2).fill(expect.closeTo(20, 0)),
      );
    },
  );
});

describe('with no speed in the fixes', () => {
  const along = (metres, speedMps, fromLng) =>
    metres.map(each => second({ speedMps, position: eastBy(each, fromLng) }));

  test.each([
    ['unknown', null, 13],
    ['0', 0, 13],
    ['unknown, across the date line', null, 179.9995],
  ])('%s, speed and heading come from positions', (_, speedMps, fromLng) => {
    expect(along([0, 25, 50, 75], speedMps, fromLng).at(-1)).toMatchObject({
      status: 'good',
      speedMps: expect.closeTo(25, 0),
      headingDeg: expect.closeTo(90),
    });
  });

  test('a speed that turns to 0 while positions advance never shows as 0', () => {
    along([0, 10, 20], 10);
    const speeds = along([30, 40, 50, 60], 0).map(({ speedMps }) => speedMps);
    expect(speeds).toEqual(Array(4).fill(expect.closeTo(10, 0)));
  });

  test('a position that wanders within its accuracy is a standstill', () => {
    const speeds = along([0, 2, -1, 1.5, 3, 0], null).map(
      ({ speedMps }) => speedMps,
    );
    expect(speeds).toEqual([null, null, 0, 0, 0, 0]);
  });

  test('one jump of a parked car’s position is no speed', () => {
    const speeds = along([0, 0, 30, 31, 31], 0).map(({ speedMps }) => speedMps);
    expect(speeds).toEqual([null, 0, 0, 0, 0]);
  });

  test.each([
    [20, 5, 2],
    [4, 10, 3],
  ])(
    'opened at %d m/s with %d m fixes, a false 0 never shows',
    (mps, accuracyM, blanks) => {
      const speeds = range(6).map(
        atS =>
          second({ speedMps: 0, position: eastBy(mps * atS), accuracyM }, FLAT)
            .speedMps,
      );
      expect(speeds).toEqual(
        range(6).map(atS => (atS < blanks ? null : expect.closeTo(mps, 1))),
      );
    },
  );

  test('nor does a false 0 at the end of a tunnel', () => {
    along([0, 20, 40], 20);
    range(8).forEach(() => second(null));
    expect(along([220], 0)[0].speedMps).toBeNull();
  });

  test('a parked phone reads 0 from its second fix on', () => {
    const speeds = along([0, 1, -1.5, 1, 0], 0).map(({ speedMps }) => speedMps);
    expect(speeds).toEqual([null, 0, 0, 0, 0]);
  });
});

describe('on GPS alone', () => {
  test('drops an impossible fix', () => {
    expect(shownFor([20, 20, 75, 20, 0, 20])).toEqual(
      Array(6).fill(expect.closeTo(20)),
    );
  });

  test('believes a jump that the next fix bears out', () => {
    expect(shownFor([0, 0, 30, 30]).at(-1)).toBeCloseTo(30);
  });

  test('follows a 1 g launch, and settles after it', () => {
    const fixes = [0, 0, 0, 0, 9.8, 19.6, 29.4, 30, 30.1, 30, 30.1];
    const misses = shownFor(fixes).map((mps, index) =>
      Math.abs(mps - fixes[index]),
    );
    expect(Math.max(...misses)).toBeLessThan(3);
    expect(misses.at(-1)).toBeLessThan(0.3);
  });

  test('takes g-forces from the change of speed and heading, until the signal goes', () => {
    second({ speedMps: 22, headingDeg: 355 });
    expect(second({ speedMps: 20, headingDeg: 5 })).toMatchObject({
      forwardG: expect.closeTo(-0.204),
      lateralG: expect.closeTo(0.356),
    });
    expect(estimator.read(nowMs + 4000)).toMatchObject({
      forwardG: 0,
      lateralG: 0,
    });
  });

  test('shows 0 with the first fix that says so', () => {
    expect(shownFor([15, 15.1, 15, 15.1, 10, 5, 0, 0]).slice(-2)).toEqual([
      0, 0,
    ]);
  });
});

test('whatever the sensors say, a reading holds real numbers and good fixes win it back', () => {
  const force = fc.integer({ min: -80, max: 80 });
  const anySecond = fc.tuple(
    fc.option(
      fc.record({
        speedMps: fc.option(fc.nat(300)),
        position: fc.nat(500).map(eastBy),
      }),
    ),
    fc.option(fc.record({ x: force, y: force, z: force })),
  );
  fc.assert(
    fc.property(fc.array(anySecond, { minLength: 20 }), seconds => {
      estimator = createSpeedEstimator();
      for (const [fix, felt] of seconds) {
        const { speedMps, forwardG, lateralG } = second(fix, felt);
        expect(Number.isFinite(speedMps + forwardG + lateralG)).toBe(true);
        expect(speedMps ?? 0).toBeGreaterThanOrEqual(0);
      }
      const cruise = Array.from(
        { length: 15 },
        (_, index) => 20 + (index % 2) / 10,
      );
      expect(shownFor(cruise, FLAT).at(-1)).toBeCloseTo(20, 0);
    }),
    { seed: 5, numRuns: 25 },
  );
});

describe('at rest', () => {
  test('stays at 0 through GPS noise', () => {
    const { between } = seededRandom(2);
    const noise = Array.from({ length: 60 }, () => between(0, 0.5));
    expect(new Set(shownFor(noise))).toEqual(new Set([0]));
  });

  test('a still phone overrules a phantom crawl', () => {
    expect(new Set(shownFor([0, 0, 0, 0, 1.2, 0.9, 0], FLAT))).toEqual(
      new Set([0]),
    );
  });

  test.each([
    ['slightly', { x: 0, y: 1.7, z: 9.66 }],
    ['upright', { x: 0, y: 9.81, z: 0 }],
  ])('a phone tipped %s reads 0 g again within 5 s', (_, felt) => {
    shownFor([0, 0, 0], FLAT);
    expect(shownFor([0, 0, 0, 0, 0], felt)).toEqual([0, 0, 0, 0, 0]);
    expect(estimator.read(nowMs)).toMatchObject({ forwardG: 0, lateralG: 0 });
  });
});
