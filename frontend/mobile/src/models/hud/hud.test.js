import { captionFor } from './caption';
import {
  chooseFigure,
  cycleChoice,
  resolveChoices,
  stepWarning,
  withChanges,
} from './choices';
import { isDark } from './daylight';
import { DRIFT_PX, driftAt } from './drift';
import { duckInto } from './duck';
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

  test('counts hovering around the warning speed as passing it once', () => {
    const gauges = gaugesFor([99, 102, 99, null, 102, 96, 102], {
      warnAbove: 100,
    });
    expect(gauges.map(gauge => Number(gauge.hasPassedWarning))).toEqual([
      0, 1, 1, 1, 1, 0, 1,
    ]);
  });

  test('says that an estimate is one, and lets it set no top speed and start no warning', () => {
    const choices = { unit, warns: true, warnAbove: 100 };
    const sample = {
      atMs: 1000,
      status: 'lost',
      isEstimate: true,
      speedMps: 30,
      sureMps: 0,
    };
    const gauge = nextGauge(BLANK_GAUGE, sample, choices, 25);
    expect(gauge).toMatchObject({ speed: 108, top: 90, tooFast: false });
    expect(captionFor(gauge, choices).text).toBe('No GPS · estimated');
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
        leftFigure: 'altitude',
        distanceUnit: 7,
        warns: true,
        warnAboveKmh: 'x',
      }),
    ).toMatchObject({
      themeId: 'wing',
      palette: 'auto',
      figureIds: ['auto', 'auto'],
      distanceUnit: 'mi',
      warnAbove: 70,
    });
  });

  test.each([
    [{ brightness: 0.4 }, 'night'],
    [{ brightness: 1 }, 'auto'],
    [{ brightness: 0.65, palette: 'auto' }, 'auto'],
  ])('take the stored %j as the palette "%s"', (stored, palette) => {
    expect(resolve(stored).palette).toBe(palette);
  });

  test.each([
    ['just switched on', withChanges({}, { warns: true }, { distance: 'mi' })],
    ['stored with no speed', { warns: true }],
  ])('keep a 70 mph warning, %s, at 113 km/h', (_, stored) => {
    const inKm = withChanges(
      stored,
      { distanceUnit: 'km' },
      { distance: 'mi' },
    );
    expect([stored, inKm].map(hud => resolve(hud).warnAbove)).toEqual([
      70, 113,
    ]);
  });

  test('never show one figure twice', () => {
    const choices = resolve({ leftFigure: 'range', rightFigure: 'time' });
    expect(resolve(chooseFigure(choices, 1, 'range')).figureIds).toEqual([
      'time',
      'range',
    ]);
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

test.each([
  ['Berlin at 21:30 in June', '2026-06-21T19:30Z', 52.5, 13.4, false],
  ['Berlin at 16:30 in December', '2026-12-21T15:30Z', 52.5, 13.4, true],
  ['Tromsø under the midnight sun', '2026-06-21T22:45Z', 69.6, 19, false],
  ['Sydney at noon', '2026-06-21T02:00Z', -33.9, 151.2, false],
])('the sun decides whether it is dark in %s', (_, at, lat, lng, dark) => {
  expect(isDark(Date.parse(at), { lat, lng })).toBe(dark);
});

test('with no position, the clock decides whether it is dark', () => {
  const darkAt = hour => isDark(new Date(2026, 5, 1, hour).getTime(), null);
  expect([3, 12, 22].map(darkAt)).toEqual([true, false, true]);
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
