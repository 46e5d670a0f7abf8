// An entry is a moment of a log: what decides whether it is needed, and `read()`, which gives its whole reading.
// Most are neither a snapshot nor a turning point, and are never read.
import {
  blankReading,
  dropImpossibleValues,
  WHEELS,
} from '@/models/status/reading';
import { FIRST_VALUE } from '../csv/rowReader';

function readingMaker(layout, vehicleId) {
  const columns = layout.columns.map(({ field, kind }, index) => ({
    place: FIRST_VALUE + index,
    field,
    isTire: WHEELS.includes(field),
    convert: kind.convert,
  }));
  const hasGear = columns.some(({ field }) => field === 'gear');

  return (row, takenAtMs) => {
    const reading = blankReading(vehicleId, takenAtMs);
    for (const { place, field, isTire, convert } of columns) {
      if (row[place] !== null) {
        (isTire ? reading.tirePsi : reading)[field] = convert(row[place]);
      }
    }
    dropImpossibleValues(reading);
    reading.socPct = reading.usableSocPct ?? reading.shownSocPct;
    // No log says which range the car showed.
    reading.shownRangeKm = reading.rangeKm;
    // A parked car reports no gear as often as P.
    if (hasGear && (reading.lat ?? reading.odometerKm) !== null) {
      reading.gear ??= 'P';
    }
    return reading;
  };
}

/** Gives `entryOf(row, takenAtMs)` for a source's rows. */
export function entryMaker(source, vehicleId) {
  const { columns, format } = source.layout;
  const readingOf = readingMaker(source.layout, vehicleId);
  const [gearIn, stateIn, energyIn, odometerIn] = [
    'gear',
    'chargingState',
    'energyAddedKwh',
    'odometerKm',
  ].map(wanted => {
    const index = columns.findIndex(({ field }) => field === wanted);
    return row => {
      const value = index < 0 ? null : row[FIRST_VALUE + index];
      return value === null ? null : columns[index].kind.convert(value);
    };
  });

  return (row, takenAtMs) => ({
    takenAtMs,
    source,
    format,
    gear: gearIn(row),
    chargingState: stateIn(row),
    energyAddedKwh: energyIn(row),
    odometerKm: odometerIn(row),
    read: () => readingOf(row, takenAtMs),
  });
}

/** The entry for a reading that was put together from a set, with the metered `counters` that it lacks, if any. */
export const joinedEntry = (reading, counters) => ({
  takenAtMs: reading.takenAtMs,
  format: 'tessieSet',
  gear: reading.gear,
  chargingState: reading.chargingState,
  energyAddedKwh: reading.energyAddedKwh,
  odometerKm: reading.odometerKm,
  counters,
  read: () => reading,
});
