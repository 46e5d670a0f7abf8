import { sum } from 'd3-array';
import fc from 'fast-check';
import { isFromCar } from '@/models/ledger/recorded';
import { ownerDatabase as db } from '@/repositories/core/database';
import { chargeSessionRepository } from '@/repositories/ledger/chargeSessionRepository';
import { ledgerTotalRepository } from '@/repositories/ledger/ledgerTotalRepository';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { saveReading } from '@/services/status/readingService';
import { ALL_TIME } from '@/utils/month';
import { seededRandom } from '@/utils/random';
import { HOUR_MS } from '@/utils/time';
import { editStored, sessions, typeSession } from '@test/chargeLog';
import { givenOwner, ownerScope as scope, VIN } from '@test/fixtures';
import { simulateWeek } from '@test/simulatedWeek';
import { deleteSession } from './chargeLogService';
import { rederiveWrites } from './rederiveService';
import { addTrip, deleteTrip, editTrip } from './tripService';

const trips = () => tripRepository.forVehicle(db, VIN);
const totalIn = async repository =>
  sum(
    await ledgerTotalRepository.of(db, VIN, repository),
    line => line.quantity,
  );
const totals = async () => ({
  km: await totalIn(tripRepository),
  kwh: await totalIn(chargeSessionRepository),
});

/** Things that an owner does. `meant` sums the changes to the totals that the owner meant, and `undo` the typing. */
function ownerOf(week, random) {
  const meant = { km: 0, kwh: 0 };
  const undo = [];
  // The newest may still be running, and would then grow unseen.
  const onOne = (list, act) => async () => {
    const finished = (await list()).filter(isFromCar).slice(0, -2);
    return finished.length > 0 && act(random.pick(finished));
  };
  const moved = ({ startAtMs }) => ({
    startAtMs: startAtMs - 30 * HOUR_MS,
    endAtMs: startAtMs - 29 * HOUR_MS,
  });
  const some = records => records.filter(() => random.chance(0.4));

  const acts = [
    ...some(week.drives).map(drive => async () => {
      const id = await addTrip(scope, drive);
      undo.push(() => deleteTrip(scope, id));
    }),
    ...some(week.plugIns).map(plugIn => async () => {
      const id = await typeSession(plugIn);
      undo.push(() => deleteSession(scope, id));
    }),
    onOne(trips, trip => editTrip(scope, trip.id, { energyKwh: 9 })),
    onOne(trips, trip => editTrip(scope, trip.id, moved(trip))),
    onOne(sessions, session => editStored(session, { cost: 3 })),
    onOne(sessions, session => editStored(session, moved(session))),
    () => db.commit(() => rederiveWrites(db, VIN, ALL_TIME)),
  ];
  const corrections = [
    onOne(trips, ({ id, distanceKm }) => {
      meant.km += 3;
      return editTrip(scope, id, { distanceKm: distanceKm + 3 });
    }),
    onOne(trips, ({ id, distanceKm }) => {
      meant.km -= distanceKm;
      return deleteTrip(scope, id);
    }),
    onOne(sessions, session => {
      meant.kwh += 1;
      return editStored(session, { kwh: session.kwh + 1 });
    }),
    onOne(sessions, ({ id, kwh }) => {
      meant.kwh -= kwh;
      return deleteSession(scope, id);
    }),
  ];
  return { meant, undo, acts, corrections };
}

async function live(readings, acts, random) {
  await db.erase();
  await givenOwner();
  const steps = readings.map(reading => () => saveReading(reading));
  acts.forEach(act =>
    steps.splice(Math.floor(random.between(0, steps.length + 1)), 0, act),
  );
  for (const step of steps) {
    await step();
  }
  return totals();
}

test('no kWh or kilometre counts twice or is lost, in any order of readings, typing, edits and deletions', () =>
  fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(1e6)),
      fc.constantFrom(1, 3, 7),
      async (seed, every) => {
        const random = seededRandom(seed);
        const week = simulateWeek(seed);
        const readings = week.sparseMinutes
          .filter(
            (_, index, all) => index % every === 0 || index === all.length - 1,
          )
          .map(week.readingAt);
        const plain = await live(readings, [], random);
        const trueKwh = sum(week.plugIns, ({ kwh }) => kwh);

        const typed = await live(readings, ownerOf(week, random).acts, random);
        expect(typed.km).toBeCloseTo(plain.km, 1);
        // True figures take the place of estimates, so they may only bring the total nearer.
        expect(Math.abs(typed.kwh - trueKwh)).toBeLessThan(
          Math.abs(plain.kwh - trueKwh) + trueKwh * 0.05,
        );

        const { acts, corrections, undo, meant } = ownerOf(week, random);
        await live(readings, [...acts, ...corrections], random);
        for (const step of undo) {
          await step();
        }
        expect(await totals()).toEqual({
          km: expect.closeTo(plain.km + meant.km, 1),
          kwh: expect.closeTo(plain.kwh + meant.kwh, 0),
        });
      },
    ),
    { seed: 14, numRuns: 12, endOnFailure: true },
  ));
