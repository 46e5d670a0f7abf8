// Readings for tests of History, on the days up to a Saturday evening.
import dayjs from 'dayjs';
import { ownerDatabase } from '@/repositories/core/database';
import { geofenceRepository } from '@/repositories/ledger/geofenceRepository';
import { saveReading } from '@/services/status/readingService';
import { aReading } from './fixtures';

export const at = (time, daysAgo = 0) =>
  dayjs(`2026-06-20T${time}`).subtract(daysAgo, 'day').valueOf();

export const NOW_MS = at('22:00');

const PLACES = {
  Home: { lat: 52.5, lng: 13.4 },
  Work: { lat: 52.6, lng: 13.6 },
};

export const readAt = (atMs, socPct, changes) =>
  saveReading(
    aReading(atMs, {
      socPct,
      shownSocPct: socPct,
      usableSocPct: socPct,
      rangeKm: 5 * socPct,
      ...changes,
    }),
  );

/** To work, a day there with Sentry on, home again, and a charge. */
export async function givenWatchedDay() {
  await ownerDatabase.commit(() =>
    Object.entries(PLACES).map(([name, position]) =>
      geofenceRepository.save({
        id: name,
        name,
        ...position,
        radiusM: 100,
        type: name === 'Home' ? 'home' : 'public',
        pricePerKwh: 0.2,
        currency: 'USD',
      }),
    ),
  );
  const atWork = { ...PLACES.Work, odometerKm: 12_025, sentryOn: true };
  const backHome = { ...PLACES.Home, odometerKm: 12_051 };
  const charging = { ...backHome, chargingState: 'Charging', chargerKw: 11 };
  for (const [time, socPct, changes] of [
    ['07:36', 80, PLACES.Home],
    ['07:56', 77, { gear: 'D', odometerKm: 12_013 }],
    ['08:15', 74, atWork],
    ['17:10', 70, atWork],
    ['17:30', 66, { gear: 'D', odometerKm: 12_039 }],
    ['17:48', 63, backHome],
    ['17:54', 63, { ...charging, energyAddedKwh: 0.2 }],
    [
      '19:05',
      80,
      { ...backHome, chargingState: 'Complete', energyAddedKwh: 13.2 },
    ],
  ]) {
    await readAt(at(time), socPct, { energyAddedKwh: 0, ...changes });
  }
}
