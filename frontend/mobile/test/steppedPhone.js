// One phone, whose requests and timers hang until a step lets them through. It notes each breach of the app's promises.
import { configureStore } from '@reduxjs/toolkit';
import { clock } from '@/device/clock';
import { isForeground } from '@/device/foreground';
import { API_ERRORS } from '@/models/status/apiErrors';
import { liveSlice } from '@/store/slices/liveSlice';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';
import { setAppState } from './appState';
import { startCarCloud } from './carCloud';
import { sqliteDisk } from './sqliteModule';

const KILLED = Object.assign(new Error('The app was closed.'), {
  kind: 'withheld',
});

const within = (spanMs, fromMs, atMs) =>
  atMs >= fromMs && atMs < fromMs + spanMs;

function breachesBy(phone, { kind, vin, atMs }) {
  const justSeenOnline =
    Math.abs(atMs - phone.seenOnlineAtMs[vin]) <= 30 * SECOND_MS;
  return [
    kind === 'wake' &&
      !(phone.confirmations[vin]-- > 0) &&
      'wake without confirmation',
    kind === 'data' &&
      !justSeenOnline &&
      'data request to a car not just seen online',
    kind !== 'state' && !isForeground() && `${kind} request in the background`,
    phone.signedOut && `${kind} request after sign-out`,
    within(MINUTE_MS, phone.limitedAtMs, atMs) &&
      `${kind} request within a minute of a 429`,
  ].filter(Boolean);
}

function answer(phone, { kind, vin, atMs }, reply) {
  const fault = phone.faults.shift();
  if (fault === 'no network') {
    return Promise.reject(new Error('ENOTFOUND'));
  }
  if (fault === 'other car') {
    const other = Object.values(phone.cloud.cars).find(
      car => car.profile.vin !== vin,
    );
    return { status: 200, data: { response: other.data() ?? other.summary() } };
  }
  if (fault?.status === 429) {
    phone.limitedAtMs = phone.nowMs;
  }
  if (!fault && kind === 'state' && reply.data.response.state === 'online') {
    phone.seenOnlineAtMs[vin] = atMs;
  }
  return fault ?? reply;
}

const createLiveStore = () =>
  configureStore({
    reducer: { live: liveSlice.reducer },
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }),
  });

/** `faults` queues what the next replies become: 'no network', 'other car' or `{status, headers}`. */
export function createSteppedPhone(profiles) {
  const phone = {
    nowMs: new Date(2026, 5, 1, 14).getTime(),
    store: createLiveStore(),
    shown: profiles[0].vin,
    signedOut: false,
    hanging: [],
    faults: [],
    confirmations: {},
    seenOnlineAtMs: {},
    limitedAtMs: -Infinity,
    breaches: [],
    running: 0,
    statements: 0,
    noteError(error) {
      // The keychain's errors have a code.
      if (!(error.kind in API_ERRORS || error.code?.startsWith('E_'))) {
        phone.breaches.push(error.stack);
      }
    },
  };
  const hang = outcome =>
    new Promise((resolve, reject) =>
      phone.hanging.push({ go: () => resolve(outcome()), reject }),
    );

  clock.now = () => phone.nowMs;
  clock.sleep = ms => hang(() => (phone.nowMs += ms));
  sqliteDisk.beforeStatement = () => phone.statements++;
  phone.cloud = startCarCloud(profiles);
  phone.cloud.intercept = (request, reply) => {
    phone.breaches.push(...breachesBy(phone, request));
    return hang(() => answer(phone, request, reply));
  };
  return phone;
}

/** Lets the services run until all of them have finished or hang. */
async function settle(phone) {
  for (let quietTurns = 0; quietTurns < 2 && phone.running > 0; quietTurns++) {
    const before = phone.statements;
    await new Promise(setImmediate);
    quietTurns = phone.statements === before ? quietTurns : -1;
  }
}

/** The services keep nothing in memory but their locks, so a restart is the end of all that hangs. */
export async function restart(phone) {
  setAppState('background');
  while (phone.running > 0) {
    phone.hanging.splice(0).forEach(({ reject }) => reject(KILLED));
    await settle(phone);
  }
  phone.confirmations = {};
  setAppState('active');
}

/** Starts `action`, then lets through up to `answers` of whatever hangs. */
export async function takeStep(phone, action, answers) {
  phone.running++;
  Promise.resolve(action())
    .catch(phone.noteError)
    .finally(() => phone.running--);
  await settle(phone);
  for (let count = 0; count < answers && phone.hanging.length > 0; count++) {
    phone.hanging.shift().go();
    await settle(phone);
  }
}
