import { Mutex } from 'async-mutex';
import { fetchReading } from '@/api/carData';
import { clock } from '@/device/clock';
import { isForeground } from '@/device/foreground';
import {
  paceAfterFailure,
  paceAfterReading,
  readPolicy,
} from '@/models/status/readPolicy';
import { ownerDatabase as db } from '@/repositories/core/database';
import { readPaceRepository } from '@/repositories/status/readPaceRepository';
import { amendAccount, loadAccount } from '@/services/account/accountService';
import { withFreshTokens } from '@/services/account/tokenRenewalService';
import { SECOND_MS } from '@/utils/time';
import { saveReading } from './readingService';
import { ifCarIsKept, makeRequest, whileFresh } from './requestService';
import { checkState } from './stateCheckService';
import { loadStoredStatus } from './storedStatusService';

const ONLINE_LASTS_MS = 30 * SECOND_MS;

const turns = new Map();

/** One poll of a car at a time, so that two causes never make two reads. */
export function withCarLock(vehicleId, work) {
  if (!turns.has(vehicleId)) {
    turns.set(vehicleId, new Mutex());
  }
  return turns.get(vehicleId).runExclusive(work);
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
    if (error.kind !== 'missingScope' || !(await loadAccount()).mayLocate) {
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

/** Reads a car whose `state` was just checked, if the policy agrees. Resolves to whether it did. */
export async function readIfDue(vehicleId, state, cause) {
  const { pace, reading: previous } = await loadStoredStatus({
    vehicleId,
    isDemo: false,
  });
  const nowMs = clock.now();
  const { read } = readPolicy({
    vin: vehicleId,
    state,
    pace,
    nowMs,
    prompted: cause !== 'open',
  });
  if (!read || !isForeground()) {
    return false;
  }
  const keepPace = next =>
    db.commit(
      ifCarIsKept(vehicleId, [readPaceRepository.save({ vehicleId, ...next })]),
    );

  // Until it is answered the read counts as failed, so quitting in mid-request earns no second one.
  await keepPace(paceAfterFailure({ pace, nowMs }));
  const reading = await requestReading(vehicleId, state, cause).catch(
    async error => {
      await keepPace(paceAfterFailure({ pace, nowMs, kind: error.kind }));
      failReading(error);
    },
  );
  await saveReading(reading).catch(failReading);
  await keepPace(paceAfterReading({ pace, state, previous, reading, nowMs }));
  return true;
}

export const checkStateWithRenewal = (vehicleId, cause) =>
  withFreshTokens(() => checkState(vehicleId, cause));

/** Checks the state, then reads if that is due. `cause` is 'open', or 'refresh' for the owner's tap. */
export const pollCar = (vehicleId, cause) =>
  withCarLock(vehicleId, async () => {
    const state = await checkStateWithRenewal(vehicleId, cause);
    return {
      carState: state.carState,
      read: await readIfDue(vehicleId, state, cause),
    };
  });
