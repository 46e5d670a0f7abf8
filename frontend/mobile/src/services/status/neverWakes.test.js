import fc from 'fast-check';
import { writeValue } from '@/device/keyValue';
import { ownerDatabase as db } from '@/repositories/core/database';
import { statementOn } from '@/repositories/core/repository';
import { closeAccount } from '@/services/account/accountService';
import { chooseVehicle } from '@/services/garage/garageService';
import { appOpened } from '@/store/slices/liveSlice';
import { errorLogged } from '@/utils/errors';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';
import { KM_PER_MILE } from '@/utils/units';
import { setAppState } from '@test/appState';
import { linkToCloud, MODEL_Y, OLD_MODEL_S } from '@test/carCloud';
import { givenOwner, givenPaidPlan } from '@test/fixtures';
import {
  AuthorizationStatus,
  notifications,
} from '@test/natives/@notifee/react-native';
import { keychain } from '@test/natives/react-native-keychain';
import { createSteppedPhone, restart, takeStep } from '@test/steppedPhone';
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

const STEPS = {
  open(phone) {
    setAppState('active');
    return phone.store.dispatch(appOpened());
  },
  timer: phone => pollCar(phone.shown, 'open'),
  refresh: phone => pollCar(phone.shown, 'refresh'),
  confirmWake(phone) {
    phone.confirmations[phone.shown] =
      (phone.confirmations[phone.shown] ?? 0) + 1;
    return wakeConfirmedCar(phone.shown);
  },
  backgroundTask: runBackgroundCheck,
  appState: (phone, state) => setAppState(state),
  carState: (phone, state) => phone.cloud.cars[phone.shown].setState(state),
  fault: (phone, fault) => phone.faults.push(fault),
  withdrawLocation: phone => (phone.cloud.scopes = ['vehicle_device_data']),
  breakKeychain: (phone, call) =>
    (keychain.rejects = { [call]: 'E_INTERNAL_ERROR' }),
  clockJump: (phone, ms) => (phone.nowMs += ms),
  switchCar(phone, vin) {
    phone.shown = vin;
    return chooseVehicle({ id: vin });
  },
  signOut(phone) {
    phone.signedOut = true;
    return closeAccount();
  },
  signIn(phone) {
    phone.signedOut = false;
    return linkToCloud();
  },
};

const step = (weight, name, ...values) => ({
  weight,
  arbitrary: fc.tuple(
    fc.constant(name),
    fc.constantFrom(...(values.length ? values : [null])),
  ),
});

const anyStep = fc.oneof(
  step(3, 'open'),
  step(2, 'timer'),
  step(2, 'refresh'),
  step(2, 'confirmWake'),
  step(2, 'backgroundTask'),
  step(3, 'appState', 'background', 'active'),
  step(3, 'carState', 'online', 'asleep', 'offline'),
  step(
    3,
    'fault',
    ...[401, 403, 408, 424, 429, 503].map(status => ({ status })),
    { status: 429, headers: { 'retry-after': '31536000' } },
    'no network',
    'other car',
  ),
  step(1, 'withdrawLocation'),
  step(1, 'breakKeychain', 'get', 'reset', 'reset'),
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
  notifications.status = AuthorizationStatus.AUTHORIZED;
  const reached = { state: 0, data: 0, wake: 0, token: 0 };
  let resumedWakes = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(anyStep, fc.constantFrom(0, 0, 1, 2, 4)), {
        minLength: 3,
        maxLength: 10,
      }),
      async steps => {
        const phone = createSteppedPhone(PROFILES);
        const stopListening = errorLogged.listen(phone.noteError);
        keychain.rejects = {};
        await Promise.all([
          db.commit(() =>
            TABLES.map(table => statementOn(null, `DELETE FROM ${table}`)),
          ),
          writeValue('backOff', null),
          writeValue('sentNotices', null),
          writeValue('settings', { statusNotices: true }),
          linkToCloud(),
        ]);
        for (const [[name, value], answers] of steps) {
          await (name === 'restart'
            ? restart(phone)
            : takeStep(phone, () => STEPS[name](phone, value), answers));
        }
        // Only an opening goes through the store.
        resumedWakes += Object.values(phone.store.getState().live.cars).some(
          ({ busy }) => busy === 'wake',
        );
        await restart(phone);
        stopListening();
        phone.cloud.log.forEach(({ kind }) => reached[kind]++);
        expect([...phone.breaches, ...(await misfiledReadings())]).toEqual([]);
      },
    ),
    { seed: 20260601, numRuns: 10_000 },
  );

  // The sequences did reach every kind of request, notices, and the wait for a wake after an opening.
  expect(Math.min(...Object.values(reached))).toBeGreaterThan(200);
  expect(Math.min(notifications.shown.length, resumedWakes)).toBeGreaterThan(
    30,
  );
}, 400_000);
