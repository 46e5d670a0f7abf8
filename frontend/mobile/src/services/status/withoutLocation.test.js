import { range } from 'd3-array';
import { ownerDatabase as db } from '@/repositories/core/database';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { amendAccount } from '@/services/account/accountService';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { MODEL_Y } from '@test/carCloud';
import { VIN } from '@test/fixtures';
import {
  failNext,
  givenCar,
  latestReading,
  openCockpit,
  pass,
  readMinutes,
  withFakeClock,
} from '@test/polledCar';

withFakeClock();

/** 13 km in three legs of 5 minutes, with a 2-minute stop after the first two and one 408 on the way. */
async function driveWithoutLocation() {
  const { cloud, car } = await givenCar(MODEL_Y);
  cloud.scopes = ['vehicle_device_data'];
  await amendAccount({ mayLocate: false });
  car.drive(32);
  openCockpit();
  await pass(0);
  failNext(cloud, 'data', { status: 408 });
  for (const stopMs of [2 * MINUTE_MS, 2 * MINUTE_MS, HOUR_MS]) {
    car.drive(32);
    await pass(5 * MINUTE_MS);
    car.park();
    await pass(stopMs);
  }
  return { cloud, car };
}

test('with no gear to go by, a drive is read every minute, through stops and a 408, and the car then sleeps', async () => {
  const { cloud, car } = await driveWithoutLocation();

  expect((await latestReading()).gear).toBeNull();
  expect(readMinutes(cloud)).toEqual(range(19 + 5));
  expect(car.summary().state).toBe('asleep');
});

test('with no gear to go by, a drive with short stops is one trip', async () => {
  await driveWithoutLocation();

  const trips = await tripRepository.forVehicle(db, VIN);
  expect(trips).toMatchObject([{ distanceKm: expect.closeTo(12.87, 1) }]);
  expect(trips[0].endAtMs - trips[0].startAtMs).toBe(19 * MINUTE_MS);
});
