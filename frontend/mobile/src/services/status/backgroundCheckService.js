import { clock } from '@/device/clock';
import { isForeground } from '@/device/foreground';
import { ownerDatabase as db } from '@/repositories/core/database';
import { carRequestRepository } from '@/repositories/status/carRequestRepository';
import { loadAccess, loadAccount } from '@/services/account/accountService';
import { loadGarage } from '@/services/garage/garageService';
import { logError } from '@/utils/errors';
import { MINUTE_MS } from '@/utils/time';
import { checkState } from './stateCheckService';
import { updateStatusNotice } from './statusNoticeService';

// The system may start runs in quick succession, as when the job is scheduled anew.
const SHORTEST_GAP_MS = 15 * MINUTE_MS;

async function wasJustChecked(vehicleId) {
  const last = await carRequestRepository.newest(db, {
    vehicleId,
    kind: 'state',
    cause: 'background',
    afterMs: clock.now() - SHORTEST_GAP_MS,
    untilMs: clock.now(),
  });
  return last !== null;
}

/** The car's state, or null. An expired token waits for the owner to open the app. */
async function checkIfPossible(vehicleId) {
  try {
    const { expiresAtMs } = await loadAccess();
    return expiresAtMs > clock.now()
      ? await checkState(vehicleId, 'background')
      : null;
  } catch (error) {
    logError(error);
    return null;
  }
}

/** All that background work does about the cars: a state check of each, and the notice that follows from it. */
export async function runBackgroundCheck() {
  const { followed, settings } = await loadGarage();
  if ((await loadAccount()).status !== 'linked') {
    return;
  }
  for (const vehicle of followed) {
    if (!(await wasJustChecked(vehicle.id))) {
      const state = await checkIfPossible(vehicle.id);
      if (settings.statusNotices && !isForeground()) {
        await updateStatusNotice(vehicle, state).catch(logError);
      }
    }
  }
}
