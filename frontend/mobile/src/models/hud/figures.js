import { knownAtMs } from '@/models/status/latestReading';
import { formatNumber, UNKNOWN } from '@/utils/text';
import { formatAge, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';
import { distanceFigure, formatDistance } from '@/utils/units';
import { averageMps, drivenMs } from './drive';
import { speedIn } from './speedUnits';

/** "4:05", "1:04:05". */
function formatStopwatch(ms) {
  const hours = Math.floor(ms / HOUR_MS);
  const minutes = Math.floor(ms / MINUTE_MS) % 60;
  const seconds = Math.floor(ms / SECOND_MS) % 60;
  return (hours > 0 ? [hours, minutes, seconds] : [minutes, seconds])
    .map((part, index) => String(part).padStart(index > 0 ? 2 : 1, '0'))
    .join(':');
}

/** Distance, time and average speed, each as `{value, label}`. */
export function driveFigures(drive, { unit, nowMs }) {
  const meanMps = averageMps(drive);
  return [
    {
      value: distanceFigure(drive.distanceM / 1000, unit, 1),
      label: `${unit.distance} driven`,
    },
    { value: formatStopwatch(drivenMs(drive, nowMs)), label: 'time' },
    {
      value: meanMps ? formatNumber(speedIn(unit, meanMps)) : UNKNOWN,
      label: 'average',
    },
  ];
}

export function topFigure({ top }) {
  'worklet';
  return top > 0 ? String(top) : UNKNOWN;
}

/** Charge and range under the age of the older of the two, or null when neither is known. */
export function carFigure(reading, { unit, nowMs, isDemoCar }) {
  const texts = {
    socPct: `${reading.socPct}%`,
    rangeKm: formatDistance(reading.rangeKm, unit),
  };
  const known = Object.keys(texts).filter(field => reading[field] !== null);
  if (known.length === 0) {
    return null;
  }
  const oldestMs = Math.min(...known.map(field => knownAtMs(reading, field)));
  return {
    value: known.map(field => texts[field]).join(' · '),
    label: `${isDemoCar ? 'demo car' : 'battery'}, ${formatAge(oldestMs, nowMs)}`,
  };
}
