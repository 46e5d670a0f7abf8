import { Mutex } from 'async-mutex';
import { clock } from '@/device/clock';
import { cachePath, writeFile } from '@/device/files';
import { readValue, writeValue } from '@/device/keyValue';
import { shareFiles } from '@/device/share';
import { describeSystem, onUncaughtError } from '@/device/system';
import { logText, withError } from '@/models/log/entries';
import { errorLogged } from '@/utils/errors';
import { createSignal } from '@/utils/signal';
import { version } from '../../../package.json';

// Not in the database, whose failures it has to record.
const KEY = 'log';
const turn = new Mutex();

export const logChanged = createSignal();

/** Newest first. */
export const loadLog = async () => (await readValue(KEY)) ?? [];

const update = change =>
  turn.runExclusive(async () => {
    await writeValue(KEY, change(await loadLog()));
    logChanged.emit();
  });

// A log that cannot be written has nowhere to say so.
const record = error =>
  Promise.allSettled([
    update(entries => withError(entries, error, clock.now())),
  ]);

/** From now on, every caught or unhandled error is kept. */
export function startLog() {
  errorLogged.listen(record);
  onUncaughtError(record);
}

export const clearLog = () => update(() => []);

export async function shareLog() {
  const path = cachePath('ev-telemetry-log.txt');
  await writeFile(
    path,
    logText(await loadLog(), `EV Telemetry ${version} on ${describeSystem()}`),
    'utf8',
  );
  await shareFiles({
    paths: [path],
    mimeType: 'text/plain',
    title: 'EV Telemetry problem log',
  });
}
