import { phoneState } from '../phoneState';

export const keychain = phoneState('keychain', () => ({ entries: new Map() }));

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export const getGenericPassword = async ({ service }) =>
  keychain.entries.get(service) ?? false;

export async function setGenericPassword(
  username,
  password,
  { service, storage },
) {
  keychain.entries.set(service, { username, password });
  return { service, storage };
}

export const resetGenericPassword = async ({ service }) =>
  keychain.entries.delete(service);
