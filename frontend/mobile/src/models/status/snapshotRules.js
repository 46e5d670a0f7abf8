import { estimateCapacityKwh } from '@/models/history/capacity';
import { MINUTE_MS } from '@/utils/time';

/** No two snapshots of a car are closer than this. */
export const SNAPSHOT_SPACING_MS = 5 * MINUTE_MS;

/** A reading as it is stored: with what can be worked out from it alone. */
export const withEstimates = reading => ({
  ...reading,
  batteryCapKwhEst: estimateCapacityKwh(reading),
});
