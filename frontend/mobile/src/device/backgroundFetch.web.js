import { logError } from '@/utils/errors';
import { MINUTE_MS } from '@/utils/time';
import { isForeground } from './foreground';

// A little over the 15 minutes within which a check is skipped.
const EVERY_MS = 16 * MINUTE_MS;

/** A page's background is the time for which its tab is hidden. */
export function runPeriodically(work) {
  setInterval(() => isForeground() || work().catch(logError), EVERY_MS);
}
