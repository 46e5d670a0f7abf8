import { Mutex } from 'async-mutex';
import { clock } from '@/device/clock';
import { readValue, writeValue } from '@/device/keyValue';
import { apiError } from '@/models/status/apiErrors';
import {
  describeWait,
  runningWaits,
  waitEndsAtMs,
} from '@/models/status/rateLimit';
import { accountChanged } from './accountService';

const KEY = 'backOff';
const lock = new Mutex();

async function store(waits) {
  await writeValue(KEY, waits);
  accountChanged.emit();
  return waits;
}

async function readWaits() {
  // The first release stored a single wait.
  const waits = runningWaits([await readValue(KEY)].flat(), clock.now());
  const nowMs = clock.now();
  // A clock that was set back must not stretch a wait.
  return waits.some(({ fromMs }) => fromMs > nowMs)
    ? store(
        waits.map(wait => ({ ...wait, fromMs: Math.min(wait.fromMs, nowMs) })),
      )
    : waits;
}

/** The waits that 429s have asked for. They are stored, so they bind restarts and background work. */
export const loadWaits = () => lock.runExclusive(readWaits);

const addWait = wait =>
  lock.runExclusive(async () => store([...(await readWaits()), wait]));

/** Leaves of a car's waits only the minute that binds every call. */
export const forgetWaitsOf = vehicleId =>
  lock.runExclusive(async () =>
    store(
      (await readWaits()).map(wait =>
        wait.vehicleId === vehicleId
          ? { fromMs: wait.fromMs, waitMs: 0 }
          : wait,
      ),
    ),
  );

export async function refuseWhileWaiting(call) {
  const endMs = waitEndsAtMs(await loadWaits(), call, clock.now());
  if (endMs !== null) {
    throw apiError('rateLimited', {
      message: describeWait(call.kind, endMs, clock.now()),
    });
  }
}

/** Makes the `request` for a call unless a 429 still binds it, and starts a wait if it meets one. */
export async function withinRateLimit(call, request) {
  await refuseWhileWaiting(call);
  try {
    return await request();
  } catch (error) {
    if (error.kind === 'rateLimited') {
      await addWait({ ...call, fromMs: clock.now(), waitMs: error.waitMs });
    }
    throw error;
  }
}
