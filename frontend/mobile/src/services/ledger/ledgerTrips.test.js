import { ownerDatabase as db } from '@/repositories/core/database';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { saveReading } from '@/services/status/readingService';
import { MINUTE_MS } from '@/utils/time';
import {
  aReading,
  givenOwner,
  givenPaidPlan,
  ownerScope,
  VIN,
} from '@test/fixtures';
import { discardHudTrip, saveHudTrip } from './hudTripService';
import {
  addTrip,
  deleteTrip,
  editTrip,
  loadTrip,
  loadTripPage,
} from './tripService';

const at = minute => Date.UTC(2026, 2, 2) + minute * MINUTE_MS;
const during = (from, to) => ({ startAtMs: at(from), endAtMs: at(to) });
const D = { gear: 'D' };

/** A car that uses its rated 150 Wh/km. */
const read = (minute, km, others) =>
  saveReading(
    aReading(at(minute), {
      odometerKm: 12_000 + km,
      rangeKm: 400 - km,
      energyAddedKwh: 15,
      rangeAddedKm: 100,
      ...others,
    }),
  );

const hudDrive = (from, to, distanceKm) =>
  saveHudTrip({ vehicleId: VIN, ...during(from, to), distanceKm });
const trips = () => tripRepository.forVehicle(db, VIN);
const summary = async () =>
  (await trips()).map(
    trip => `${trip.source} ${Number(trip.distanceKm.toFixed(3))}`,
  );

async function readAlong(...steps) {
  for (const step of steps) {
    await read(...step);
  }
}
const watchDrive = () => readAlong([0, 0], [5, 4, D], [10, 10]);
const missDrive = () => readAlong([0, 0], [600, 40]);

beforeEach(() => givenOwner());

describe('from readings', () => {
  test('a drive with a red light is one trip, from where it was parked to where it parks', async () => {
    await readAlong(
      [0, 0, { lat: 1, lng: 2 }],
      [1, 1, D],
      [2, 1, D],
      [8, 9, D],
      [9, 10, { lat: 3, lng: 4 }],
      [12, 10],
    );
    expect(await trips()).toMatchObject([
      {
        source: 'readings',
        ...during(0, 9),
        distanceKm: 10,
        energyKwh: 1.5,
        startLat: 1,
        startLng: 2,
        endLat: 3,
        endLng: 4,
      },
    ]);
  });

  test.each([
    ['gear', { gear: null }],
    ['range', { rangeKm: null, energyAddedKwh: null }],
    ['odometer', { odometerKm: null }],
  ])(
    'a reply without the %s neither splits a drive nor costs its energy',
    async (_, missing) => {
      await readAlong(
        [0, 0],
        [2, 1, D],
        [5, 4, { ...D, ...missing }],
        [10, 10],
      );
      expect(await trips()).toMatchObject([
        { source: 'readings', distanceKm: 10, energyKwh: 1.5 },
      ]);
    },
  );

  test('a drive through town that is read every 20 minutes is one trip', async () => {
    await readAlong([0, 0], [20, 8, D], [40, 16, D], [60, 22]);
    expect(await summary()).toEqual(['readings 22']);
  });

  test('a trip starts where the standing car last gave its position', async () => {
    const unplaced = { lat: null, lng: null };
    await readAlong([0, 0, { lat: 1, lng: 2 }], [5, 0, unplaced], [600, 40]);
    expect(await trips()).toMatchObject([{ startLat: 1, startLng: 2 }]);
  });

  test('energy allows for a charge seen in a reply without the odometer', async () => {
    const charged = { energyAddedKwh: 6, rangeAddedKm: 40 };
    await readAlong(
      [0, 0],
      [60, 0, { ...charged, rangeKm: 440, odometerKm: null }],
      [600, 100, { ...charged, rangeKm: 340 }],
    );
    expect(await trips()).toMatchObject([{ energyKwh: 15 }]);
  });

  test('a gap becomes an estimate with its window', async () => {
    await missDrive();
    expect(await trips()).toMatchObject([
      { source: 'gap', ...during(0, 600), distanceKm: 40, energyKwh: 6 },
    ]);
  });

  test('a moving reading, and the next 24 hours and 0.1 km later, is no day-long drive', async () => {
    await readAlong([0, 0, D], [24 * 60, 0.1, { rangeKm: 390 }]);
    const [trip] = await trips();
    expect(await summary()).toEqual(['readings 0.1']);
    expect(trip.endAtMs).toBeLessThan(at(1));
    expect(trip.energyKwh).toBeNull();
  });

  test('moving readings hours apart are not one drive', async () => {
    await readAlong([0, 0, D], [5, 5, D], [500, 30, D], [505, 36]);
    expect(await summary()).toEqual(['readings 5', 'gap 25', 'readings 6']);
  });

  test('energy allows for a charge in the gap, and is unknown if the range rose unexplained', async () => {
    const charged = { energyAddedKwh: 6, rangeAddedKm: 40 };
    await readAlong(
      [0, 0],
      [600, 40, { ...charged, rangeKm: 400 }],
      [700, 45, { ...charged, rangeKm: 402 }],
    );
    expect(await trips()).toMatchObject([
      { energyKwh: 6 },
      { energyKwh: null },
    ]);
  });

  test.each([null, 0, 300, 900_000])(
    'an odometer that reads %s once loses and invents nothing',
    async odometerKm => {
      await readAlong([0, 0], [60, 0, { odometerKm }], [120, 20]);
      expect(await summary()).toEqual(['gap 20']);
    },
  );

  test('an odometer that stays lower is followed from there', async () => {
    await readAlong([0, 0], [60, -500], [120, -480]);
    expect(await summary()).toEqual(['gap 20']);
  });
});

describe('a HUD drive', () => {
  test('grows, is carved out of the estimate, and gives it back when discarded', async () => {
    await read(0, 0);
    const id = await hudDrive(60, 70, 8);
    expect(await hudDrive(60, 80, 15)).toBe(id);
    await read(600, 40);
    expect(await summary()).toEqual(['gap 25', 'hud 15']);
    expect(await trips()).toMatchObject([
      { energyKwh: 3.75 },
      { energyKwh: 2.25 },
    ]);

    await discardHudTrip(id);
    expect(await trips()).toMatchObject([{ distanceKm: 40, energyKwh: 6 }]);
  });

  test.each([38.9, 41.2])('of %d km takes the odometer’s 40', async gpsKm => {
    await hudDrive(60, 100, gpsKm);
    await missDrive();
    expect(await summary()).toEqual(['hud 40']);
  });

  test.each([2.4, 2.5, 2.6])(
    'of %d km, begun 23 minutes after the last reading, is one trip before and after the next',
    async gpsKm => {
      await readAlong([0, 0], [24, 1.05, D], [25, 1.9, D], [26, 2.3, D]);
      const id = await hudDrive(23, 26.5, gpsKm);
      expect(await trips()).toMatchObject([{ id }]);
      await read(300, 2.5);
      await editTrip(ownerScope, id, { energyKwh: 1 });
      expect(await trips()).toMatchObject([
        { id, distanceKm: expect.closeTo(2.5), energyKwh: 1 },
      ]);
    },
  );

  test('that was on for only a part of a watched drive covers all of it', async () => {
    await watchDrive();
    await hudDrive(4, 6, 2);
    expect(await trips()).toMatchObject([
      { source: 'hud', distanceKm: 10, ...during(0, 10) },
    ]);
  });

  test('is one trip with the readings of the same drive, and neither returns when it is deleted', async () => {
    await watchDrive();
    await hudDrive(1, 11, 10.3);
    expect(await summary()).toEqual(['hud 10']);

    await deleteTrip(ownerScope, (await trips())[0].id);
    expect(await trips()).toEqual([]);
  });
});

describe('the owner’s word', () => {
  test('a trip added by hand counts once, whether it or the reading comes first', async () => {
    await addTrip(ownerScope, { ...during(60, 90), distanceKm: 10 });
    await missDrive();
    await addTrip(ownerScope, { ...during(200, 230), distanceKm: 12 });
    expect(await summary()).toEqual(['gap 18', 'manual 10', 'manual 12']);
  });

  test('an estimate whose energy was edited still gives way to a typed part of it', async () => {
    await readAlong([0, 0], [600, 101]);
    await editTrip(ownerScope, (await trips())[0].id, { energyKwh: 20.2 });
    await addTrip(ownerScope, { ...during(10, 60), distanceKm: 50 });
    expect(await trips()).toMatchObject([
      { distanceKm: 51, energyKwh: expect.closeTo(10.2) },
      { distanceKm: 50 },
    ]);
  });

  test('an estimate saved without a change stays an estimate', async () => {
    await missDrive();
    const before = await trips();
    await editTrip(ownerScope, before[0].id, {});
    expect(await trips()).toEqual(before);
  });

  test('of trips typed with the same start, the last typed leads', async () => {
    for (const distanceKm of [1, 2, 3, 4, 5]) {
      await addTrip(ownerScope, { ...during(0, 60), distanceKm });
    }
    const { items } = await loadTripPage(ownerScope, null);
    expect(items.map(trip => trip.distanceKm)).toEqual([5, 4, 3]);
  });

  test('a trip edited or deleted in mid-drive stays so', async () => {
    await readAlong([0, 0], [5, 4, D]);
    await editTrip(ownerScope, (await trips())[0].id, { distanceKm: 3 });
    await read(10, 10, D);
    expect(await summary()).toEqual(['readings 3', 'readings 6']);

    await deleteTrip(ownerScope, (await trips())[1].id);
    await read(12, 11);
    expect(await summary()).toEqual(['readings 3', 'readings 1']);
  });

  test('deleting the rest of an estimate keeps the part under a HUD drive', async () => {
    await missDrive();
    const id = await hudDrive(60, 80, 15);
    await deleteTrip(ownerScope, (await trips())[0].id);
    expect(await summary()).toEqual(['hud 15']);

    await deleteTrip(ownerScope, id);
    expect(await summary()).toEqual(['gap 15']);
  });
});

test('pages hold every trip once, and the free plan opens only the newest three', async () => {
  for (let index = 0; index < 45; index++) {
    await addTrip(ownerScope, {
      ...during(index % 2, 10),
      distanceKm: 1 + index,
    });
  }
  const all = await trips();
  expect(await loadTrip({ scope: ownerScope, id: all[0].id })).toBeNull();

  await givenPaidPlan();
  const first = await loadTripPage(ownerScope, null);
  const second = await loadTripPage(ownerScope, first.nextCursor);
  expect([...first.items, ...second.items].reverse()).toEqual(all);
  expect(second.nextCursor).toBeNull();
  expect(await loadTrip({ scope: ownerScope, id: all[0].id })).toEqual(all[0]);
});
