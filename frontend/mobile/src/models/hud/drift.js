import { MINUTE_MS } from '@/utils/time';

export const DRIFT_PX = 5;

const swing = (nowMs, periodMinutes) =>
  Math.round(
    DRIFT_PX * Math.sin((2 * Math.PI * nowMs) / (periodMinutes * MINUTE_MS)),
  );

/** Where the whole picture stands, wandering too slowly to notice so that no line burns in. */
export const driftAt = nowMs => ({ x: swing(nowMs, 11), y: swing(nowMs, 17) });
