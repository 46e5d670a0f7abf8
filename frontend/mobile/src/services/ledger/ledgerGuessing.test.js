import { range, sum } from 'd3-array';
import { clock } from '@/device/clock';
import { at, HOME, read, sessions } from '@test/chargeLog';
import { givenOwner, ownerScope as scope } from '@test/fixtures';
import { confirmPlace } from './chargeLogService';
import {
  countPriceable,
  deleteGeofence,
  saveGeofence,
} from './geofenceService';

// Hours count from a Tuesday's midnight. The car has 500 km of range when full, and 400 at its limit.
const WORK = { lat: 52.6, lng: 13.6 };

/** A reading of a car that has driven `km`. */
const look = (hour, km, rangeKm, countKwh, others) =>
  read(hour, 'Disconnected', countKwh, rangeKm, {
    odometerKm: 12_000 + km,
    socPct: Math.round(rangeKm / 5),
    shownSocPct: Math.round(rangeKm / 5),
    ...others,
  });

const ON_CABLE = { chargingState: 'Complete' };

async function shareAtHome(fromHour = 0) {
  const later = (await sessions()).filter(
    ({ endAtMs }) => endAtMs > at(fromHour),
  );
  return (
    sum(later, ({ siteType, kwh }) => (siteType === 'home' ? kwh : 0)) /
    sum(later, ({ kwh }) => kwh)
  );
}

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(at(500));
  await givenOwner();
  await saveGeofence(scope, HOME);
});

describe('a car that is never seen charging, and is read at home every other evening,', () => {
  test('charges away if it stands there low and unplugged, and comes home nearly full', async () => {
    for (const week of range(3)) {
      const hour = 21 + 144 * week;
      await look(hour, 300 * week, 380, 52 + week / 10);
      await look(hour + 48, 300 * week + 100, 265, 52 + week / 10);
      await look(hour + 96, 300 * week + 200, 150, 52 + week / 10);
    }
    expect(await sessions()).toHaveLength(2);
    expect(await shareAtHome()).toBe(0);
  });

  test('charges at home if it is never more than a day’s driving below its limit', async () => {
    for (const turn of range(9)) {
      await look(21 + 48 * turn, 100 * turn, 342, 8 + turn / 10);
    }
    expect(await shareAtHome()).toBe(1);
  });
});

describe('a car that is known to charge at home', () => {
  beforeEach(() => look(7, 0, 400, 9, ON_CABLE));

  test('made a long day’s journey with a stop, and then charged at home', async () => {
    await look(32, 480, 385, 48, WORK);
    expect(await sessions()).toMatchObject([
      { kwh: 9 },
      { basis: 'counter', placedBy: 'guess', kwh: 48 },
      { basis: 'balance', placedBy: 'away' },
    ]);
  });

  test('charged away on the way home if it arrives with more than the journey left it', async () => {
    await look(21, 380, 250, 39);
    expect(await shareAtHome(7)).toBe(0);
  });

  test('made a stop that the counter shows, though it left home full and used more than expected', async () => {
    await look(14, 330, 250, 40, { lat: 54.8 });
    expect(await sessions()).toMatchObject([
      { kwh: 9 },
      { kwh: 40, placedBy: 'away' },
    ]);
  });

  test('covered the same distance over a week without a stop', async () => {
    await look(7 + 168, 380, 400, 9.5, ON_CABLE);
    expect(await shareAtHome(7)).toBe(1);
  });

  test('charged at home between getting there and an evening’s errand', async () => {
    await look(14, 25, 372, 9, WORK);
    await look(21, 55, 394, 8.2, { lat: 52.53 });
    expect(await shareAtHome(7)).toBe(1);
  });
});

test('charging that the car was seen doing at work takes a share of what is not seen', async () => {
  await look(7, 0, 400, 9, ON_CABLE);
  for (const day of [1, 3, 7]) {
    await look(24 * day + 15, 50 * day + 25, 400, 12 + day, {
      ...WORK,
      ...ON_CABLE,
    });
  }
  await look(24 * 9 + 21, 500, 372, 13);
  expect(await sessions()).toContainEqual(
    expect.objectContaining({ placedBy: 'away', kwh: 13 }),
  );
});

test('a home that is added late is offered the unseen charges that one fast charge had made look public', async () => {
  await deleteGeofence(scope, HOME.id);
  await look(14, 0, 200, 2, {
    ...WORK,
    chargingState: 'Charging',
    fastCharger: true,
  });
  await look(15, 0, 400, 32, { ...WORK, ...ON_CABLE, fastCharger: true });
  await look(14 + 96, 200, 370, 30, WORK);
  expect((await sessions())[1]).toMatchObject({ placedBy: null, kwh: 30 });
  expect(await countPriceable(scope, HOME)).toMatchObject({ unpriced: 1 });
  await saveGeofence(scope, HOME, { priceSessions: true });
  expect((await sessions())[1]).toMatchObject({
    placedBy: 'guess',
    costMinor: 450,
  });
});

test('the owner’s word that sessions were away holds, and later guesses follow it', async () => {
  await look(14, 0, 300, 20, WORK);
  await look(14 + 96, 200, 290, 33, WORK);
  expect(await shareAtHome()).toBe(1);
  await confirmPlace(scope, '2026-03', null);
  await look(14 + 192, 400, 280, 34, WORK);
  expect(await sessions()).toMatchObject([
    { costMinor: null, placedBy: 'owner' },
    { costMinor: null },
  ]);
});

test.each([
  ['three years', 26_000, 60_000, {}],
  ['a flat battery and no limit', 30, 300, { chargeLimitPct: null }],
  ['no odometer', 30, 0, { odometerKm: null }],
  ['no position', 30, 300, { lat: null, lng: null }],
])(
  'a gap with %s gives only believable sessions',
  async (_, hour, km, others) => {
    await look(0, 0, 4, 5, others);
    await look(hour, km, 6, 20, others);
    const energies = (await sessions()).map(({ kwh }) => kwh);
    expect(energies).toContain(20);
    expect(energies.every(kwh => kwh > 0 && kwh <= 20 + km / 4)).toBe(true);
  },
);
