// Works on days, `{atMs, fullRangeKm, capacityKwh}` oldest first: one long charge gives
// dozens of readings with the same error, and must not outvote the other days.
import { median } from 'd3-array';
import { medianAbsoluteDeviation } from 'simple-statistics';
import { DAY_MS } from '@/utils/time';
import { fullRangeKmOf, isCold } from './capacity';

const MIN_DAYS = 3;
export const MOST_DAYS = 15;
const COMPARED_AFTER_DAYS = 30;
const NEIGHBOURING_MS = 60 * DAY_MS;

// However well the days agree, all rest on the car's own guess at its charge.
const LEAST_UNCERTAINTY = 0.01;
// A few days can agree by luck, so their scatter is taken to be at least this.
const LEAST_SCATTER = 0.012;
const DEVIATIONS_PER_MAD = 1.4826;
// Two standard errors of a median, in standard deviations.
const MEDIAN_MARGIN = 2 * 1.2533;
const COLD_UNCERTAINTY = 0.03;
const LEVEL_ROUNDING_PCT = 0.5;

/** The days nearest to the first of `days`. Distant ones count only where there would be too few. */
const leadingDays = days =>
  days
    .slice(0, MOST_DAYS)
    .filter(
      ({ atMs }, index) =>
        index < MIN_DAYS || Math.abs(atMs - days[0].atMs) <= NEIGHBOURING_MS,
    );

function fullRangeOver(days) {
  const rangesKm = days.map(day => day.fullRangeKm);
  const fullRangeKm = median(rangesKm);
  const scatterKm = Math.max(
    DEVIATIONS_PER_MAD * medianAbsoluteDeviation(rangesKm),
    LEAST_SCATTER * fullRangeKm,
  );
  return {
    fullRangeKm,
    uncertaintyKm: Math.max(
      (MEDIAN_MARGIN * scatterKm) / Math.sqrt(days.length),
      LEAST_UNCERTAINTY * fullRangeKm,
    ),
  };
}

function retentionSince(firstDays, current) {
  if (firstDays.length < MIN_DAYS) {
    return null;
  }
  const first = fullRangeOver(firstDays);
  const pctPerKm = 100 / first.fullRangeKm;
  return {
    pct: current.fullRangeKm * pctPerKm,
    uncertaintyPct:
      Math.hypot(first.uncertaintyKm, current.uncertaintyKm) * pctPerKm,
    firstKm: first.fullRangeKm,
    sinceMs: firstDays[0].atMs,
  };
}

/** From one reading of a cold or nearly empty battery, which is better than no figure. */
function roughEstimate(reading) {
  const fullRangeKm = reading && fullRangeKmOf(reading);
  if (!fullRangeKm) {
    return null;
  }
  const uncertainty =
    MEDIAN_MARGIN * LEAST_SCATTER +
    LEVEL_ROUNDING_PCT / reading.socPct +
    (isCold(reading) ? COLD_UNCERTAINTY : 0);
  return {
    fullRangeKm,
    uncertaintyKm: uncertainty * fullRangeKm,
    capacityKwh: null,
    toMs: reading.takenAtMs,
    retention: null,
  };
}

/**
 * Today's range at 100% from the `latest` days, and what share that is of the `earliest` days'. The two lists may
 * overlap. With no day, the latest `reading` stands in. `retention` is null until there are enough days.
 */
export function assessHealth({ earliest, latest, reading }) {
  const recent = leadingDays([...latest].reverse());
  if (recent.length === 0) {
    return { dayCount: 0, estimate: roughEstimate(reading) };
  }
  const current = fullRangeOver(recent);
  const longBefore = earliest.filter(
    ({ atMs }) => recent.at(-1).atMs - atMs >= COMPARED_AFTER_DAYS * DAY_MS,
  );
  return {
    dayCount: recent.length,
    estimate: {
      ...current,
      capacityKwh: median(recent, day => day.capacityKwh) ?? null,
      toMs: recent[0].atMs,
      retention: retentionSince(leadingDays(longBefore), current),
    },
  };
}
