// Works on days, `{atMs, capacityKwh, fullRangeKm}` oldest first: one long charge gives
// dozens of readings with the same error, and must not outvote the other days.
import { median, medianAbsoluteDeviation } from 'simple-statistics';
import { DAY_MS } from '@/utils/time';

export const MIN_DAYS = 3;
export const MOST_DAYS = 15;
export const COMPARED_AFTER_DAYS = 30;
const NEIGHBOURING_MS = 60 * DAY_MS;

// However well the days agree, all rest on the car's own guess at its charge.
const LEAST_UNCERTAINTY = 0.01;
// A few days can agree by luck, so their scatter is taken to be at least this.
const LEAST_SCATTER = 0.012;
const DEVIATIONS_PER_MAD = 1.4826;
// Two standard errors of a median, in standard deviations.
const MEDIAN_MARGIN = 2 * 1.2533;

/** The days nearest to the first of `days`. Distant ones count only where there would be too few. */
const leadingDays = days =>
  days
    .slice(0, MOST_DAYS)
    .filter(
      ({ atMs }, index) =>
        index < MIN_DAYS || Math.abs(atMs - days[0].atMs) <= NEIGHBOURING_MS,
    );

function capacityOver(days) {
  const capacities = days.map(day => day.capacityKwh);
  const capacityKwh = median(capacities);
  const scatterKwh = Math.max(
    DEVIATIONS_PER_MAD * medianAbsoluteDeviation(capacities),
    LEAST_SCATTER * capacityKwh,
  );
  return {
    capacityKwh,
    uncertaintyKwh: Math.max(
      (MEDIAN_MARGIN * scatterKwh) / Math.sqrt(days.length),
      LEAST_UNCERTAINTY * capacityKwh,
    ),
  };
}

function retentionSince(firstDays, current) {
  if (firstDays.length < MIN_DAYS) {
    return null;
  }
  const first = capacityOver(firstDays);
  const pctPerKwh = 100 / first.capacityKwh;
  return {
    pct: current.capacityKwh * pctPerKwh,
    uncertaintyPct:
      Math.hypot(first.uncertaintyKwh, current.uncertaintyKwh) * pctPerKwh,
    firstKwh: first.capacityKwh,
    sinceMs: firstDays[0].atMs,
  };
}

/**
 * Today's capacity from the `latest` days, and what share that is of the `earliest` days'.
 * The two lists may overlap. `estimate` and its `retention` are null until there are enough days.
 */
export function assessHealth({ earliest, latest }) {
  const recent = leadingDays([...latest].reverse());
  if (recent.length < MIN_DAYS) {
    return { dayCount: recent.length, estimate: null };
  }
  const current = capacityOver(recent);
  const fromMs = recent.at(-1).atMs;
  const longBefore = earliest.filter(
    ({ atMs }) => fromMs - atMs >= COMPARED_AFTER_DAYS * DAY_MS,
  );
  return {
    dayCount: recent.length,
    estimate: {
      ...current,
      fullRangeKm: median(recent.map(day => day.fullRangeKm)),
      fromMs,
      toMs: recent[0].atMs,
      retention: retentionSince(leadingDays(longBefore), current),
    },
  };
}
