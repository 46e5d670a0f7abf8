import { range, sum } from 'd3-array';
import { clock } from '@/device/clock';
import {
  at,
  editFirst,
  HOME,
  read,
  sessions,
  typeSession,
} from '@test/chargeLog';
import { givenOwner, ownerScope as scope } from '@test/fixtures';
import { deleteSession } from './chargeLogService';
import {
  countPriceable,
  deleteGeofence,
  saveGeofence,
} from './geofenceService';

const TOWN = { lat: 52.6, lng: 13.6 };
const after = (km, others) => ({ odometerKm: 12_000 + km, ...others });
const summary = async () =>
  (await sessions())
    .map(({ basis, source, kwh }) => `${basis ?? source} ${Math.round(kwh)}`)
    .sort();

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(at(500));
  await givenOwner();
  await saveGeofence(scope, HOME);
});

async function missThreeNights() {
  await read(0, 'Disconnected', 7, 340);
  await read(72, 'Disconnected', 12, 340, after(210));
}

describe('the balance', () => {
  test('estimates the charges before the one that the counter holds, probably at home', async () => {
    await missThreeNights();
    expect(await summary()).toEqual(['balance 22', 'counter 12']);
    const guessed = {
      startAtMs: at(0),
      endAtMs: at(72),
      siteType: 'home',
      placedBy: 'guess',
      pricePerKwh: 0.15,
    };
    expect(await sessions()).toMatchObject([guessed, guessed]);
  });

  test('uses what this car has been seen to consume', async () => {
    for (const day of range(4)) {
      await read(day * 24, 'Disconnected', 0, 480 - 120 * day, after(80 * day));
    }
    await read(96, 'Disconnected', 0, 120, after(440));
    expect(
      sum(await sessions(), ({ kwh }) => kwh) / (200 * 1.5 * 0.15),
    ).toBeGreaterThan(0.9);
  });

  test('adds up top-ups that are each too small to tell', async () => {
    for (const day of range(13)) {
      await read(day * 24, 'Disconnected', 0, 400, after(10 * day));
    }
    expect(await summary()).toEqual(Array(6).fill('balance 5'));
  });

  test('puts what one battery cannot have covered on the road', async () => {
    await read(0, 'Disconnected', 0, 360);
    await read(32, 'Disconnected', 0, 370, after(450));
    expect(await sessions()).toMatchObject([
      { siteType: 'home' },
      { siteType: 'unknown', costMinor: null },
    ]);
  });

  test('takes back its guesses of home for as long as the car is only seen charging elsewhere', async () => {
    await missThreeNights();
    await read(80, 'Complete', 9, 390, after(220, TOWN));
    await read(100, 'Complete', 8, 390, after(265, TOWN));
    expect((await sessions()).map(({ costMinor }) => costMinor)).toEqual(
      Array(4).fill(null),
    );

    await read(110, 'Complete', 6, 400, after(290));
    expect((await sessions()).map(({ siteType }) => siteType).join()).toBe(
      'home,home,unknown,unknown,home',
    );
  });

  test.each([
    ['there', {}, 4],
    ['only elsewhere', TOWN, 0],
  ])(
    'offers a home that is added later to a car seen charging %s',
    async (_, place, unpriced) => {
      await deleteGeofence(scope, HOME.id);
      await missThreeNights();
      await read(80, 'Complete', 9, 390, after(220, place));
      await read(100, 'Complete', 8, 390, after(265, place));
      expect(await countPriceable(scope, HOME)).toMatchObject({ unpriced });
    },
  );

  test('corrects its estimates once a charge shows the car’s rating', async () => {
    await read(0, 'Disconnected', 0, 200);
    await read(10, 'Disconnected', 0, 398);
    await read(11, 'Charging', 6, 428, { rangeAddedKm: 30 });
    expect(await summary()).toEqual(['balance 40', 'partial 6']);
  });

  const COLD = { socPct: 60, usableSocPct: 60, shownSocPct: 67 };
  test.each([
    [
      'stands for a month with Sentry on at both ends',
      [
        [0, 400, { sentryOn: true }],
        [480, 395, { sentryOn: true }],
      ],
    ],
    [
      'warms up',
      [
        [0, 300, COLD],
        [8, 335],
      ],
    ],
    [
      'cools down and warms up',
      [
        [0, 340],
        [10, 305],
        [16, 338],
        [34, 303],
        [40, 337],
      ],
    ],
    [
      'gives no range once',
      [
        [0, 340],
        [5, 0],
        [9, 340],
      ],
    ],
    [
      'rolls down a mountain',
      range(40).map(step => [step / 60, 200 + step, after(step)]),
    ],
  ])('gives no session to a car that %s', async (_, readings) => {
    for (const [hour, rangeKm, others] of readings) {
      await read(hour, 'Disconnected', 0, rangeKm, others);
    }
    expect(await sessions()).toEqual([]);
  });
});

describe('the owner’s word', () => {
  test('a typed session takes its share out of the estimate, and gives it back when deleted', async () => {
    await missThreeNights();
    const before = await sessions();
    const id = await typeSession({ kwh: 10 });
    expect(await summary()).toEqual(['balance 12', 'counter 12', 'manual 10']);
    await deleteSession(scope, id);
    expect(await sessions()).toEqual(before);
  });

  test('a typed charge at work and a like one at home, unseen, are both kept', async () => {
    await read(0, 'Disconnected', 7, 200);
    await typeSession({ kwh: 20, stationName: 'Work' });
    await read(24, 'Complete', 20.5, 400, after(60));
    expect(await sessions()).toMatchObject([
      { kwh: 20.5, stationName: 'Home' },
      { kwh: 20, stationName: 'Work' },
    ]);
  });

  test('an edit of the start leaves a running charge to grow', async () => {
    await read(1, 'Charging', 0.8, 205);
    await editFirst({ startAtMs: at(0.5) });
    await read(9, 'Complete', 30, 400);
    expect(await sessions()).toMatchObject([
      { startAtMs: at(0.5), kwh: 30, costMinor: 450 },
    ]);
  });

  test.each([
    ['holds the charge', 25.5],
    ['was cleared', 0],
  ])(
    'a half-seen charge that is typed in full stays one session when the counter %s',
    async (_, countKwh) => {
      await read(1.1, 'Charging', 0.8, 205, { socPct: 42, shownSocPct: 42 });
      expect(await summary()).toEqual(['partial 1']);
      await typeSession({ kwh: 27, endAtMs: at(4) });
      expect(await summary()).toEqual(['manual 27']);
      await read(20, 'Disconnected', countKwh, 335, after(30));
      expect(await summary()).toEqual(['manual 27']);
    },
  );

  test('a meter’s figure that replaces the car’s keeps its place and price; a separate one adds to it', async () => {
    await read(2, 'Charging', 13.5, 300);
    await typeSession({ kwh: 14, separate: true });
    expect(await summary()).toEqual(['manual 14', 'partial 14']);
    await typeSession({ kwh: 15 });
    expect(await sessions()).toMatchObject([
      { kwh: 14 },
      { kwh: 15, stationName: 'Home', costMinor: 225 },
    ]);
  });
});
