// Foreground access to the car service. Background code must not import this: it renews tokens.
import { Mutex } from 'async-mutex';
import { refreshTokens } from '@/api/tokenBroker';
import { clock } from '@/device/clock';
import { isForeground } from '@/device/foreground';
import { apiError } from '@/models/status/apiErrors';
import { MINUTE_MS } from '@/utils/time';
import { amendAccount, loadAccess, settleRenewal } from './accountService';
import { withinRateLimit } from './rateLimitService';

// A refresh token works once, so renewals take turns.
const renewal = new Mutex();

async function askForNewPair(access) {
  if (!isForeground()) {
    throw apiError('withheld');
  }
  return refreshTokens(access).catch(error =>
    error.kind === 'reconnect' ? null : Promise.reject(error),
  );
}

const renew = stale =>
  renewal.runExclusive(async () => {
    const access = await loadAccess();
    if (access.accessToken === stale.accessToken) {
      await settleRenewal(
        access.refreshToken,
        await withinRateLimit(() => askForNewPair(access)),
      );
    }
  });

/** Runs `call` once the tokens are fresh, and once more if a renewal or another region can cure its failure. */
export async function withFreshTokens(call) {
  const stored = await loadAccess();
  if (stored.expiresAtMs - clock.now() < MINUTE_MS) {
    await renew(stored);
  }
  const access = await loadAccess();
  try {
    return await call();
  } catch (error) {
    if (error.kind === 'tokenRefused') {
      await renew(access);
    } else if (error.region && error.region !== access.region) {
      await amendAccount({ region: error.region });
    } else {
      throw error;
    }
    return call();
  }
}
