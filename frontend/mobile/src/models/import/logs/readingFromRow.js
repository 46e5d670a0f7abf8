import {
  blankReading,
  dropImpossibleValues,
  WHEELS,
} from '@/models/status/reading';
import { FIRST_VALUE } from '../csv/rowReader';

/** Gives `readingOf(row, takenAtMs)` for the rows under a log's layout. */
export function readingMaker(layout, vehicleId) {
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
