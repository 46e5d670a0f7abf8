import { v4 as newId } from 'uuid';
import { measureKwhPerRangeKm } from '@/models/history/capacity';
import { followCounter } from '@/models/ledger/charging/fromReadings';
import { isSameCharge, priceSession } from '@/models/ledger/charging/session';
import { followOdometer } from '@/models/ledger/trips/fromReadings';
import { chargeSessionRepository } from '@/repositories/ledger/chargeSessionRepository';
import { geofenceRepository } from '@/repositories/ledger/geofenceRepository';
import { ledgerCursorRepository } from '@/repositories/ledger/ledgerCursorRepository';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { tripWrites } from './tripWriteService';

const NO_CURSORS = { kwhPerRangeKm: null, odometer: null, counter: null };

async function sessionWrites(db, found, isNew) {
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
export async function ledgerWrites(db, reading) {
  const { vehicleId } = reading;
  const cursors =
    (await ledgerCursorRepository.forVehicle(db, vehicleId)) ?? NO_CURSORS;
  const kwhPerRangeKm = measureKwhPerRangeKm(reading) ?? cursors.kwhPerRangeKm;
  const stored = (repository, id) => (id ? repository.byId(db, id) : null);

  const lastSession = await stored(
    chargeSessionRepository,
    cursors.counter?.sessionId,
  );
  const {
    cursor: counter,
    session,
    addedKwh,
  } = followCounter(cursors.counter, reading, {
    lastSession,
    kwhPerRangeKm,
    identity: { id: newId(), vehicleId },
  });
  const { cursor: odometer, trip } = followOdometer(cursors.odometer, reading, {
    openTrip: await stored(tripRepository, cursors.odometer?.tripId),
    addedKwh,
    kwhPerRangeKm,
    identity: { id: newId(), vehicleId },
  });

  return [
    ledgerCursorRepository.save({
      vehicleId,
      kwhPerRangeKm,
      odometer,
      counter,
    }),
    ...(session
      ? await sessionWrites(db, session, session.id !== lastSession?.id)
      : []),
    ...(trip ? await tripWrites(db, { added: [trip] }) : []),
  ];
}
