import { measureKwhPerRangeKm } from '@/models/history/capacity';
import { knownAtMs } from '@/models/status/latestReading';
import { rangeToShowKm } from '@/models/status/reading';
import { formatNumber, UNKNOWN } from '@/utils/text';
import { formatAge, formatClock, MINUTE_MS } from '@/utils/time';
import { distanceFigure, formatDistance, toKm } from '@/utils/units';

// A moving car is read once a minute, so this allows for one missed reading.
const FRESH_MS = 2.5 * MINUTE_MS;
const FORECAST_LASTS_MS = 5 * MINUTE_MS;
// Of driving: the battery's last figures hold for as long as the car stands.
const BATTERY_LASTS_MS = 10 * MINUTE_MS;

const LOW_ON_ARRIVAL_PCT = 10;
// The car's range moves in steps of up to half a mile.
const PACE_FROM_KM = 3;
// Less range a kilometre than this is a descent, which will not last.
const LOWEST_LASTING_USE = 0.5;

const shareOf = pct => pct && Math.max(0, pct / 100);

function batteryFigures(reading, unit) {
  const { socPct, rangeKm } = reading;
  const share = shareOf(socPct);
  return {
    range: rangeKm !== null && {
      value: distanceFigure(rangeToShowKm(reading), unit),
      unit: unit.distance,
      label: 'range',
      share,
      atMs: knownAtMs(reading, 'rangeKm'),
    },
    charge: socPct !== null && {
      value: String(socPct),
      unit: '%',
      label: 'battery',
      share,
      atMs: knownAtMs(reading, 'socPct'),
    },
  };
}

/** "10:45" with "PM" as its unit, where the phone's clock has one. */
export function clockFigure(atMs) {
  const [, value, unit] = /^(.*?)(?:\s+(\D+))?$/.exec(formatClock(atMs));
  return { value, unit };
}

function routeFigures(reading, unit) {
  const { takenAtMs, routeKmLeft, routeMinutesLeft, arrivalSocPct } = reading;
  const isLow = arrivalSocPct < LOW_ON_ARRIVAL_PCT;
  return {
    arrivalCharge: arrivalSocPct !== null && {
      value: formatNumber(arrivalSocPct),
      unit: '%',
      label: isLow ? 'low on arrival' : 'on arrival',
      share: shareOf(arrivalSocPct),
      mark: isLow ? 'battery-alert-variant-outline' : null,
    },
    routeLeft: routeKmLeft !== null && {
      value: distanceFigure(routeKmLeft, unit, routeKmLeft < 10 ? 1 : 0),
      unit: unit.distance,
      label: 'to go',
    },
    arrivalTime: routeMinutesLeft !== null && {
      ...clockFigure(takenAtMs + routeMinutesLeft * MINUTE_MS),
      label: 'arrival',
    },
  };
}

const ratedKwhPerKm = reading =>
  measureKwhPerRangeKm(reading) ??
  (reading.batteryCapKwhEst * reading.socPct) / 100 / reading.rangeKm;

const pending = label => ({ value: UNKNOWN, label, isPending: true });

function paceFigures(reading, use, unit) {
  if (use.km < PACE_FROM_KM) {
    const wait = `after ${formatDistance(PACE_FROM_KM, unit)}`;
    return {
      paceRange: pending(`pace ${wait}`),
      consumption: pending(`Wh/${unit.distance} ${wait}`),
    };
  }
  const rate = use.rangeKm / use.km;
  const kwhPerKm = ratedKwhPerKm(reading);
  return {
    paceRange:
      rate >= LOWEST_LASTING_USE
        ? {
            value: distanceFigure(reading.rangeKm / rate, unit),
            unit: unit.distance,
            label: 'est. at this pace',
          }
        : pending('at this pace'),
    consumption:
      kwhPerKm > 0 && kwhPerKm < Infinity
        ? {
            value: formatNumber(1000 * kwhPerKm * rate * toKm(1, unit)),
            unit: `Wh/${unit.distance}`,
            label: 'est. this drive',
          }
        : pending(`Wh/${unit.distance} after a charge`),
  };
}

/** The figures from the car's latest `reading` by id, without those that are unknown or too old to help. */
export function carFigures({ reading, rangeUse }, { unit, nowMs, drivenMs }) {
  const dated = (figures, lastsMs) =>
    Object.entries(figures).flatMap(([id, figure]) => {
      const { atMs = reading.takenAtMs } = figure;
      const ageMs = nowMs - atMs;
      const age = formatAge(atMs, nowMs);
      return figure && ageMs <= lastsMs
        ? [[id, { ...figure, age, isStale: ageMs > FRESH_MS }]]
        : [];
    });
  const batteryLastsMs =
    drivenMs > BATTERY_LASTS_MS ? BATTERY_LASTS_MS : Infinity;

  return Object.fromEntries([
    ...dated(batteryFigures(reading, unit), batteryLastsMs),
    ...dated(paceFigures(reading, rangeUse, unit), FORECAST_LASTS_MS),
    ...dated(routeFigures(reading, unit), FORECAST_LASTS_MS),
  ]);
}
