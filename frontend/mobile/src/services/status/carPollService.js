import { Mutex } from 'async-mutex';
import { fetchReading } from '@/api/carData';
import { clock } from '@/device/clock';
import { isForeground } from '@/device/foreground';
import { correctForSlowClock } from '@/models/status/readingOrder';
import {
  paceAfterFailure,
  paceAfterReading,
  paceWhileAsking,
} from '@/models/status/readPace';
import { readPolicy } from '@/models/status/readPolicy';
import { ownerDatabase as db } from '@/repositories/core/database';
import { readPaceRepository } from '@/repositories/status/readPaceRepository';
import { amendAccount } from '@/services/account/accountService';
import { refuseWhileWaiting } from '@/services/account/rateLimitService';
import { withFreshTokens } from '@/services/account/tokenRenewalService';
import { SECOND_MS } from '@/utils/time';
import { saveReading } from './readingService';
import { ifCarIsKept, makeRequest, whileFresh } from './requestService';
import { checkState } from './stateCheckService';
import { loadStoredStatus } from './storedStatusService';

const ONLINE_LASTS_MS = 30 * SECOND_MS;

const locks = new Map();

/** One poll of a car at a time, so that two causes never make two reads. */
export function withCarLock(vehicleId, work) {
  if (!locks.has(vehicleId)) {
    locks.set(vehicleId, new Mutex());
  }
  return locks.get(vehicleId).runExclusive(work);
}

async function requestReading(vehicleId, state, cause) {
  const request = () =>
    makeRequest(
      { vehicleId, kind: 'data', cause },
      whileFresh(state.checkedAtMs, ONLINE_LASTS_MS, fetchReading),
    );
  try {
    return await withFreshTokens(request);
  } catch (error) {
    if (!error.locationRefused) {
      throw error;
    }
    // The owner has withdrawn the position since signing in; the rest is still allowed.
    await amendAccount({ mayLocate: false });
    return request();
  }
}

// Marked, so that a later state check that goes well does not hide it.
function failReading(error) {
  throw Object.assign(error, { whileReading: true });
}

const savePace = (vehicleId, pace) =>
  db.commit(
    ifCarIsKept(vehicleId, [readPaceRepository.save({ vehicleId, ...pace })]),
  );

/** Reads a car whose `state` was just checked, if the policy agrees, and calls `onRead` as it starts. Resolves to whether it did. */
export async function readIfDue(vehicleId, state, cause, onRead) {
  const { pace, reading: previous } = await loadStoredStatus({
    vehicleId,
    isDemo: false,
  });
  const nowMs = clock.now();
  const facts = { vin: vehicleId, state, pace, previous, nowMs, cause };
  if (!readPolicy(facts).read || !isForeground()) {
    return false;
  }
  await refuseWhileWaiting({ kind: 'data', vehicleId });

  onRead?.();
  await savePace(vehicleId, paceWhileAsking(facts));
  const reading = await requestReading(vehicleId, state, cause).catch(
    async error => {
      await savePace(vehicleId, paceAfterFailure(facts, error.kind));
      failReading(error);
    },
  );
  await saveReading(correctForSlowClock(reading, facts)).catch(failReading);
  await savePace(vehicleId, {
    ...paceAfterReading({ ...facts, reading }),
    carTimeMs: reading.takenAtMs,
  });
  return true;
}

export const checkStateWithRenewal = (vehicleId, cause) =>
  withFreshTokens(() => checkState(vehicleId, cause));

/** Checks the state, then reads if that is due. `cause` is 'opening', 'open' for the timer, or 'refresh'. */
export const pollCar = (vehicleId, cause, onRead) =>
  withCarLock(vehicleId, async () => {
    const state = await checkStateWithRenewal(vehicleId, cause);
    return {
      carState: state.carState,
      read: await readIfDue(vehicleId, state, cause, onRead),
    };
  });
