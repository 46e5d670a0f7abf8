import { v4 as newId } from 'uuid';
import { measureKwhPerRangeKm } from '@/models/battery/capacity';
import { followCounter } from '@/models/charging/fromReadings';
import { isSameCharge, priceSession } from '@/models/charging/session';
import { followOdometer } from '@/models/trips/fromReadings';
import { chargeSessionRepository } from '@/repositories/chargeSessionRepository';
import { geofenceRepository } from '@/repositories/geofenceRepository';
import { ledgerMarkRepository } from '@/repositories/ledgerMarkRepository';
import { tripRepository } from '@/repositories/tripRepository';
import { planTripChange } from './tripWriteService';

const NO_MARKS = { kwhPerRangeKm: null, odometer: null, counter: null };

async function planSession(db, found, isNew) {
  const session = priceSession(found, await geofenceRepository.all(db));
  const nearby = isNew
    ? await chargeSessionRepository.overlapping(db, session)
    : [];
  const typedAlready = nearby.some(
    other => other.source === 'manual' && isSameCharge(other, session),
  );
  return typedAlready ? [] : [chargeSessionRepository.save(session)];
}

/** The statements that record what the car drove and charged up to its newest reading. */
export async function planLedgerWrites(db, reading) {
  const { vehicleId } = reading;
  const marks =
    (await ledgerMarkRepository.forVehicle(db, vehicleId)) ?? NO_MARKS;
  const kwhPerRangeKm = measureKwhPerRangeKm(reading) ?? marks.kwhPerRangeKm;
  const stored = (repository, id) => (id ? repository.byId(db, id) : null);

  const lastSession = await stored(
    chargeSessionRepository,
    marks.counter?.sessionId,
  );
  const {
    mark: counter,
    session,
    addedKwh,
  } = followCounter(marks.counter, reading, {
    lastSession,
    kwhPerRangeKm,
    identity: { id: newId(), vehicleId },
  });
  const { mark: odometer, trip } = followOdometer(marks.odometer, reading, {
    openTrip: await stored(tripRepository, marks.odometer?.tripId),
    addedKwh,
    kwhPerRangeKm,
    identity: { id: newId(), vehicleId },
  });

  return [
    ledgerMarkRepository.save({ vehicleId, kwhPerRangeKm, odometer, counter }),
    ...(session
      ? await planSession(db, session, session.id !== lastSession?.id)
      : []),
    ...(trip ? await planTripChange(db, { added: [trip] }) : []),
  ];
}
