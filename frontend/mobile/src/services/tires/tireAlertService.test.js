import fc from 'fast-check';
import { perWheel, WHEELS } from '@/models/status/reading';
import { ownerDatabase } from '@/repositories/core/database';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { tireAlertRepository } from '@/repositories/tires/tireAlertRepository';
import { tirePressureRepository } from '@/repositories/tires/tirePressureRepository';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';
import { aReading, givenOwner, ownerScope, VIN } from '@test/fixtures';
import {
  AuthorizationStatus,
  notifications,
} from '@test/natives/@notifee/react-native';
import { sqliteDisk } from '@test/sqliteModule';
import { inSensorSteps, liveThroughWeek, WEEK_START_MS } from '@test/tireWeeks';
import { dismissTireAlerts, loadOpenTireAlerts } from './tireAlertService';

const LEAKING_WEEK = [42, 41.6, 41.2, 40.7, 40.3, 39.9, 39.5];

let nowMs;

async function startOver() {
  nowMs = WEEK_START_MS;
  await ownerDatabase.erase();
  await givenOwner();
}
beforeEach(startOver);

/** Saves a reading for each entry: the front left's pressure, or those of the wheels not at 42. */
async function read(pressures, { everyMs = DAY_MS, ...changes } = {}) {
  for (const psi of pressures) {
    nowMs += everyMs;
    const tirePsi = {
      ...all(42),
      ...(typeof psi === 'number' ? { fl: psi } : psi),
    };
    await saveReading(aReading(nowMs, { tirePsi, ...changes }));
  }
  await new Promise(setImmediate);
}

const all = psi => perWheel(() => psi);
const steps = (count, valueAt) =>
  Array.from({ length: count }, (_, index) => valueAt(index / (count - 1)));
const names = alerts => alerts.map(({ wheel, kind }) => `${wheel} ${kind}`);
const open = () => loadOpenTireAlerts(ownerScope);
const everRaised = async () =>
  names(await tireAlertRepository.forVehicle(ownerDatabase, VIN));
const dismissAll = async () => dismissTireAlerts(ownerScope, await open());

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

  test('one low value stands while the parked car repeats it, and is withdrawn when the sensor takes it back', async () => {
    await read(Array(7).fill(42));
    const parked = { everyMs: 7 * HOUR_MS, tireSeenAtMs: all(nowMs + HOUR_MS) };
    await read(Array(7).fill(39), parked);
    expect(names(await open())).toEqual(['fl slowLeak']);
    expect(notifications.shown).toHaveLength(1);

    await read([42], { everyMs: HOUR_MS, tireSeenAtMs: all(nowMs + HOUR_MS) });
    expect(await everRaised()).toEqual([]);
  });

  test('one alert and one notification follow it as it grows', async () => {
    await read(LEAKING_WEEK);
    expect(await open()).toMatchObject([
      { lostPsi: 2.5, lostOverMs: 6 * DAY_MS, detectedAtMs: nowMs - DAY_MS },
    ]);
    expect(notifications.shown).toMatchObject([
      {
        title: 'Juniper: Slow leak, front left',
        body: expect.stringContaining('Down 2.1 psi in 5 days'),
      },
    ]);
  });

  test('dismissed stays dismissed through sun, a warm drive and an odd reading', async () => {
    await read(LEAKING_WEEK);
    await dismissAll();
    await read(
      [{ fl: 41, rl: 43.5 }, { ...all(45), fl: 42.4 }, 39.3, 42.5, 39.2, 39],
      { everyMs: 6 * HOUR_MS },
    );
    expect(await open()).toMatchObject([{ wheel: 'fl', dismissed: true }]);
    expect(notifications.shown).toHaveLength(1);
  });

  test('stays open when another tire loses even more', async () => {
    await read(LEAKING_WEEK);
    await read([{ fl: 39.5, rl: 36 }], { everyMs: HOUR_MS });
    expect(names(await open())).toEqual([
      'fl slowLeak',
      'rl low',
      'rl slowLeak',
    ]);
  });

  test('a top-up ends the episode, and the same leak starts another', async () => {
    await read(LEAKING_WEEK);
    await dismissAll();
    await read([42]);
    expect(await open()).toEqual([]);

    await read(LEAKING_WEEK.slice(1, 5));
    expect(await open()).toEqual([]);
    await read(LEAKING_WEEK.slice(5));
    expect(await open()).toMatchObject([{ wheel: 'fl', dismissed: false }]);
    expect(notifications.shown).toHaveLength(2);
  });

  test.each([
    ['a repair made while the app was closed for a month', [42], 30 * DAY_MS],
    ['a week without further loss', Array(8).fill(39.5), DAY_MS],
  ])('ends with %s', async (_, pressures, everyMs) => {
    await read(LEAKING_WEEK);
    await read(pressures, { everyMs });
    expect(await open()).toEqual([]);
    expect(await everRaised()).toEqual(['fl slowLeak']);
  });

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

describe('low pressure', () => {
  test('is raised at once below 38 psi', async () => {
    await read([all(38)]);
    expect(await open()).toEqual([]);
    await read([{ ...all(38), rr: 37.9 }]);
    expect(names(await open())).toEqual(['rr low']);
  });

  test('a tire hovering at the line is one episode', async () => {
    await read([37.7, 38.1, 37.7, 38.4, 37.7, { fl: null }]);
    expect(await everRaised()).toEqual(['fl low']);
    expect(await open()).toHaveLength(1);
    expect(notifications.shown).toHaveLength(1);
  });

  test('four tires that are low each morning and warm each day notify once', async () => {
    await read([all(37.5)]);
    await dismissAll();
    await read([all(40.5), all(37.5), all(41)], { everyMs: 12 * HOUR_MS });
    expect(await open()).toEqual([]);

    await read([all(37.3)]);
    expect(await open()).toMatchObject(WHEELS.map(() => ({ dismissed: true })));
    expect(notifications.shown).toMatchObject([
      { title: 'Juniper: Low pressure, all four tires' },
    ]);
  });

  test.each([HOUR_MS, MINUTE_MS])(
    'a puncture %i ms after a refill is a new episode',
    async everyMs => {
      await read([33.4]);
      await dismissAll();
      await read([42, 33.4], { everyMs });
      expect(await open()).toMatchObject([{ kind: 'low', dismissed: false }]);
      expect(notifications.shown).toHaveLength(2);
    },
  );
});

describe('the notification', () => {
  test('permission is asked at the first alert, but not of a driver', async () => {
    await read([42]);
    await read([36], { gear: 'D' });
    expect(notifications.status).toBe(AuthorizationStatus.NOT_DETERMINED);

    await read([{ rr: 36 }]);
    expect(notifications.shown).toMatchObject([
      { title: 'Juniper: Slow leak and low pressure, rear right' },
    ]);
  });

  test.each([
    ['refused', { answer: AuthorizationStatus.DENIED }],
    ['failing', { failure: new Error('No notification service') }],
  ])('when %s, the alert is still stored', async (_, system) => {
    Object.assign(notifications, system);
    await read([36]);
    expect(names(await open())).toEqual(['fl low']);
    expect(notifications.shown).toEqual([]);
  });

  test('waits until the alert is stored', async () => {
    sqliteDisk.beforeStatement = sql => {
      if (sql.includes('INTO tire_alert')) {
        throw new Error('database or disk is full');
      }
    };
    await expect(read([36])).rejects.toThrow('storage is full');
    sqliteDisk.beforeStatement = null;

    await read([36]);
    expect(notifications.shown).toHaveLength(1);
  });
});
