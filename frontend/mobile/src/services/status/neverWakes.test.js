import fc from 'fast-check';
import { clock } from '@/device/clock';
import { isForeground } from '@/device/foreground';
import { writeValue } from '@/device/keyValue';
import { API_ERRORS } from '@/models/status/apiErrors';
import { ownerDatabase as db } from '@/repositories/core/database';
import { statementOn } from '@/repositories/core/repository';
import { closeAccount } from '@/services/account/accountService';
import { chooseVehicle } from '@/services/garage/garageService';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';
import { KM_PER_MILE } from '@/utils/units';
import { setAppState } from '@test/appState';
import {
  linkToCloud,
  MODEL_Y,
  OLD_MODEL_S,
  startCarCloud,
} from '@test/carCloud';
import { givenOwner, givenPaidPlan } from '@test/fixtures';
import { sqliteDisk } from '@test/sqliteModule';
import { runBackgroundCheck } from './backgroundCheckService';
import { pollCar } from './carPollService';
import { wakeConfirmedCar } from './wakeService';

const PROFILES = [MODEL_Y, OLD_MODEL_S];
const TABLES = [
  'snapshot',
  'latest_reading',
  'car_state',
  'read_pace',
  'car_request',
  'ledger_mark',
];
const KILLED = Object.assign(new Error('The app was closed.'), {
  kind: 'withheld',
});

/** One phone, whose requests and timers hang until a step lets them through. */
function createWorld() {
  const world = {
    nowMs: Date.UTC(2026, 5, 1),
    shown: MODEL_Y.vin,
    signedOut: false,
    hanging: [],
    faults: [],
    confirmations: { [MODEL_Y.vin]: 0, [OLD_MODEL_S.vin]: 0 },
    seenOnlineAtMs: {},
    breaches: [],
    running: 0,
  };
  const hang = outcome =>
    new Promise((resolve, reject) =>
      world.hanging.push({ go: () => resolve(outcome()), reject }),
    );

  clock.now = () => world.nowMs;
  clock.sleep = ms => hang(() => (world.nowMs += ms));
  world.cloud = startCarCloud(PROFILES);
  world.cloud.intercept = ({ kind, vin, atMs }, reply) => {
    const justSeenOnline =
      Math.abs(atMs - world.seenOnlineAtMs[vin]) <= 30 * SECOND_MS;
    const breaches = [
      kind === 'wake' &&
        --world.confirmations[vin] < 0 &&
        'wake without confirmation',
      kind === 'data' &&
        !justSeenOnline &&
        'data request to a car not just seen online',
      kind !== 'state' &&
        !isForeground() &&
        `${kind} request in the background`,
      world.signedOut && `${kind} request after sign-out`,
    ];
    world.breaches.push(...breaches.filter(Boolean));
    return hang(() => answer(world, { kind, vin, atMs }, reply));
  };
  return world;
}

function answer(world, { kind, vin, atMs }, reply) {
  const fault = world.faults.shift();
  if (fault === 'no network') {
    return Promise.reject(new Error('ENOTFOUND'));
  }
  if (fault === 'other car') {
    const other = Object.values(world.cloud.cars).find(
      car => car.profile.vin !== vin,
    );
    return { status: 200, data: { response: other.data() ?? other.summary() } };
  }
  if (!fault && kind === 'state' && reply.data.response.state === 'online') {
    world.seenOnlineAtMs[vin] = atMs;
  }
  return fault ? { status: fault } : reply;
}

const STEPS = {
  round: world => pollCar(world.shown, 'open'),
  refresh: world => pollCar(world.shown, 'refresh'),
  confirmWake(world) {
    world.confirmations[world.shown]++;
    return wakeConfirmedCar(world.shown);
  },
  backgroundTask: runBackgroundCheck,
  appState: (world, state) => setAppState(state),
  carState: (world, state) => world.cloud.cars[world.shown].setState(state),
  fault: (world, fault) => world.faults.push(fault),
  clockJump: (world, ms) => (world.nowMs += ms),
  switchCar(world, vin) {
    world.shown = vin;
    return chooseVehicle({ id: vin });
  },
  signOut(world) {
    world.signedOut = true;
    return closeAccount();
  },
  signIn(world) {
    world.signedOut = false;
    return linkToCloud();
  },
};

let statementCount = 0;

/** Lets the services run until all of them have finished or hang. */
async function settle(world) {
  for (let quietTurns = 0; quietTurns < 2 && world.running > 0; quietTurns++) {
    const before = statementCount;
    await new Promise(setImmediate);
    quietTurns = statementCount === before ? quietTurns : -1;
  }
}

// The services keep nothing in memory but their locks, so a restart is the end of all that hangs.
async function restart(world) {
  setAppState('background');
  while (world.running > 0) {
    world.hanging.splice(0).forEach(({ reject }) => reject(KILLED));
    await settle(world);
  }
  Object.keys(world.confirmations).forEach(
    vin => (world.confirmations[vin] = 0),
  );
  setAppState('active');
}

async function takeStep(world, [name, value], answers) {
  if (name === 'restart') {
    return restart(world);
  }
  world.running++;
  Promise.resolve(STEPS[name](world, value))
    .catch(
      error => error.kind in API_ERRORS || world.breaches.push(error.stack),
    )
    .finally(() => world.running--);
  await settle(world);
  for (let count = 0; count < answers && world.hanging.length > 0; count++) {
    world.hanging.shift().go();
    await settle(world);
  }
}

const step = (weight, name, ...values) => ({
  weight,
  arbitrary: fc.tuple(
    fc.constant(name),
    fc.constantFrom(...(values.length ? values : [null])),
  ),
});

const anyStep = fc.oneof(
  step(3, 'round'),
  step(2, 'refresh'),
  step(2, 'confirmWake'),
  step(1, 'backgroundTask'),
  step(3, 'appState', 'background', 'active'),
  step(3, 'carState', 'online', 'asleep', 'offline'),
  step(3, 'fault', 401, 403, 408, 429, 503, 'no network', 'other car'),
  step(
    3,
    'clockJump',
    40 * SECOND_MS,
    26 * MINUTE_MS,
    9 * HOUR_MS,
    -2 * HOUR_MS,
  ),
  step(2, 'switchCar', ...PROFILES.map(({ vin }) => vin)),
  step(1, 'signOut'),
  step(1, 'signIn'),
  step(1, 'restart'),
);

async function misfiledReadings() {
  const rows = await db.query('SELECT vehicleId, odometerKm FROM snapshot');
  return rows.filter(
    ({ vehicleId, odometerKm }) =>
      Math.abs(
        odometerKm / KM_PER_MILE -
          PROFILES.find(({ vin }) => vin === vehicleId).odometerMiles,
      ) > 1,
  );
}

test('no sequence of events makes the app disturb a car unasked', async () => {
  await givenPaidPlan();
  await givenOwner();
  await givenOwner({ id: OLD_MODEL_S.vin });
  sqliteDisk.beforeStatement = () => statementCount++;
  const sent = { state: 0, data: 0, wake: 0, token: 0 };

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(anyStep, fc.constantFrom(0, 0, 1, 2, 4)), {
        minLength: 3,
        maxLength: 10,
      }),
      async steps => {
        const world = createWorld();
        await Promise.all([
          db.commit(() =>
            TABLES.map(table => statementOn(null, `DELETE FROM ${table}`)),
          ),
          writeValue('backOff', null),
          writeValue('settings', null),
          linkToCloud(),
        ]);
        for (const [action, answers] of steps) {
          await takeStep(world, action, answers);
        }
        await restart(world);
        world.cloud.log.forEach(({ kind }) => sent[kind]++);
        expect([...world.breaches, ...(await misfiledReadings())]).toEqual([]);
      },
    ),
    { seed: 20260601, numRuns: 10_000 },
  );

  // The sequences did reach every kind of request.
  expect(Math.min(...Object.values(sent))).toBeGreaterThan(200);
}, 400_000);
