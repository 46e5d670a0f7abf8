import { MINUTE_MS } from '@/utils/time';
import { cycleChoice, resolveChoices, stepWarning } from './choices';
import { DRIFT_PX, driftAt } from './drift';
import { NO_DRIVE } from './drive';
import { duckInto } from './duck';
import { carFigure, driveFigures } from './figures';
import { nextFrame, restingFrame, TRAIL_LENGTH } from './frame';
import { BLANK_GAUGE, nextGauge } from './gauge';
import { SPEED_UNITS } from './speedUnits';

const unit = SPEED_UNITS.km;

function gaugesFor(
  speedsKmh,
  {
    everyMs = 250,
    warnAbove = null,
    forwardG = 0,
    unsureKmh = 0,
    topKmh = 0,
  } = {},
) {
  let gauge = BLANK_GAUGE;
  return speedsKmh.map((kmh, index) => {
    const sample = {
      atMs: index * everyMs,
      speedMps: kmh && kmh / 3.6,
      sureMps: kmh && (kmh - unsureKmh) / 3.6,
      headingDeg: null,
      forwardG,
      lateralG: 0,
    };
    gauge = nextGauge(gauge, sample, { unit, warnAbove }, topKmh / 3.6);
    return gauge;
  });
}
const shown = (...given) => gaugesFor(...given).map(({ speed }) => speed);

describe('the gauge', () => {
  test('does not flicker between two numbers', () => {
    expect(shown([99.4, 99.6, 99.4, 99.6, 99.8, 99.4])).toEqual([
      99, 99, 99, 99, 100, 100,
    ]);
  });

  test('changes five times a second at most, but loses and regains the speed at once', () => {
    expect(shown([10, 13, 16, null, 22, 25], { everyMs: 100 })).toEqual([
      10,
      10,
      16,
      null,
      22,
      22,
    ]);
  });

  test('warns only when the number shown is over the limit', () => {
    const gauges = gaugesFor([100.4, 101, null], { warnAbove: 100 });
    expect(gauges.map(({ tooFast }) => tooFast)).toEqual([false, true, false]);
  });

  test('starts a warning only on a sure speed, and ends it by the number shown', () => {
    const gauges = gaugesFor([104, 106, 102, 100], {
      warnAbove: 100,
      unsureKmh: 5,
    });
    expect(gauges.map(({ tooFast }) => tooFast)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  test('never puts the top speed below the speed on show', () => {
    const gauges = gaugesFor([110, 123, 115, null], { topKmh: 120 });
    expect(gauges.map(({ top }) => top)).toEqual([120, 123, 120, 120]);
  });

  test('takes no peak from a phone handled at a standstill', () => {
    const [parked, moving] = gaugesFor([0, 20], { forwardG: 0.5 });
    expect(parked.peakForce.forwardG).toBe(0);
    expect(moving.peakForce.forwardG).toBe(0.5);
  });
});

describe('frames', () => {
  function play(from, gauge, { count, everyMs, reducedMotion = false }) {
    let frame = { ...restingFrame(BLANK_GAUGE), ...from };
    for (let step = 0; step < count; step++) {
      frame = nextFrame(
        frame,
        { ...BLANK_GAUGE, ...gauge },
        everyMs,
        reducedMotion,
      );
    }
    return frame;
  }

  test('glide alike at 60 and 120 Hz', () => {
    const slow = play({}, { sweep: 1 }, { count: 10, everyMs: 16 });
    const quick = play({}, { sweep: 1 }, { count: 20, everyMs: 8 });
    expect(quick.sweep).toBeCloseTo(slow.sweep);
    expect(slow.sweep).toBeCloseTo(0.68);
  });

  test('turn through north the short way', () => {
    const frame = play(
      { headingDeg: 350 },
      { headingDeg: 10 },
      { count: 1, everyMs: 100 },
    );
    expect(frame.headingDeg).toBeCloseTo(354, 0);
  });

  test('keep a trail of bounded length, and none with reduced motion', () => {
    const minute = { count: 3600, everyMs: 16 };
    expect(play({}, {}, minute).trail).toHaveLength(TRAIL_LENGTH);
    expect(play({}, {}, { ...minute, reducedMotion: true }).trail).toEqual([]);
  });
});

describe('choices', () => {
  const resolve = stored => resolveChoices(stored, { distance: 'mi' });

  test('fall back where a stored value is not one of ours', () => {
    expect(
      resolve({
        themeId: 'neon',
        brightness: 0,
        distanceUnit: 7,
        warns: true,
        warnAboveKmh: 'x',
      }),
    ).toMatchObject({
      themeId: 'wing',
      brightness: 1,
      distanceUnit: 'mi',
      warnAbove: 70,
    });
  });

  test('cycle both ways', () => {
    expect(cycleChoice(resolve({}), 'themeId', -1)).toEqual({
      themeId: 'scope',
    });
    expect(cycleChoice(resolve({ themeId: 'scope' }), 'themeId')).toEqual({
      themeId: 'wing',
    });
  });

  test('keep the warning at the same speed in the other unit, and step it to round numbers', () => {
    const choices = resolve({ warns: true, warnAboveKmh: 100 });
    const stepped = direction =>
      resolve({ warns: true, ...stepWarning(choices, direction) }).warnAbove;
    expect([stepped(-1), choices.warnAbove, stepped(1)]).toEqual([60, 62, 65]);
  });
});

test('the drive is summed up in the chosen unit', () => {
  const nowMs = 65 * MINUTE_MS + 7000;
  const drive = {
    ...NO_DRIVE,
    startAtMs: 0,
    sampledAtMs: nowMs,
    distanceM: 100_000,
  };
  const values = driveFigures(drive, { unit: SPEED_UNITS.mi, nowMs }).map(
    ({ value }) => value,
  );
  expect(values).toEqual(['62.1', '1:05:07', '57']);
});

test('charge and range carry the age of the older, and an unknown one is left out', () => {
  const nowMs = 30 * MINUTE_MS;
  const reading = {
    takenAtMs: nowMs,
    socPct: 72,
    rangeKm: 341,
    carriedFromMs: { rangeKm: 0 },
  };
  const figure = changes =>
    carFigure({ ...reading, ...changes }, { unit, nowMs });
  expect(figure({})).toEqual({
    value: '72% · 341 km',
    label: 'battery, 30 min ago',
  });
  expect(figure({ rangeKm: null })).toEqual({
    value: '72%',
    label: 'battery, just now',
  });
  expect(figure({ rangeKm: null, socPct: null })).toBeNull();
});

test.each([
  ['no controls', null, { shift: 0, scale: 1 }],
  ['room to spare', { y: 0, height: 720 }, { shift: -20, scale: 1 }],
  ['too little room', { y: 110, height: 300 }, { shift: -150, scale: 0.5 }],
  ['no room at all', { y: 110, height: 0 }, { shift: 0, scale: 1 }],
])('the instrument ducks no more than it must with %s', (_, clearing, move) => {
  expect(duckInto(clearing, { y: 60, height: 700 }, 600)).toEqual(move);
});

test('the picture drifts over its whole range, a pixel at a time', () => {
  const xs = Array.from(
    { length: 3600 },
    (_, second) => driftAt(second * 1000).x,
  );
  expect(new Set(xs).size).toBe(2 * DRIFT_PX + 1);
  expect(
    Math.max(...xs.slice(1).map((x, index) => Math.abs(x - xs[index]))),
  ).toBe(1);
});
