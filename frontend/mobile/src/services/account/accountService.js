// What the phone holds of the car account. The tokens are in the keychain, and nowhere else.
import { Mutex } from 'async-mutex';
import { eraseSecret, readSecret, writeSecret } from '@/device/keychain';
import { readValue, writeValue } from '@/device/keyValue';
import { apiError } from '@/models/status/apiErrors';
import { createSignal } from '@/utils/signal';

const KEY = 'account';
const turn = new Mutex();

export const accountChanged = createSignal();

/** `status` is 'linked', 'signedOut' or 'reconnect'. It rules, because an iPhone's keychain outlives the app. */
export const loadAccount = async () =>
  (await readValue(KEY)) ?? { status: 'signedOut' };

async function store(account) {
  await writeValue(KEY, account);
  accountChanged.emit();
}

async function close(status) {
  await eraseSecret();
  await store({ status });
}

async function readAccess() {
  const account = await loadAccount();
  if (account.status !== 'linked') {
    throw apiError(account.status);
  }
  const tokens = JSON.parse(await readSecret());
  if (tokens === null) {
    await close('reconnect');
    throw apiError('reconnect');
  }
  return { ...account, ...tokens };
}

/** The account with its tokens, for one call. */
export const loadAccess = () => turn.runExclusive(readAccess);

export const openAccount = ({ tokens, ...account }) =>
  turn.runExclusive(async () => {
    await writeSecret(JSON.stringify(tokens));
    await store({ ...account, status: 'linked' });
  });

/** Changes `region` or `mayLocate`. */
export const amendAccount = changes =>
  turn.runExclusive(async () =>
    store({ ...(await loadAccount()), ...changes }),
  );

export const closeAccount = () => turn.runExclusive(() => close('signedOut'));

/** Keeps the pair that a refresh gave, or null for a refusal, unless the owner has signed out or in meanwhile. */
export const settleRenewal = (usedRefreshToken, tokens) =>
  turn.runExclusive(async () => {
    if ((await readAccess()).refreshToken === usedRefreshToken) {
      await (tokens ? writeSecret(JSON.stringify(tokens)) : close('reconnect'));
    }
  });
