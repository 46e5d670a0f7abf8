import { clock } from '@/device/clock';
import { readValue, writeValue } from '@/device/keyValue';
import { apiError } from '@/models/status/apiErrors';
import { formatMoment, MINUTE_MS } from '@/utils/time';
import { accountChanged } from './accountService';

const KEY = 'backOff';
const SHORTEST_WAIT_MS = MINUTE_MS;

async function startWaiting(waitMs) {
  await writeValue(KEY, { fromMs: clock.now(), waitMs });
  accountChanged.emit();
}

/** When the wait that a 429 asked for ends, or null. It is stored, so it binds restarts and background work. */
export async function waitingUntilMs() {
  const { fromMs, waitMs } = (await readValue(KEY)) ?? { fromMs: 0, waitMs: 0 };
  if (clock.now() < fromMs) {
    // The clock was set back, which must not stretch the wait.
    await startWaiting(waitMs);
    return clock.now() + waitMs;
  }
  return clock.now() < fromMs + waitMs ? fromMs + waitMs : null;
}

async function refuseWhileWaiting() {
  const untilMs = await waitingUntilMs();
  if (untilMs !== null) {
    throw apiError('rateLimited', {
      message: `The car service asked the app to wait until ${formatMoment(untilMs, clock.now())}.`,
    });
  }
}

/** Makes a request unless a 429 still binds, and starts a wait if it meets one. */
export async function withinRateLimit(request) {
  await refuseWhileWaiting();
  try {
    return await request();
  } catch (error) {
    if (error.kind === 'rateLimited') {
      await startWaiting(Math.max(SHORTEST_WAIT_MS, error.waitMs));
    }
    throw error;
  }
}
