import { ownerDatabase as db } from '@/repositories/core/database';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { loadOpenTireAlerts } from '@/services/tires/tireAlertService';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';
import { MODEL_Y } from '@test/carCloud';
import { ownerScope, VIN } from '@test/fixtures';
import {
  givenCar,
  goToMinute,
  latestReading,
  withFakeClock,
} from '@test/polledCar';
import { pollCar } from './carPollService';

withFakeClock();

/** Dates the car's replies this far ahead of the phone's clock. */
function dateReplies(cloud, aheadMs) {
  cloud.intercept = ({ kind }, reply) => {
    for (const section of Object.values(
      kind === 'data' ? reply.data.response : {},
    )) {
      if (section.timestamp) {
        section.timestamp = Date.now() + aheadMs;
      }
    }
    return reply;
  };
}

async function refreshAt(minute) {
  goToMinute(minute);
  await pollCar(VIN, 'refresh');
  return latestReading();
}

function changeCar(car) {
  car.adjust({ socPct: 40, locked: false });
  car.puncture('fr');
}

async function expectChangesAt(minute) {
  expect(await refreshAt(minute)).toMatchObject({
    socPct: 40,
    locked: false,
    takenAtMs: Date.now(),
  });
  expect(await loadOpenTireAlerts(ownerScope)).toContainEqual(
    expect.objectContaining({ wheel: 'fr', kind: 'low' }),
  );
}

/** Sets the phone's clock back by a day, and leaves the car's alone. Minutes then count from -1440. */
function slowDownPhone(car) {
  jest.setSystemTime(Date.now() - DAY_MS);
  car.now = () => Date.now() + DAY_MS;
}

test.each([5 * MINUTE_MS, 20 * HOUR_MS, 400 * DAY_MS])(
  'a reply dated %i ms ahead is dated by its arrival, and keeps no later one out',
  async aheadMs => {
    const { cloud, car } = await givenCar(MODEL_Y);
    dateReplies(cloud, aheadMs);
    expect((await refreshAt(0)).takenAtMs).toBe(Date.now());

    dateReplies(cloud, 0);
    goToMinute(1);
    changeCar(car);
    await expectChangesAt(1);
  },
);

test('a phone that is set a day slow still gets new values and tire alerts', async () => {
  const { car } = await givenCar(MODEL_Y);
  await refreshAt(0);
  goToMinute(1);
  slowDownPhone(car);
  changeCar(car);
  await expectChangesAt(-1440 + 2);
});

test('a phone that is set a day slow in mid-drive counts each kilometre once, in no trip that ends before it starts', async () => {
  const { car } = await givenCar(MODEL_Y);
  car.drive(60);
  const first = await refreshAt(0);
  await refreshAt(1);
  slowDownPhone(car);
  await refreshAt(-1440 + 2);
  await refreshAt(-1440 + 3);
  const last = await refreshAt(-1440 + 4);

  const trips = await tripRepository.forVehicle(db, VIN);
  expect(trips.filter(trip => trip.endAtMs < trip.startAtMs)).toEqual([]);
  expect(trips.reduce((km, trip) => km + trip.distanceKm, 0)).toBeCloseTo(
    last.odometerKm - first.odometerKm,
  );
});

describe('a car whose clock falls a day behind', () => {
  test('is believed as soon as its odometer has moved on', async () => {
    const { cloud, car } = await givenCar(MODEL_Y);
    await refreshAt(0);
    dateReplies(cloud, -DAY_MS);
    car.drive();
    expect(await refreshAt(1)).toMatchObject({
      gear: 'D',
      takenAtMs: Date.now(),
    });
  });

  test('is believed as soon as that clock is seen to run', async () => {
    const { cloud, car } = await givenCar(MODEL_Y);
    await refreshAt(0);
    dateReplies(cloud, -DAY_MS);
    car.adjust({ socPct: 40 });
    await refreshAt(1);
    expect(await refreshAt(2)).toMatchObject({
      socPct: 40,
      takenAtMs: Date.now(),
    });
  });
});

test('an older reply never replaces a newer one, however often it comes', async () => {
  const { cloud, car } = await givenCar(MODEL_Y);
  const older = { status: 200, data: { response: car.data() } };
  car.adjust({ socPct: 40 });
  const newer = await refreshAt(10);

  cloud.intercept = ({ kind }, reply) => (kind === 'data' ? older : reply);
  for (const minute of [11, 11.1, 12]) {
    expect(await refreshAt(minute)).toEqual(newer);
  }
});
