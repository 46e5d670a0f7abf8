import { Mutex } from 'async-mutex';
import { readValue, writeValue } from '@/device/keyValue';
import { deviceLocale } from '@/device/locale';
import { defaultSettings } from '@/models/settings/defaultSettings';
import { createSignal } from '@/utils/signal';

const KEY = 'settings';
const defaults = defaultSettings(deviceLocale());
const turn = new Mutex();

export const settingsChanged = createSignal();

export const loadSettings = async () => ({
  ...defaults,
  ...(await readValue(KEY)),
});

/** Replaces the top-level settings named in `changes`. */
export const saveSettings = changes =>
  turn.runExclusive(async () => {
    await writeValue(KEY, { ...(await loadSettings()), ...changes });
    settingsChanged.emit();
  });
