import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'car-account';

export async function readSecret() {
  const entry = await getGenericPassword({ service });
  return entry ? entry.password : null;
}

export const writeSecret = secret =>
  setGenericPassword('owner', secret, {
    service,
    // Open to the background check on a locked phone, and left out of every backup.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });

export const eraseSecret = () => resetGenericPassword({ service });
