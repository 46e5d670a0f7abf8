import { logError } from '@/utils/errors';
import { MINUTE_MS } from '@/utils/time';
import { isForeground } from './foreground';

/** A page's background is the time for which its tab is hidden. */
export function runPeriodically(work) {
  setInterval(() => isForeground() || work().catch(logError), 16 * MINUTE_MS);
}
