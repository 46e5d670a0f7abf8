import AsyncStorage from '@react-native-async-storage/async-storage';
import { logError } from '@/utils/errors';
import { createSignal } from '@/utils/signal';

const SET_ASIDE = 'damaged:';

export const damagedKeysChanged = createSignal();

async function setAside(key, text) {
  await AsyncStorage.setItem(SET_ASIDE + key, text);
  // Another reader may have got here first, and stored a good value since.
  if ((await AsyncStorage.getItem(key)) === text) {
    await AsyncStorage.removeItem(key);
  }
  damagedKeysChanged.emit();
}

/** The stored JSON value, or null. One that cannot be read counts as never stored, and joins `damagedKeys`. */
export async function readValue(key) {
  const text = await AsyncStorage.getItem(key);
  try {
    return JSON.parse(text);
  } catch (error) {
    logError(error);
    await setAside(key, text);
    return null;
  }
}

export const writeValue = (key, value) =>
  AsyncStorage.setItem(key, JSON.stringify(value));

export const damagedKeys = async () =>
  (await AsyncStorage.getAllKeys())
    .filter(key => key.startsWith(SET_ASIDE))
    .map(key => key.slice(SET_ASIDE.length));

export async function forgetDamagedKeys() {
  for (const key of await damagedKeys()) {
    await AsyncStorage.removeItem(SET_ASIDE + key);
  }
  damagedKeysChanged.emit();
}
