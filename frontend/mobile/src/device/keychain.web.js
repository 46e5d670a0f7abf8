import { createStore, del, get, set } from 'idb-keyval';

const ENTRY = 'car-account';
const CIPHER = 'AES-GCM';
const store = createStore('keychain', 'secrets');

export async function readSecret() {
  const entry = await get(ENTRY, store);
  if (!entry) {
    return null;
  }
  const { key, iv, sealed } = entry;
  return new TextDecoder().decode(
    await crypto.subtle.decrypt({ name: CIPHER, iv }, key, sealed),
  );
}

export async function writeSecret(secret) {
  const extractable = false;
  const key = await crypto.subtle.generateKey(
    { name: CIPHER, length: 256 },
    extractable,
    ['encrypt', 'decrypt'],
  );
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const sealed = await crypto.subtle.encrypt(
    { name: CIPHER, iv },
    key,
    new TextEncoder().encode(secret),
  );
  await set(ENTRY, { key, iv, sealed }, store);
}

export const eraseSecret = () => del(ENTRY, store);
