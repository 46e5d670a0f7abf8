import { WHEELS } from '@/models/status/reading';
import { OPEN } from './episode';
import { reviewLeak } from './leakEpisode';
import { LEAK_WINDOW_MS } from './leakRule';
import { reviewLow } from './lowEpisode';
import { sampleOf, trackOf } from './tireTrack';

const REVIEWS = { slowLeak: reviewLeak, low: reviewLow };

const newAlert = ({ vehicleId, takenAtMs, tirePsi }, wheel, kind) => ({
  id: [vehicleId, wheel, kind, takenAtMs].join('-'),
  vehicleId,
  wheel,
  kind,
  detectedAtMs: takenAtMs,
  dismissed: false,
  ...OPEN,
  tirePsi,
  lostPsi: null,
  lostOverMs: null,
  limitPsi: null,
});

/**
 * What the newest of a car's `readings` does to its `alerts`, both oldest first:
 * the alerts that it `raised`, the earlier ones that it `changed`, and those `withdrawn` as false alarms.
 */
export function reviewTires(readings, alerts) {
  const reading = readings.at(-1);
  const raised = [];
  const changed = [];
  const withdrawn = [];
  for (const wheel of WHEELS) {
    const now = sampleOf(reading.tirePsi, wheel, reading.takenAtMs);
    const track = trackOf(readings, wheel, now.atMs - LEAK_WINDOW_MS);
    for (const [kind, review] of Object.entries(REVIEWS)) {
      const last = alerts.findLast(
        alert => alert.wheel === wheel && alert.kind === kind,
      );
      const { raise, change, resolve, withdraw } =
        review(last, { reading, wheel, now, track }) ?? {};
      if (raise) {
        raised.push({ ...newAlert(reading, wheel, kind), ...raise });
      } else if (change) {
        changed.push({ ...last, ...change });
      } else if (resolve) {
        changed.push({
          ...last,
          resolvedAtMs: reading.takenAtMs,
          resolvedTirePsi: reading.tirePsi,
        });
      } else if (withdraw) {
        withdrawn.push(last);
      }
    }
  }
  return { raised, changed, withdrawn };
}
