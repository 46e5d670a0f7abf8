import { renewAgeingTokens } from '@/services/account/tokenRenewalService';
import { loadGarage } from '@/services/garage/garageService';
import { logError } from '@/utils/errors';
import { pollCar } from './carPollService';
import { forgetOldRequests } from './requestRecordService';
import { withdrawStatusNotices } from './statusNoticeService';

const pollQuietly = vehicleId => pollCar(vehicleId, 'opening').catch(logError);

/** All that follows from the owner opening the app. `pollOne(vehicleId)` polls a car and deals with its errors. */
export async function pollOnOpening(pollOne = pollQuietly) {
  const { followed } = await loadGarage();
  // The readings come first, because the owner is waiting for them.
  await Promise.all(followed.map(({ id }) => pollOne(id)));
  if (followed.length > 0) {
    await renewAgeingTokens().catch(logError);
  }
  await withdrawStatusNotices();
  await forgetOldRequests();
}
