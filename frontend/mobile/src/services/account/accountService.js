// What the phone holds of the car account. The tokens are in the keychain, and nowhere else.
import { Mutex } from 'async-mutex';
import { isForeground } from '@/device/foreground';
import { eraseSecret, readSecret, writeSecret } from '@/device/keychain';
import { readValue, writeValue } from '@/device/keyValue';
import { apiError } from '@/models/status/apiErrors';
import { logError } from '@/utils/errors';
import { createSignal } from '@/utils/signal';

const KEY = 'account';
const STATUSES = ['linked', 'signedOut', 'reconnect'];
const lock = new Mutex();

export const accountChanged = createSignal();

/** The account's `status` counts, whatever the keychain holds: an iPhone's keychain outlives the app. */
export async function loadAccount() {
  const account = await readValue(KEY);
  return STATUSES.includes(account?.status) ? account : { status: 'signedOut' };
}

async function store(account) {
  await writeValue(KEY, account);
  accountChanged.emit();
}

async function amend(changes) {
  const account = await loadAccount();
  if (Object.keys(changes).some(name => changes[name] !== account[name])) {
    await store({ ...account, ...changes });
  }
}

const eraseTokens = () => eraseSecret().catch(logError);

async function close(status) {
  await eraseTokens();
  await store({ status });
}

async function readTokens() {
  try {
    return JSON.parse(await readSecret());
  } catch (error) {
    // JSON's own error would quote the tokens.
    logError(
      error instanceof SyntaxError
        ? new Error('The stored tokens are damaged.')
        : error,
    );
    return null;
  }
}

async function readAccess() {
  const account = await loadAccount();
  if (account.status !== 'linked') {
    throw apiError(account.status);
  }
  const tokens = await readTokens();
  if (tokens === null) {
    // In the background, the keychain may only be shut until the phone is first unlocked.
    if (isForeground()) {
      await close('reconnect');
    }
    throw apiError('reconnect');
  }
  return { ...account, ...tokens };
}

/** The account with its tokens, for one call. */
export const loadAccess = () => lock.runExclusive(readAccess);

export const openAccount = ({ tokens, ...account }) =>
  lock.runExclusive(async () => {
    await writeSecret(JSON.stringify(tokens));
    await store({ ...account, status: 'linked', refusedRenewals: 0 });
  });

/** Changes `region`, `mayLocate` or `refusedRenewals`. */
export const amendAccount = changes => lock.runExclusive(() => amend(changes));

export const closeAccount = () => lock.runExclusive(() => close('signedOut'));

/** Repeats the delete that the keychain may have rejected when the account was closed. */
export const eraseLeftoverTokens = () =>
  lock.runExclusive(async () => {
    if ((await loadAccount()).status !== 'linked') {
      await eraseTokens();
    }
  });

/** Keeps the `{tokens, mayLocate}` that a refresh gave, or null for a refusal, unless the owner has signed out or in meanwhile. */
export const saveRenewal = (usedRefreshToken, renewal) =>
  lock.runExclusive(async () => {
    if ((await readAccess()).refreshToken !== usedRefreshToken) {
      return;
    }
    if (renewal === null) {
      return close('reconnect');
    }
    await writeSecret(JSON.stringify(renewal.tokens));
    await amend({ mayLocate: renewal.mayLocate, refusedRenewals: 0 });
  });
