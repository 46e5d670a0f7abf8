import { sendWake } from '@/api/carWake';
import { clock } from '@/device/clock';
import { isForeground } from '@/device/foreground';
import { apiError, isOutage } from '@/models/status/apiErrors';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';
import {
  checkStateWithRenewal,
  readIfDue,
  withCarLock,
} from './carPollService';
import { makeRequest, whileFresh } from './requestService';

const CONFIRMATION_LASTS_MS = MINUTE_MS;
// A wake takes 10 to 60 s.
const CHECK_SPACING_MS = 3 * SECOND_MS;
const CHECKS = 25;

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

async function awaitOnline(vehicleId, asleep) {
  for (let check = 0; check < CHECKS; check++) {
    await clock.sleep(CHECK_SPACING_MS);
    if (!isForeground()) {
      return asleep;
    }
    const state = await checkStateWithRenewal(vehicleId, 'wake').catch(error =>
      isOutage(error.kind) ? asleep : Promise.reject(error),
    );
    if (state.carState === 'online') {
      return state;
    }
  }
  throw apiError('wakeTimedOut');
}

/** Sends one wake, waits for the car and reads it. Call it only from the owner's confirmation. */
export function wakeConfirmedCar(vehicleId) {
  const confirmedAtMs = clock.now();
  return withCarLock(vehicleId, async () => {
    let state = await checkStateWithRenewal(vehicleId, 'wake');
    if (state.carState !== 'online') {
      await sendOneWake(vehicleId, confirmedAtMs);
      state = await awaitOnline(vehicleId, state);
    }
    return {
      carState: state.carState,
      read: await readIfDue(vehicleId, state, 'wake'),
    };
  });
}
