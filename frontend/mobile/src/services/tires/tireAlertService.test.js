import { clock } from '@/device/clock';
import { perWheel, WHEELS } from '@/models/status/reading';
import { seededRandom } from '@/utils/random';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';
import {
  AuthorizationStatus,
  notifications,
} from '@test/natives/@notifee/react-native';
import { sqliteDisk } from '@test/sqliteModule';
import {
  all,
  dismissAll,
  everRaised,
  LEAKING_WEEK,
  names,
  nowMs,
  open,
  read,
  startOver,
} from '@test/tireSteps';
import { inSensorSteps } from '@test/tireWeeks';

beforeEach(startOver);

describe('a leak’s episode', () => {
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

  test.each([
    [
      'to less than it held when warm',
      [all(45), { ...all(45), fl: 42.6 }, 39.2],
    ],
    ['with no cold reading before it', [all(45), { ...all(45), fl: 42.6 }]],
    ['of a tire that started above the others', [45, 42.6, 40.5, 39]],
  ])('ends with a top-up %s', async (_, pressures) => {
    await read(pressures, { everyMs: 2 * DAY_MS });
    expect(names(await open())).toEqual(['fl slowLeak']);
    for (const everyMs of [HOUR_MS, HOUR_MS, DAY_MS]) {
      await read([42], { everyMs });
      expect(await open()).toEqual([]);
    }
    expect(await everRaised()).toEqual(['fl slowLeak']);
  });

  test('a line fitted across a refill does not end the next one', async () => {
    const week = [45, 43.5, 42, 40.5, 39, 45, 44.3, 43.6, 42.9, 43.2];
    await read(week.map(fl => ({ ...all(45), fl })));
    expect(await everRaised()).toEqual(['fl slowLeak', 'fl slowLeak']);
    expect(names(await open())).toEqual(['fl slowLeak']);
  });

  test('the alert of a refilled tire that leaks again stays open', async () => {
    for (let seed = 0; seed < 15; seed++) {
      await startOver();
      const random = seededRandom(seed);
      for (const readings of [9 + (seed % 5), 12]) {
        let lostPsi = 0;
        for (let index = 0; index < readings; index++) {
          const everyMs = Math.round(random.between(4, 12) * HOUR_MS);
          lostPsi += index && (1.5 * everyMs) / DAY_MS;
          const warmPsi = 45 + random.between(0, 2);
          const sensed = wheel =>
            inSensorSteps(
              random.normal(warmPsi - (wheel === 'fl' ? lostPsi : 0), 0.15),
            );
          await read([perWheel(sensed)], { everyMs });
        }
      }
      const leaks = alerts => alerts.filter(name => name.endsWith('slowLeak'));
      expect(leaks(await everRaised())).toEqual(['fl slowLeak', 'fl slowLeak']);
      expect(leaks(names(await open()))).toEqual(['fl slowLeak']);
    }
  });
});

describe('low pressure', () => {
  test('is raised at once below 38 psi', async () => {
    await read([all(38)]);
    expect(await open()).toEqual([]);
    await read([{ ...all(38), rr: 37.9 }]);
    expect(names(await open())).toEqual(['rr low']);
  });

  test('is raised below 90% of what the car recommends for that axle, also when a reply lacks it', async () => {
    await read([{ fl: 46, fr: 46 }], {
      recommendedFrontPsi: 50,
      recommendedRearPsi: 42,
    });
    await read(
      [
        { fl: 38.8, fr: 45 },
        { fl: 44, fr: 45 },
      ],
      { everyMs: 60 * DAY_MS },
    );
    expect(names(await open())).toEqual(['fl low']);
    expect(notifications.shown).toMatchObject([
      { body: expect.stringContaining('Fell below 45.0 psi') },
    ]);

    await read([all(50)]);
    expect(await open()).toEqual([]);
  });

  test.each([42, null])(
    'follows the car’s own warning with a pressure of %s',
    async psi => {
      await read([all(psi)], { warnedWheels: ['rr'] });
      await read([all(psi)], { warnedWheels: null });
      expect(names(await open())).toEqual(['rr low']);
      expect(notifications.shown).toMatchObject([
        { body: expect.stringContaining('its own pressure warning') },
      ]);

      await read([all(psi)], { warnedWheels: [] });
      expect(await open()).toEqual([]);
    },
  );

  test('is raised once after the clock was set back behind an earlier alert', async () => {
    await read([33, 42]);
    jest.spyOn(clock, 'now').mockImplementation(() => nowMs);
    await read([33], { everyMs: -5 * DAY_MS });
    await read([33, 33], { everyMs: HOUR_MS });
    expect(names(await open())).toEqual(['fl low']);
    expect(notifications.shown).toHaveLength(2);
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
