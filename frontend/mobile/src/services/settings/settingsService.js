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

const update = changesTo =>
  turn.runExclusive(async () => {
    const settings = await loadSettings();
    await writeValue(KEY, { ...settings, ...changesTo(settings) });
    settingsChanged.emit();
  });

/** Replaces the top-level settings named in `changes`. */
export const saveSettings = changes => update(() => changes);

export const chooseUnit = (quantity, unit) =>
  update(({ units }) => ({ units: { ...units, [quantity]: unit } }));
