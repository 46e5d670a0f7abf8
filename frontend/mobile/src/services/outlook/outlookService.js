import {
  drawsOnItsBattery,
  measureParkedDrain,
} from '@/models/history/parkedDrain';
import { geofenceAt } from '@/models/ledger/charging/session';
import { knownAtMs } from '@/models/status/latestReading';
import { databaseFor } from '@/repositories/core/database';
import { geofenceRepository } from '@/repositories/ledger/geofenceRepository';
import { outlookQueries } from '@/repositories/outlook/outlookQueries';
import { latestReadingRepository } from '@/repositories/status/latestReadingRepository';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { DAY_MS } from '@/utils/time';

// Long enough for a rarely read car to have been caught parked twice in one place.
const LEARNS_FROM_MS = 30 * DAY_MS;
// The facts are loaded after every state check, and a closely read car shows its ways in days.
const MOST_SNAPSHOTS = 600;

/** The stored things that an outlook is made from. Each answered check also stores the car's state. */
export const OUTLOOK_SOURCES = [
  'latest_reading',
  'car_state',
  'snapshot',
  'geofence',
];

function isAtHome(reading, geofences) {
  const homes = geofences.filter(({ type }) => type === 'home');
  const placed = reading.lat !== null && !('lat' in reading.carriedFromMs);
  return placed && homes.length > 0
    ? geofenceAt(reading, homes) !== null
    : null;
}

/** What `outlookAt` needs to know of a car, from storage alone. Null until the car has been read. */
export async function loadOutlookFacts(scope) {
  const db = databaseFor(scope);
  const { vehicleId } = scope;
  const reading = await latestReadingRepository.forVehicle(db, vehicleId);
  if (!reading) {
    return null;
  }
  const sinceMs = Math.max(
    reading.takenAtMs - LEARNS_FROM_MS,
    await outlookQueries.startOfNewest(db, vehicleId, MOST_SNAPSHOTS),
  );
  const [checks, trail, lastSlowCharge, geofences] = await Promise.all([
    outlookQueries.checksAfter(db, vehicleId, knownAtMs(reading, 'socPct')),
    drawsOnItsBattery(reading)
      ? snapshotRepository.batteryTrail(db, vehicleId, sinceMs)
      : [],
    reading.chargeStartsAtMs &&
      outlookQueries.lastSlowCharge(db, vehicleId, sinceMs),
    geofenceRepository.all(db),
  ]);
  return {
    reading,
    checks,
    drain: measureParkedDrain(trail),
    lastSlowCharge,
    atHome: isAtHome(reading, geofences),
  };
}
