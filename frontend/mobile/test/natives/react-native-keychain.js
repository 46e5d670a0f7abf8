import { phoneState } from '../phoneState';

/** `rejects` maps 'get' or 'reset' to the library's error code, such as E_INTERNAL_ERROR for what Android cannot decrypt. */
export const keychain = phoneState('keychain', () => ({
  entries: new Map(),
  rejects: {},
}));

function rejectIfSet(call) {
  const code = keychain.rejects[call];
  if (code) {
    throw Object.assign(new Error(`The keychain failed: ${code}`), { code });
  }
}

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export async function getGenericPassword({ service }) {
  rejectIfSet('get');
  return keychain.entries.get(service) ?? false;
}

export async function setGenericPassword(
  username,
  password,
  { service, storage },
) {
  keychain.entries.set(service, { username, password });
  return { service, storage };
}

export async function resetGenericPassword({ service }) {
  rejectIfSet('reset');
  keychain.entries.delete(service);
  return true;
}
