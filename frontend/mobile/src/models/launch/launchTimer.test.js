import fc from 'fast-check';
import { scriptedDrive } from '@/models/hud/speed/scriptedDrive';
import { seededRandom } from '@/utils/random';
import { launchDrive, timeLaunch } from '@test/drives/launchDrive';
import {
  anyMounting,
  simulateDrive,
  turned,
} from '@test/drives/simulatedPhone';

const SIDEWAYS = { x: 1, y: 0, z: 0 };
const STANDING = { seconds: 5, toKmh: 0 };
const LAUNCH = [
  STANDING,
  { seconds: 7, toKmh: 120 },
  { seconds: 6, toKmh: 100 },
];

const record = (legs, phone) =>
  simulateDrive(scriptedDrive(legs), seededRandom(1), phone);
const endOf = drive => timeLaunch(drive, 100).at(-1);
const phasesOf = drive =>
  timeLaunch(drive, 100)
    .map(({ phase }) => phase)
    .filter((phase, index, all) => phase !== all[index - 1]);

/** The drive with those of its 'fixes' or 'samples' that fall in a span changed, or dropped for []. */
const altered = (drive, part, [fromS, toS], change) => ({
  ...drive,
  [part]: drive[part].flatMap(event =>
    event.atMs >= fromS * 1000 && event.atMs < toS * 1000
      ? change(event)
      : event,
  ),
});

test('times launches of 3 to 8 s to within 0.2 s, in any mounting', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(96.56, 100), (seed, targetKmh) => {
      const random = seededRandom(seed);
      const launch = launchDrive(random, random.between(3, 8), targetKmh);
      const { fixes, samples } = simulateDrive(launch, random, {
        lagMs: random.between(0, 600),
      });
      const drive = { fixes, samples: samples.map(anyMounting(random)) };
      const { result } = timeLaunch(drive, targetKmh).at(-1);
      expect(Math.abs(result.seconds - launch.seconds)).toBeLessThan(0.2);
      expect(result.peakG).toBeCloseTo(launch.peakG, 1);
    }),
    { seed: 4, numRuns: 12 },
  );
});

test('goes from standstill to a trace that ends at the target', () => {
  const drive = record(LAUNCH);
  expect(phasesOf(drive)).toEqual([
    'waiting',
    'ready',
    'running',
    'reached',
    'done',
  ]);
  const { seconds, samples } = endOf(drive).result;
  expect(samples[0].atS).toBe(0);
  expect(samples[0].speedKmh).toBeLessThan(2);
  expect(samples.at(-1)).toEqual({ atS: seconds, speedKmh: 100 });
});

test('a fix that sees the start at once does not spoil the run', () => {
  const hardLaunch = {
    durationS: 14,
    carAt: atS => ({
      speedMps: 8 * Math.min(4, Math.max(0, atS - 5)),
      forwardMps2: atS > 5 && atS <= 9 ? 8 : 0,
      lateralMps2: 0,
    }),
  };
  const drive = simulateDrive(hardLaunch, seededRandom(1), {
    everyMs: 100,
    lagMs: 0,
  });
  expect(endOf(drive).result.seconds).toBeCloseTo(100 / 3.6 / 8, 1);
});

test('a pothole is not the peak g', () => {
  const drive = record(LAUNCH);
  const jolted = altered(drive, 'samples', [8, 8.02], sample => ({
    ...sample,
    y: sample.y + 10,
  }));
  expect(endOf(jolted).result.peakG).toBeLessThan(
    endOf(drive).result.peakG + 0.1,
  );
});

describe('before the start', () => {
  const parked = record([{ seconds: 20, toKmh: 0 }]);

  test('a resting phone tilted by 20° does not start the timer', () => {
    const drive = altered(parked, 'samples', [0, 20], sample =>
      turned(sample, SIDEWAYS, 20),
    );
    expect(phasesOf(drive)).toEqual(['waiting', 'ready']);
  });

  test('nor does a slammed door', () => {
    const drive = altered(parked, 'samples', [6, 6.1], sample => ({
      ...sample,
      x: 4,
    }));
    expect(phasesOf(drive)).toEqual(['waiting', 'ready']);
  });

  test.each([15, 90])(
    'a phone that tips by %d° in a parked car gives no run',
    degrees => {
      const drive = altered(parked, 'samples', [6, 20], sample =>
        turned(sample, SIDEWAYS, degrees),
      );
      expect(endOf(drive)).toEqual({ phase: 'ready' });
    },
  );

  test('a rolling start is not timed', () => {
    const rolling = record([
      { seconds: 1, toKmh: 20 },
      { seconds: 6, toKmh: 20 },
      ...LAUNCH.slice(1),
    ]);
    expect(phasesOf(rolling)).toEqual(['waiting']);
    expect(endOf(rolling).reason).toBe('moving');
  });

  test.each([1, 2, 4, 8])(
    'a start after creeping at 0.05 g for %d s is invalid',
    seconds => {
      const creep = { seconds, toKmh: 1.77 * seconds };
      expect(endOf(record([STANDING, creep, ...LAUNCH.slice(1)]))).toEqual({
        phase: 'invalid',
        reason: 'rolling',
      });
    },
  );

  test('a car may roll up to the line and stop again', () => {
    const rollUp = [
      STANDING,
      { seconds: 5, toKmh: 8 },
      { seconds: 3, toKmh: 0 },
    ];
    expect(endOf(record([...rollUp, ...LAUNCH])).phase).toBe('done');
  });

  test('armed on the move, it times the launch after the next stop', () => {
    const drive = record([
      { seconds: 1, toKmh: 30 },
      { seconds: 9, toKmh: 0 },
      ...LAUNCH,
    ]);
    expect(endOf(drive).result.seconds).toBeCloseTo(
      endOf(record(LAUNCH)).result.seconds,
      0.7,
    );
  });

  test('it waits for an accurate fix', () => {
    const drive = altered(parked, 'fixes', [0, 20], fix => ({
      ...fix,
      accuracyM: 14,
    }));
    expect(endOf(drive)).toEqual({ phase: 'waiting', reason: 'accuracy' });
  });
});

describe('a run', () => {
  const drive = record(LAUNCH);
  const withDip = kmh =>
    record([
      STANDING,
      { seconds: 3, toKmh: 50 },
      { seconds: 2, toKmh: 50 - kmh },
      ...LAUNCH.slice(1),
    ]);

  test.each([
    [
      'accuracy',
      altered(drive, 'fixes', [8, 9], fix => ({ ...fix, accuracyM: 10.5 })),
    ],
    ['slowed', withDip(6)],
    ['noGps', altered(drive, 'fixes', [7, 20], () => [])],
    ['noMotion', altered(drive, 'samples', [7, 20], () => [])],
    [
      'mismatch',
      altered(drive, 'samples', [7, 20], sample =>
        turned(sample, SIDEWAYS, -30),
      ),
    ],
  ])('is invalid for the reason "%s"', (reason, spoilt) => {
    expect(endOf(spoilt)).toEqual({ phase: 'invalid', reason });
  });

  test.each([
    [
      'an accuracy of just 10 m',
      altered(drive, 'fixes', [0, 20], fix => ({ ...fix, accuracyM: 10 })),
    ],
    ['a dip no deeper than noise', withDip(1)],
    ['a missed fix', altered(drive, 'fixes', [8, 9], () => [])],
    [
      'hard braking just after the target',
      record([STANDING, { seconds: 6, toKmh: 105 }, { seconds: 6, toKmh: 0 }]),
    ],
  ])('stands with %s', (_, imperfect) => {
    expect(endOf(imperfect).phase).toBe('done');
  });

  test.each([0, 600, 1000])(
    'keeps its time when accuracy worsens 1.5 s after the target, with GPS %d ms late',
    lagMs => {
      const clean = record(LAUNCH, { lagMs });
      const { seconds } = endOf(clean).result;
      const worsensAtS = STANDING.seconds + 0.3 + seconds + 1.5;
      const spoilt = altered(clean, 'fixes', [worsensAtS, 20], fix => ({
        ...fix,
        speedMps: 3,
        accuracyM: 40,
      }));
      expect(endOf(spoilt).result.seconds).toBeCloseTo(seconds, 0.5);
    },
  );

  test('is cancelled after 30 s', () => {
    const states = timeLaunch(
      record([STANDING, { seconds: 5, toKmh: 60 }, { seconds: 30, toKmh: 80 }]),
      100,
    );
    expect(states.at(-1)).toEqual({ phase: 'cancelled', reason: 'tooLong' });
    expect(states.at(-2).elapsedS).toBeCloseTo(30, 0);
  });
});
