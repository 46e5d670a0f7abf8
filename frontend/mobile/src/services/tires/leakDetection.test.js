import fc from 'fast-check';
import { perWheel, WHEELS } from '@/models/status/reading';
import { badgeOf } from '@/models/tires/tireWords';
import { ownerDatabase } from '@/repositories/core/database';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { tirePressureRepository } from '@/repositories/tires/tirePressureRepository';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';
import { aReading, VIN } from '@test/fixtures';
import { notifications } from '@test/natives/@notifee/react-native';
import {
  all,
  everRaised,
  LEAKING_WEEK,
  nowMs,
  open,
  read,
  startOver,
  steps,
} from '@test/tireSteps';
import { inSensorSteps, liveThroughWeek, WEEK_START_MS } from '@test/tireWeeks';

beforeEach(startOver);

describe('a slow leak', () => {
  test('2.5 psi in six days is found however it is sampled', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...WHEELS),
        fc.uniqueArray(fc.integer({ min: 1, max: 143 }), {
          maxLength: 40,
          size: 'max',
        }),
        fc.integer({ min: 4100, max: 4600 }),
        fc.boolean(),
        async (wheel, hours, centiPsi, dated) => {
          await startOver();
          for (const hour of [0, ...hours.sort((a, b) => a - b), 144]) {
            const atMs = WEEK_START_MS + hour * HOUR_MS;
            const lostPsi = each => (each === wheel ? (2.5 * hour) / 144 : 0);
            await saveReading(
              aReading(atMs, {
                tirePsi: perWheel(each =>
                  inSensorSteps(centiPsi / 100 - lostPsi(each)),
                ),
                tireSeenAtMs: all(dated ? atMs - 2 * MINUTE_MS : null),
              }),
            );
          }
          expect(await everRaised()).toEqual([`${wheel} slowLeak`]);
          expect(await open()).toHaveLength(1);
        },
      ),
      { seed: 4, numRuns: 60 },
    ));

  test.each([
    ['two snapshots six days apart', [42, 39.5], 6 * DAY_MS],
    [
      'exactly 2 psi in 7 days while the others move 0.5',
      [42.3, { fl: 40.3, fr: 41.5, rl: 42.5 }],
      7 * DAY_MS,
    ],
    ['two snapshots just over a week apart', [42, 38.3], 7.1 * DAY_MS],
    [
      'two snapshots ten days apart, in cooling weather',
      [all(44), { ...all(42.5), fl: 39 }],
      10 * DAY_MS,
    ],
    ['an uneven fall', [42, 41.6, 41.2, 39.5], DAY_MS],
    ['a sudden loss', [42, 42, 39], HOUR_MS],
    ['a loss after the very first reading', [45, 42, 42, 42], DAY_MS],
    ['a sudden loss that a second reading confirms', [42, 42, 39, 39], HOUR_MS],
    [
      'a nail in a cold week',
      steps(7, share => ({ ...all(43 - 1.5 * share), fl: 43 - 4 * share })),
      DAY_MS,
    ],
    [
      'a nail late in a warming week',
      [42, 42, 42, 42, 42, { ...all(43), fl: 41.8 }, { ...all(44), fl: 41.6 }],
      DAY_MS,
    ],
    [
      'a car with one dead sensor',
      LEAKING_WEEK.map(fl => ({ fl, rr: null })),
      DAY_MS,
    ],
  ])('is raised by %s', async (_, pressures, everyMs) => {
    await read(pressures, { everyMs });
    expect(await everRaised()).toEqual(['fl slowLeak']);
  });

  test.each([
    ['a cold week', steps(7, share => all(42 - 3 * share))],
    [
      'sun on one side',
      [42, 42, { fl: 43.5, rl: 43.5 }, 42, { fr: 43.5, rr: 43.5 }],
    ],
    [
      'one low reading in changing weather',
      [42, 42, { ...all(41), fl: 38.5 }, all(41)],
    ],
    ['one high reading', [42, 42, 45, 42, 42]],
    ['1.9 psi in a week', steps(8, share => 42 - 1.9 * share)],
    ['2.5 psi in a fortnight', steps(15, share => 42 - 2.5 * share)],
    [
      'two small losses with a top-up between',
      [42, 41.2, 40.4, 42, 41.2, 40.4],
    ],
    [
      'topping up the other two',
      [all(39), all(39), ...Array(3).fill({ ...all(39), rl: 45, rr: 45 })],
    ],
    [
      'letting two down to the others',
      [{ rl: 46, rr: 46 }, { rl: 46, rr: 46 }, 42, 42],
    ],
    [
      'rotating a soft tire',
      [39.9, 39.9, 39.9, ...Array(9).fill({ rl: 39.9 })],
    ],
    [
      'rotating a hard tire, read warm',
      [45, 45, 45, ...Array(5).fill({ ...all(44), rr: 47.3 })],
    ],
    [
      'rotating two soft tires',
      [
        ...Array(3).fill({ fl: 38.5, fr: 38.5 }),
        ...Array(5).fill({ rl: 38.5, rr: 38.5 }),
      ],
    ],
    ['topping up the other three', [all(39.5), all(39.5), 39.5, 39.5, 39.5]],
    [
      'sensors with nothing to say',
      [42, { fl: null }, all(0), all(0), all(null), 42],
    ],
  ])('is not raised by %s', async (_, pressures) => {
    await read(pressures);
    expect(await everRaised()).toEqual([]);
    expect(notifications.shown).toEqual([]);
  });

  test('is not raised by 3 psi between snapshots a month apart', async () => {
    await read([42, 39], { everyMs: 30 * DAY_MS });
    expect(await everRaised()).toEqual([]);
  });

  test('is found in a tire that was rotated and then leaks', async () => {
    await read([42, 42].map(fl => ({ ...all(44.5), fl })));
    await read(LEAKING_WEEK.map(rl => ({ ...all(44.5), rl })));
    expect(await everRaised()).toEqual(['rl slowLeak']);
  });

  test.each([
    ['fl', 'fr', 7],
    ['fl', 'rl', 19],
    ['fr', 'rl', 2],
  ])(
    'in both %s and %s, read %i times, is raised for both and ends with their top-up',
    async (one, other, count) => {
      await read(
        steps(count, share => ({
          ...all(45),
          [one]: 45 - 6 * share,
          [other]: 45 - 6 * share,
        })),
        { everyMs: (6 * DAY_MS) / (count - 1) },
      );
      expect(await open()).toMatchObject(
        [one, other].map(wheel => ({ wheel, kind: 'slowLeak', lostPsi: 6 })),
      );

      await read([all(45)]);
      expect(await open()).toEqual([]);
    },
  );

  test('is judged from a few dozen rows of a week of 2,000 snapshots', async () => {
    const week = steps(2000, share =>
      aReading(nowMs - Math.round((1 - share) * 6.9 * DAY_MS), {
        tirePsi: { ...all(42), fl: inSensorSteps(42 - 2.5 * share) },
      }),
    );
    await ownerDatabase.commit(() => snapshotRepository.saveAll(week));
    await read([39.5], { everyMs: MINUTE_MS });

    expect(await everRaised()).toEqual(['fl slowLeak']);
    const rows = await tirePressureRepository.outline(ownerDatabase, VIN, 0);
    expect(rows.length).toBeLessThan(36);
  });

  test.each([
    { leakPsi: 0, leastFound: 0 },
    { leakPsi: 3, leastFound: 57 },
  ])(
    'of $leakPsi psi in 60 simulated weeks: $leastFound or more found, and no false alarm beyond the plain rule’s',
    async ({ leakPsi, leastFound }) => {
      let found = 0;
      const seeds = fc.sample(fc.noBias(fc.nat(99_999)), {
        seed: 7,
        numRuns: 60,
      });
      for (const seed of seeds) {
        const week = await liveThroughWeek(seed, leakPsi);
        const leaking = leakPsi > 0 ? week.leakingWheel : null;
        found += Number(week.alertedWheels.includes(leaking));
        expect([leaking, ...week.plainWheels]).toEqual(
          expect.arrayContaining(week.alertedWheels),
        );
      }
      expect(found).toBeGreaterThanOrEqual(leastFound);
    },
  );
});

describe('a puncture', () => {
  const badges = async () => (await open()).map(badgeOf);

  test.each([
    ['at once', [34], HOUR_MS],
    ['while driving warms the others', [{ ...all(44), fl: 35 }], HOUR_MS],
    [
      'over a watched drive',
      steps(12, share => 41.3 - 7.3 * share),
      5 * MINUTE_MS,
    ],
  ])('is 8 psi lost in an hour, %s', async (_, pressures, everyMs) => {
    await read([42.4, 42, 42]);
    await read(pressures, { everyMs });
    expect(notifications.shown[0]).toMatchObject({
      title: expect.stringMatching(/^Juniper: Puncture.*, front left$/),
      body: expect.stringMatching(/in (1 h|\d+ min) .*Stop somewhere safe/),
    });

    await read([33, 32]);
    expect(await badges()).toEqual(['low', 'puncture']);
  });

  test('takes over the alert of a slow leak', async () => {
    await read(LEAKING_WEEK);
    expect(await badges()).toEqual(['slow leak']);
    await read([31], { everyMs: HOUR_MS });
    expect(await badges()).toEqual(['low', 'puncture']);
  });

  test('is not a loss that built up while the parked car’s sensors were silent', async () => {
    await read([42], { everyMs: 5 * DAY_MS, tireSeenAtMs: all(nowMs) });
    await read([39], { everyMs: HOUR_MS, tireSeenAtMs: all(nowMs + HOUR_MS) });
    expect(await badges()).toEqual(['slow leak']);
  });
});
