// Foreground access to the car service. Background code must not import this: it renews tokens.
import { Mutex } from 'async-mutex';
import { refreshTokens } from '@/api/tokenBroker';
import { clock } from '@/device/clock';
import { isForeground } from '@/device/foreground';
import { apiError } from '@/models/status/apiErrors';
import { MINUTE_MS } from '@/utils/time';
import { amendAccount, loadAccess, saveRenewal } from './accountService';
import { withinRateLimit } from './rateLimitService';

// Background checks stop when the token expires, so an opening gives them its whole life again.
const AGEING_AFTER_MS = 15 * MINUTE_MS;
// A refusal that gives no reason may be a passing fault, but not this many in a row.
const REFUSALS_BEFORE_RECONNECT = 3;

// A refresh token works once, so renewals take turns.
const lock = new Mutex();

async function countRefusal({ refusedRenewals = 0 }) {
  if (refusedRenewals + 1 >= REFUSALS_BEFORE_RECONNECT) {
    throw apiError('renewalRefused');
  }
  await amendAccount({ refusedRenewals: refusedRenewals + 1 });
}

/** `{tokens, mayLocate}`, or null if the sign-in has ended. */
async function askForRenewal(access) {
  if (!isForeground()) {
    throw apiError('withheld');
  }
  try {
    return await refreshTokens(access);
  } catch (error) {
    if (error.kind === 'reconnect') {
      return null;
    }
    if (error.refusedWithoutReason) {
      await countRefusal(access);
    }
    throw error;
  }
}

const renew = stale =>
  lock.runExclusive(() =>
    withinRateLimit({ kind: 'token' }, async () => {
      const access = await loadAccess();
      if (access.accessToken === stale.accessToken) {
        await saveRenewal(access.refreshToken, await askForRenewal(access));
      }
    }),
  );

/** Leaves expired tokens alone: the call that needed them has just tried. */
export async function renewAgeingTokens() {
  const access = await loadAccess();
  const { issuedAtMs = 0, expiresAtMs } = access;
  const nowMs = clock.now();
  if (nowMs < expiresAtMs && Math.abs(nowMs - issuedAtMs) >= AGEING_AFTER_MS) {
    await renew(access);
  }
}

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
