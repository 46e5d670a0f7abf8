import { sendWake } from '@/api/carWake';
import { clock } from '@/device/clock';
import { isForeground } from '@/device/foreground';
import { apiError, isOutage } from '@/models/status/apiErrors';
import { WAKE_MAY_HAVE_ARRIVED } from '@/models/status/requestRecord';
import { ownerDatabase as db } from '@/repositories/core/database';
import { carRequestRepository } from '@/repositories/status/carRequestRepository';
import { refuseWhileWaiting } from '@/services/account/rateLimitService';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';
import {
  checkStateWithRenewal,
  readIfDue,
  withCarLock,
} from './carPollService';
import { makeRequest, whileFresh } from './requestService';
import { loadStoredStatus } from './storedStatusService';

const CONFIRMATION_LASTS_MS = MINUTE_MS;
const CHECK_SPACING_MS = 3 * SECOND_MS;
// A wake takes 10 to 60 s.
const LONGEST_WAKE_MS = 75 * SECOND_MS;
// After this, a car that woke may be asleep again.
const STAYS_AWAKE_MS = 10 * MINUTE_MS;

// Never repeated, whatever it meets: the first may have reached the car.
const sendOneWake = (vehicleId, confirmedAtMs) =>
  makeRequest(
    { vehicleId, kind: 'wake', cause: 'wake' },
    whileFresh(confirmedAtMs, CONFIRMATION_LASTS_MS, sendWake),
  ).catch(error => {
    // A car that is slow to answer may be waking all the same.
    if (error.kind !== 'carSilent') {
      throw error.kind === 'missingScope' ? apiError('wakeNotAllowed') : error;
    }
  });

/** The car's state once it is online, or null if the time ran out while the owner was away. */
async function awaitOnline(vehicleId, sentAtMs) {
  for (let checks = 1; ; checks++) {
    // Counting the checks ends the wait whatever is done to the clock.
    const waitedMs = Math.max(
      clock.now() - sentAtMs,
      checks * CHECK_SPACING_MS,
    );
    const isLast = waitedMs >= LONGEST_WAKE_MS;
    if (isForeground() && waitedMs < STAYS_AWAKE_MS) {
      // If the last check fails too, nothing is known of the car: the failure is the service's.
      const state = await checkStateWithRenewal(vehicleId, 'wake').catch(
        error =>
          isOutage(error.kind) && !isLast ? null : Promise.reject(error),
      );
      if (state?.carState === 'online') {
        return state;
      }
      if (isLast) {
        throw apiError('wakeTimedOut');
      }
    } else if (isLast) {
      return null;
    }
    await clock.sleep(CHECK_SPACING_MS);
  }
}

const readWokenCar = async (vehicleId, state, onRead) => ({
  carState: state?.carState ?? null,
  read: await readIfDue(vehicleId, state, 'wake', onRead),
});

/** Sends one wake, waits for the car and reads it. Call it only from the owner's confirmation. */
export function wakeConfirmedCar(vehicleId, onRead) {
  const confirmedAtMs = clock.now();
  return withCarLock(vehicleId, async () => {
    // A car that may not be read would be woken for nothing.
    await refuseWhileWaiting({ kind: 'data', vehicleId });
    let state = await checkStateWithRenewal(vehicleId, 'wake');
    if (state.carState !== 'online') {
      const sentAtMs = clock.now();
      await sendOneWake(vehicleId, confirmedAtMs);
      await clock.sleep(CHECK_SPACING_MS);
      state = await awaitOnline(vehicleId, sentAtMs);
    }
    return readWokenCar(vehicleId, state, onRead);
  });
}

/** When a wake was sent whose outcome the owner did not stay for, or null. */
export async function unfinishedWakeAtMs(vehicleId) {
  const wake = await carRequestRepository.newest(db, {
    vehicleId,
    kind: 'wake',
    cause: 'wake',
    afterMs: clock.now() - STAYS_AWAKE_MS,
    untilMs: clock.now(),
  });
  if (!WAKE_MAY_HAVE_ARRIVED.includes(wake?.result)) {
    return null;
  }
  const { state, pace } = await loadStoredStatus({ vehicleId, isDemo: false });
  const wasRead = pace?.askedAtMs >= wake.atMs;
  const timedOut =
    state?.restedAtMs >= wake.atMs + LONGEST_WAKE_MS - CHECK_SPACING_MS;
  return wasRead || timedOut ? null : wake.atMs;
}

/** Waits on for such a wake and reads the car. It sends no wake. */
export const resumeWake = (vehicleId, sentAtMs, onRead) =>
  withCarLock(vehicleId, async () =>
    readWokenCar(vehicleId, await awaitOnline(vehicleId, sentAtMs), onRead),
  );
