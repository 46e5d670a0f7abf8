// The rules that turn readings into trips and sessions, with no I/O: live readings and stored history go the same way.
import { measureKwhPerRangeKm } from '@/models/history/capacity';
import { openBalance } from './charging/balance';
import { followCharging } from './charging/fromReadings';
import { isHomeRuledOut } from './charging/guessing/routines';
import { newHabit } from './charging/habit';
import { scaledBy, withGuess, withoutGuess } from './charging/hindsight';
import { priceSession } from './charging/session';
import { followOdometer } from './trips/fromReadings';

// By the VIN's letter for the model. These stand in until a charge has shown the car's own rating.
const USUAL_KWH_PER_KM = { 3: 0.142, S: 0.175, X: 0.195, C: 0.23, other: 0.15 };

export const usualKwhPerKm = vin =>
  USUAL_KWH_PER_KM[vin[3]] ?? USUAL_KWH_PER_KM.other;

const byId = records =>
  new Map(records.filter(Boolean).map(record => [record.id, record]));

/**
 * What readings are entered in. It goes on from a stored `cursor`, if any, and the `openTrip` and `openSession` that
 * the cursor names. Its `trips` and `sessions` map ids to all that the readings have begun or added to. Where they
 * show earlier estimates to be wrong, `corrections` lists the functions that have put the book's sessions right.
 */
export const openBook = ({
  vehicleId,
  geofences,
  cursor,
  openTrip,
  openSession,
}) => ({
  vehicleId,
  geofences,
  kwhPerRangeKm: cursor?.kwhPerRangeKm ?? null,
  kwhPerKm: usualKwhPerKm(vehicleId),
  odometer: cursor?.odometer ?? null,
  lastSeen: null,
  plugIn: null,
  balance: openBalance(),
  habit: newHabit(),
  ...cursor?.charging,
  trips: byId([openTrip]),
  sessions: byId([openSession]),
  corrections: [],
});

export const cursorOf = book => {
  const { vehicleId, kwhPerRangeKm, odometer } = book;
  const { lastSeen, plugIn, balance, habit } = book;
  return {
    vehicleId,
    kwhPerRangeKm,
    odometer,
    charging: { lastSeen, plugIn, balance, habit },
  };
};

export const recordsIn = ({ trips, sessions, geofences }) => ({
  trips: [...trips.values()],
  sessions: [...sessions.values()].map(session =>
    priceSession(session, geofences),
  ),
});

/** After the phone's clock has been set back, all that is known happened just before the new reading. */
function rewind({ odometer, lastSeen, balance }, beforeMs) {
  for (const observation of [odometer, lastSeen, balance.anchor]) {
    if (observation?.atMs >= beforeMs) {
      observation.atMs = beforeMs - 1;
      delete observation.tripId;
    }
  }
  balance.carried = null;
}

function correct(book, correction) {
  book.corrections.push(correction);
  book.sessions.forEach((session, id) =>
    book.sessions.set(id, correction(session)),
  );
}

function rateCar(book, measured) {
  if (measured && book.kwhPerRangeKm === null) {
    correct(book, scaledBy(measured / book.kwhPerKm));
  }
  book.kwhPerRangeKm = measured ?? book.kwhPerRangeKm;
  book.kwhPerKm = book.kwhPerRangeKm ?? book.kwhPerKm;
}

export function enterReading(book, reading) {
  if (reading.takenAtMs <= book.lastSeen?.atMs) {
    rewind(book, reading.takenAtMs);
  }
  rateCar(book, measureKwhPerRangeKm(reading));
  const wasHomeRuledOut = isHomeRuledOut(book.habit);
  const chargedKwh = followCharging(book, reading);
  followOdometer(book, reading, chargedKwh / book.kwhPerKm);
  if (isHomeRuledOut(book.habit) !== wasHomeRuledOut) {
    correct(
      book,
      wasHomeRuledOut ? withGuess(reading, book.geofences) : withoutGuess,
    );
  }
}
