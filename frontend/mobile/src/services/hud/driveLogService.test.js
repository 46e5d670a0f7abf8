import { NO_FORCE } from '@/models/hud/speed/forces';
import { ownerDatabase } from '@/repositories/core/database';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { removeVehicle } from '@/services/garage/garageService';
import { deleteTrip, editTrip } from '@/services/ledger/tripService';
import { givenOwner, ownerScope, VIN } from '@test/fixtures';
import { openDriveLog } from './driveLogService';
import { loadTripRoute } from './recapService';

const START_MS = Date.UTC(2026, 5, 1);
const METRES_PER_DEGREE = 111_195;

/** A car heading north, with ten samples and one fix a second. */
function setOff(vehicleId = VIN) {
  const log = openDriveLog(vehicleId);
  const car = { atMs: START_MS, metres: 0, position: { lat: 0, lng: 0 } };
  function go(mps, seconds, { fixes = true, speedMps = mps } = {}) {
    for (let tick = 1; tick <= seconds * 10; tick++) {
      car.atMs += 100;
      car.metres += mps / 10;
      if (fixes && tick % 10 === 1) {
        car.position = { lat: car.metres / METRES_PER_DEGREE, lng: 0 };
      }
      log.add({
        atMs: car.atMs,
        speedMps,
        sureMps: speedMps && mps,
        position: car.position,
        ...NO_FORCE,
      });
    }
  }
  return { log, go };
}

const trips = () =>
  ownerDatabase.readConsistently(() =>
    tripRepository.forVehicle(ownerDatabase, VIN),
  );
const distances = async () =>
  (await trips()).map(({ distanceKm }) => distanceKm.toFixed(2));

beforeEach(() => givenOwner());

test('an overshoot does not set the top speed', () => {
  const { log, go } = setOff(null);
  go(20, 1, { speedMps: 22 });
  go(21, 5);
  expect(log.read().drive.topMps).toBe(21);
});

test('a drive is one trip, from first movement to last', async () => {
  const { log, go } = setOff();
  go(0, 60);
  go(20, 100);
  go(0, 120);
  go(10, 100);
  go(0, 60);
  await log.keep();
  expect(await trips()).toMatchObject([
    {
      source: 'hud',
      distanceKm: expect.closeTo(3),
      startAtMs: START_MS + 60_100,
      endAtMs: START_MS + 380_000,
    },
  ]);
});

test('a crash loses half a minute at most', async () => {
  setOff().go(20, 140);
  const [{ distanceKm }] = await trips();
  expect(distanceKm * 1000).toBeGreaterThan(20 * (140 - 30));
});

test('a tunnel counts once, though speed is carried into it', async () => {
  const { log, go } = setOff();
  go(25, 40);
  go(25, 3, { fixes: false });
  go(25, 77, { fixes: false, speedMps: null });
  go(25, 40);
  await log.keep();
  expect(await distances()).toEqual(['4.00']);
});

test('a long stop ends the trip', async () => {
  const { log, go } = setOff();
  go(20, 50);
  go(0, 16 * 60, { speedMps: null });
  go(20, 100);
  await log.keep();
  expect(await distances()).toEqual(['1.00', '2.00']);
});

test.each([
  ['moving the car', VIN, 10, 30],
  ['a run', VIN, 4, 600],
  ['a drive with no car', null, 30, 600],
])('%s is no trip', async (_, vehicleId, mps, seconds) => {
  const { log, go } = setOff(vehicleId);
  go(mps, seconds);
  await log.checkpoint();
  expect(log.read().holdsTrip).toBe(false);
  expect(await trips()).toEqual([]);
});

test('a discarded drive stays gone', async () => {
  const { log, go } = setOff();
  go(20, 100);
  await log.discard();
  await log.checkpoint();
  expect(await trips()).toEqual([]);
});

test.each([
  ['the trip', id => deleteTrip(ownerScope, id)],
  ['the car', () => removeVehicle({ id: VIN, isDemo: false })],
])('a route outlasts an edit, and is deleted with %s', async (_, remove) => {
  const { log, go } = setOff();
  go(20, 100);
  await log.keep();
  const { id, route } = log.latestTrip();
  await editTrip(ownerScope, id, { distanceKm: 2.2 });
  expect(await loadTripRoute(id)).toMatchObject({ ...route, topKmh: 72 });

  await remove(id);
  expect(await loadTripRoute(id)).toBeNull();
});
