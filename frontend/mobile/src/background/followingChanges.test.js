import { clock } from '@/device/clock';
import {
  closeAccount,
  loadAccess,
  saveRenewal,
} from '@/services/account/accountService';
import { enterDemo, leaveDemo } from '@/services/demo/demoService';
import {
  addVehicles,
  chooseVehicle,
  removeVehicle,
} from '@/services/garage/garageService';
import { chooseUnit } from '@/services/settings/settingsService';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS } from '@/utils/time';
import { setAppState } from '@test/appState';
import { restoreFrom, takeBackup } from '@test/backups';
import { aReading, givenPaidPlan, VIN } from '@test/fixtures';
import {
  givenOwnerWithReading,
  NOT_CONNECTED,
  onIphoneWidget,
  TAKEN_AT_MS,
} from '@test/glances';
import { VINS, withStandIn } from '@test/linkedOwner';
import { appleWatch } from '@test/natives/react-native-watch-connectivity';
import { widgetKit } from '@test/natives/react-native-widgetkit';
import { keepGlancePublished, publishGlance } from './publishing';

withStandIn();

let stop;

/** Waits for a glance like `expected`, which only the change itself can have sent. */
async function published(expected, triesLeft = 500) {
  try {
    expect(onIphoneWidget()).toMatchObject(expected);
  } catch (mismatch) {
    if (triesLeft === 0) {
      throw mismatch;
    }
    await clock.sleep(10);
    await published(expected, triesLeft - 1);
  }
}

beforeEach(async () => {
  await givenOwnerWithReading();
  stop = keepGlancePublished();
  await published({ title: 'Juniper', snapshot: { range: '341 km' } });
});

afterEach(() => {
  stop();
  return publishGlance();
});

test('the glance follows a new reading', async () => {
  await saveReading(aReading(TAKEN_AT_MS + DAY_MS, { socPct: 55 }));
  await published({ snapshot: { charge: '55%', barPct: 55 } });
});

test('the glance follows sign-out', async () => {
  await closeAccount();
  await published(NOT_CONNECTED);
});

test('the glance follows a refused token refresh, keeping the snapshot', async () => {
  await saveRenewal((await loadAccess()).refreshToken, null);
  await published({
    snapshot: { range: '341 km', state: 'Reconnect your car account' },
  });
});

test('the glance follows entering and leaving the demo', async () => {
  await enterDemo();
  await published({ title: 'Demo: Juniper' });
  expect(onIphoneWidget().lockedFromMs).toEqual({});

  await leaveDemo();
  await published({
    title: 'Juniper',
    snapshot: { takenAtMs: TAKEN_AT_MS },
    lockedFromMs: { medium: 0, large: 0 },
  });
});

test('the glance follows removing the car, and a restore', async () => {
  const backup = await takeBackup();
  await removeVehicle({ id: VIN, isDemo: false });
  await published(NOT_CONNECTED);

  await restoreFrom(backup);
  await published({ title: 'Juniper', snapshot: { range: '341 km' } });
});

test('the glance follows a change of unit', async () => {
  await chooseUnit('distance', 'mi');
  await published({ snapshot: { range: '212 mi' } });
});

test('the glance follows a change of tier', async () => {
  await givenPaidPlan();
  await published({
    lockedFromMs: expect.not.objectContaining({ large: 0 }),
  });
  expect(onIphoneWidget().lockedFromMs).toEqual({});
});

test('the glance follows a change of car, whose unknown values stay unknown', async () => {
  const comet = { id: VINS.model3, isDemo: false };
  await givenPaidPlan();
  await addVehicles([
    { ...comet, displayName: 'Comet', model: 'Model 3', year: 2023 },
  ]);
  await chooseVehicle(comet);
  await published({
    title: 'Comet',
    notice: 'No data yet; open the app while the car is awake.',
    snapshot: null,
  });

  await saveReading(
    aReading(TAKEN_AT_MS, {
      vehicleId: comet.id,
      socPct: null,
      locked: null,
    }),
  );
  await published({
    snapshot: { charge: '–', cabin: [{}, { value: '–', warns: false }, {}] },
  });
});

test('the glance follows to a watch that is installed later, when the app is next opened', async () => {
  await publishGlance();
  Object.assign(widgetKit, { shown: {} });
  Object.assign(appleWatch, { context: null });
  setAppState('active');
  await published({ title: 'Juniper' });
  expect(appleWatch.context.glance).toContain('Juniper');
});
