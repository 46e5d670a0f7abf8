import { sort, sum } from 'd3-array';
import fc from 'fast-check';
import { efficiencyWhPerKm } from '@/models/ledger/trips/trip';
import { ownerDatabase as db } from '@/repositories/core/database';
import { chargeSessionRepository } from '@/repositories/ledger/chargeSessionRepository';
import { ledgerTotalRepository } from '@/repositories/ledger/ledgerTotalRepository';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { saveReading } from '@/services/status/readingService';
import { seededRandom } from '@/utils/random';
import { givenOwner, VIN } from '@test/fixtures';
import { simulateWeek } from '@test/simulatedWeek';
import { discardHudTrip, saveHudTrip } from './hudTripService';

const trips = () => tripRepository.forVehicle(db, VIN);
const sessions = () => chargeSessionRepository.forVehicle(db, VIN);
const loggedKm = async () => sum(await trips(), trip => trip.distanceKm);
const odometerChangeKm = readings =>
  readings.at(-1).odometerKm - readings[0].odometerKm;

async function feed(readings) {
  await db.erase();
  await givenOwner();
  for (const reading of readings) {
    await saveReading(reading);
  }
  return [...(await trips()), ...(await sessions())].map(
    ({ id, ...record }) => record,
  );
}

describe.each([
  ['densely', 'denseMinutes', 2],
  ['three times a day', 'sparseMinutes', 15],
])('a week read %s', (_, schedule, numRuns) => {
  const forEveryWeek = check =>
    fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(1e6)), seed => {
        const week = simulateWeek(seed);
        return check({
          ...week,
          seed,
          readings: week[schedule].map(week.readingAt),
        });
      }),
      { seed: 5, numRuns, endOnFailure: true },
    );

  test('has trips that add up to the odometer, with no negative energy, and no kWh counted twice', () =>
    forEveryWeek(async ({ readings, plugIns }) => {
      await feed(readings);

      expect(await loggedKm()).toBeCloseTo(odometerChangeKm(readings), 6);
      const measured = (await trips()).filter(trip => trip.energyKwh !== null);
      expect(measured).not.toEqual([]);
      expect(measured.filter(trip => !(efficiencyWhPerKm(trip) > 0))).toEqual(
        [],
      );

      const logged = (await sessions()).filter(
        ({ basis }) => basis !== 'balance',
      );
      const origins = logged.map(({ endAtMs }) =>
        plugIns.findLast(({ startAtMs }) => startAtMs <= endAtMs),
      );
      expect(logged).not.toEqual([]);
      expect(new Set(origins).size).toBe(logged.length);
      logged.forEach(({ kwh }, index) =>
        expect(kwh).toBeLessThan(origins[index].kwh + 0.01),
      );
    }));

  test('is the same when every reading comes twice', () =>
    forEveryWeek(async ({ readings }) => {
      const stuttering = readings.flatMap((reading, index) => [
        reading,
        reading,
        readings[Math.floor(index / 2)],
      ]);
      expect(await feed(stuttering)).toEqual(await feed(readings));
    }));

  test('still adds up with HUD drives, and once they are discarded', () =>
    forEveryWeek(async ({ readings, drives, seed }) => {
      const random = seededRandom(seed);
      const hudDrives = drives
        .filter(() => random.chance(0.6))
        .map(drive => ({
          ...drive,
          vehicleId: VIN,
          distanceKm: drive.distanceKm * random.between(0.96, 1.03),
        }));
      const ids = [];
      await feed([]);
      for (const event of sort(
        [...readings, ...hudDrives],
        each => each.takenAtMs ?? each.endAtMs,
      )) {
        ids.push(
          await (event.takenAtMs ? saveReading(event) : saveHudTrip(event)),
        );
      }
      expect(await loggedKm()).toBeCloseTo(odometerChangeKm(readings), 4);

      await Promise.all(ids.filter(Boolean).map(discardHudTrip));
      const [total] = await ledgerTotalRepository.of(db, VIN, tripRepository);
      expect(await loggedKm()).toBeCloseTo(odometerChangeKm(readings), 4);
      expect(total.quantity).toBeCloseTo(odometerChangeKm(readings), 1);
    }));
});
