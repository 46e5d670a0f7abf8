// The rules that turn readings into trips and sessions, with no I/O: live readings and stored history go the same way.
import { measureKwhPerRangeKm } from '@/models/history/capacity';
import { openBalance } from './charging/balance';
import { followCharging } from './charging/fromReadings';
import { newHabit } from './charging/whereabouts';
import { followOdometer } from './trips/fromReadings';

// By the VIN's letter for the model. These stand in until a charge has shown the car's own rating.
const USUAL_KWH_PER_KM = { 3: 0.142, S: 0.175, X: 0.195, C: 0.23, other: 0.15 };

const byId = records =>
  new Map(records.filter(Boolean).map(record => [record.id, record]));

/**
 * What readings are entered in. It goes on from a stored `cursor`, if any, and the `openTrip` and `openSession` that
 * the cursor names. Its `trips` and `sessions` map ids to all that the readings have begun or added to.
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
  kwhPerKm: USUAL_KWH_PER_KM[vehicleId[3]] ?? USUAL_KWH_PER_KM.other,
  odometer: cursor?.odometer ?? null,
  lastSeen: null,
  plugIn: null,
  balance: openBalance(),
  habit: newHabit(),
  ...cursor?.charging,
  trips: byId([openTrip]),
  sessions: byId([openSession]),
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

export function enterReading(book, reading) {
  if (reading.takenAtMs <= book.lastSeen?.atMs) {
    rewind(book, reading.takenAtMs);
  }
  book.kwhPerRangeKm = measureKwhPerRangeKm(reading) ?? book.kwhPerRangeKm;
  book.kwhPerKm = book.kwhPerRangeKm ?? book.kwhPerKm;
  const chargedKwh = followCharging(book, reading);
  followOdometer(book, reading, chargedKwh / book.kwhPerKm);
}
