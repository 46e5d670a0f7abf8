// Stored records as a report prints them: ISO times, decimal money and points as pairs.
import { fromMinor } from '@/utils/money';

const mapEntries = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => change(key, value)),
  );

function asDates(value) {
  if (value === null) {
    return null;
  }
  return typeof value === 'number'
    ? new Date(value).toISOString()
    : mapEntries(value, (key, ms) => [key, asDates(ms)]);
}

const withDates = record =>
  mapEntries(record, (key, value) =>
    /(At|From|Start|End)Ms$/.test(key)
      ? [key.slice(0, -2), asDates(value)]
      : [key, value],
  );

const point = (lat, lng) => (lat === null ? null : { lat, lng });

export const asSnapshot = reading =>
  withDates({ id: `${reading.vehicleId}-${reading.takenAtMs}`, ...reading });

export const asTireAlert = withDates;

// Stored trips and sessions have random ids. Numbered instead, the same file always gives the same report.

export const asTrip = (
  { startLat, startLng, endLat, endLng, ...trip },
  index,
) => ({
  ...withDates(trip),
  id: `trip-${index + 1}`,
  startLatLng: point(startLat, startLng),
  endLatLng: point(endLat, endLng),
  manual: trip.source === 'manual',
});

export const asChargeSession = ({ costMinor, ...session }, index) => ({
  ...withDates(session),
  id: `session-${index + 1}`,
  cost: costMinor === null ? null : fromMinor(costMinor, session.currency),
});
