import { priceSession } from '@/models/ledger/charging/session';
import { cursorOf, enterReading, openBook } from '@/models/ledger/fold';
import { chargeSessionRepository } from '@/repositories/ledger/chargeSessionRepository';
import { geofenceRepository } from '@/repositories/ledger/geofenceRepository';
import { ledgerCursorRepository } from '@/repositories/ledger/ledgerCursorRepository';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { sessionWrites } from './sessionWriteService';
import { tripWrites } from './tripWriteService';

const changedIn = (records, stored) =>
  [...records.values()].filter(record => record !== stored);

async function correctedEstimates(db, { vehicleId, corrections, sessions }) {
  const estimates =
    corrections.length > 0
      ? await chargeSessionRepository.estimates(db, vehicleId)
      : [];
  return estimates
    .filter(({ id }) => !sessions.has(id))
    .map(session =>
      corrections.reduce((result, correct) => correct(result), session),
    );
}

/** The statements that record what the car drove and charged up to its newest reading. */
export async function ledgerWrites(db, reading) {
  const { vehicleId } = reading;
  const cursor = await ledgerCursorRepository.forVehicle(db, vehicleId);
  if (cursor?.charging === null) {
    // A history from version 1 is about to be balanced, and this reading with it.
    return [];
  }
  const stored = (repository, id) => (id ? repository.byId(db, id) : null);
  const [geofences, openTrip, openSession] = await Promise.all([
    geofenceRepository.all(db),
    stored(tripRepository, cursor?.odometer?.tripId),
    stored(chargeSessionRepository, cursor?.charging.plugIn.sessionId),
  ]);
  const book = openBook({
    vehicleId,
    geofences,
    cursor,
    openTrip,
    openSession,
  });
  enterReading(book, reading);
  const sessions = [
    ...changedIn(book.sessions, openSession),
    ...(await correctedEstimates(db, book)),
  ];

  return [
    ledgerCursorRepository.save(cursorOf(book)),
    ...(await tripWrites(db, { added: changedIn(book.trips, openTrip) })),
    ...(await sessionWrites(db, {
      added: sessions.map(session => priceSession(session, geofences)),
    })),
  ];
}
