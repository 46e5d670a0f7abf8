// The covariance assumes an ordinary road and a firm mount. While fixes arrive, that is put to the
// test: each forecast from some seconds ago is compared with the speed as it turned out.
import { SECOND_MS } from '@/utils/time';

const HORIZON_MS = 6 * SECOND_MS;
const AVERAGED_FIXES = 40;
const MOVING_MPS = 1;

/** Measures how fast the speed goes wrong when the accelerometer alone carries it. */
export function createForecastError() {
  let pending = [];
  let count = 0;
  let meanSquare = 0;

  return {
    rmsMps2: () => Math.sqrt(meanSquare),

    /** Takes the `{atMs, speedAt, isLearnt}` that follows each fix. */
    add(forecast) {
      const { atMs } = forecast;
      const isDue = old => atMs - old.atMs >= HORIZON_MS;
      const due = pending.findLast(isDue);
      pending = [...pending.filter(old => !isDue(old)), forecast];

      const speedMps = forecast.speedAt(atMs);
      if (due?.isLearnt && speedMps > MOVING_MPS) {
        const seconds = (atMs - due.atMs) / SECOND_MS;
        const errorMps2 = (due.speedAt(atMs) - speedMps) / seconds;
        count = Math.min(count + 1, AVERAGED_FIXES);
        meanSquare += (errorMps2 ** 2 - meanSquare) / count;
      }
    },
  };
}
