import { fetchCars } from '@/api/carState';
import { askForCode } from '@/api/signInPage';
import { exchangeCode } from '@/api/tokenBroker';
import { UserFacingError } from '@/utils/errors';
import { loadAccess, openAccount } from './accountService';
import { withinRateLimit } from './rateLimitService';
import { withFreshTokens } from './tokenRenewalService';

/** Resolves to whether the owner finished signing in. */
export async function signIn() {
  const grant = await askForCode();
  if (grant === null) {
    return false;
  }
  const account = await exchangeCode(grant.code, grant.codeVerifier).catch(
    error => {
      throw error.kind === 'reconnect'
        ? new UserFacingError(
            'The sign-in expired before it was finished. Try again.',
          )
        : error;
    },
  );
  await openAccount(account);
  return true;
}

export const listAccountCars = () =>
  withFreshTokens(() =>
    withinRateLimit({ kind: 'list' }, async () =>
      fetchCars(await loadAccess()),
    ),
  );
