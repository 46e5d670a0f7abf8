import { restoreFrom, takeBackup } from '@test/backups';
import { setAppState } from '@test/appState';
import { aReading, givenPaidPlan, VIN } from '@test/fixtures';
import { givenLinkedOwner, VINS, withStandIn } from '@test/linkedOwner';
import {
  readWidget,
  tellWidget,
} from '@test/natives/react-native-android-widget';
import BackgroundFetch, {
  scheduler,
} from '@test/natives/react-native-background-fetch';
import { appleWatch } from '@test/natives/react-native-watch-connectivity';
import { wearWatch } from '@test/natives/react-native-wear-connectivity';
import { widgetKit } from '@test/natives/react-native-widgetkit';
import { Platform } from 'react-native';
import { clock } from '@/device/clock';
import {
  closeAccount,
  loadAccess,
  settleRenewal,
} from '@/services/accountService';
import { billing, sandboxStore } from '@/services/billingService';
import { enterDemo, leaveDemo } from '@/services/demoService';
import {
  addVehicles,
  chooseVehicle,
  removeVehicle,
} from '@/services/garageService';
import { saveReading } from '@/services/readingService';
import { chooseUnit } from '@/services/settingsService';
import { DAY_MS } from '@/utils/time';
import { PSI_PER_BAR } from '@/utils/units';
import { schedulePeriodicRefresh } from './periodicRefresh';
import { keepGlancePublished, publishGlance } from './publishing';
import { answerWidgets } from './widgets';

const standIn = withStandIn();

const WIDGETS = ['SmallWidget', 'MediumWidget', 'LargeWidget'];
const TAKEN_AT_MS = new Date(2025, 0, 7, 14, 2).getTime();
const NOT_CONNECTED = {
  title: 'EV Telemetry',
  notice: 'Open the app to connect your car.',
  snapshot: null,
};

const onIphoneWidget = () =>
  JSON.parse(widgetKit.shown['group.app.evtelemetry']?.glance ?? null);
const textsOn = widgetName => readWidget(widgetName).texts;

const tellWidgets = action =>
  Promise.all(WIDGETS.map(name => tellWidget(name, action)));

async function givenAndroidWidgets() {
  jest.replaceProperty(Platform, 'OS', 'android');
  answerWidgets();
  await tellWidgets('WIDGET_ADDED');
}

beforeEach(async () => {
  await givenLinkedOwner();
  await saveReading(aReading(TAKEN_AT_MS, { lat: 47.37689, lng: 8.54169 }));
});

afterEach(() => jest.restoreAllMocks());

test('acceptance check 3: Widget refresh', async () => {
  await givenAndroidWidgets();
  setAppState('background');
  schedulePeriodicRefresh();

  await scheduler.onHeadlessEvent({ taskId: 'closed' });
  expect(textsOn('SmallWidget')).toEqual([
    'Juniper',
    '72%',
    expect.stringMatching(/^Online · /),
    '341 km',
    'Not plugged in',
    'as of 7 Jan 14:02',
  ]);

  await tellWidgets('WIDGET_UPDATE');
  await tellWidgets('WIDGET_RESIZED');
  expect(await standIn.kinds()).toEqual(['state']);
});

test('a background run has published by the time it tells the system that it is done', async () => {
  await standIn.car().sleep();
  setAppState('background');
  const finish = jest
    .spyOn(BackgroundFetch, 'finish')
    .mockImplementation(() => [onIphoneWidget(), appleWatch.context]);
  schedulePeriodicRefresh();
  await scheduler.onEvent('suspended');

  const [glance, context] = finish.mock.results[0].value;
  expect(glance.snapshot).toMatchObject({
    state: expect.stringMatching(/^Asleep · /),
    takenAtMs: TAKEN_AT_MS,
  });
  expect(JSON.parse(context.glance)).toEqual(glance);
  expect(await standIn.kinds()).toEqual(['state']);
});

test('the glance holds no token, VIN or position', async () => {
  await publishGlance();
  const { accessToken, refreshToken } = await loadAccess();

  expect(appleWatch.context.glance).toContain('341 km');
  for (const secret of [
    accessToken,
    refreshToken,
    VIN.slice(-6),
    '47.3',
    '8.54',
  ]) {
    expect(appleWatch.context.glance).not.toContain(secret);
  }
});

test('nothing in the glance changes as time passes', async () => {
  const charging = {
    chargingState: 'Charging',
    chargerKw: 11,
    minutesToLimit: 90,
  };
  await saveReading(aReading(clock.now(), charging));
  await publishGlance();
  const first = onIphoneWidget();

  jest.spyOn(clock, 'now').mockReturnValue(Date.now() + 3 * DAY_MS);
  await publishGlance();
  expect(first.snapshot.charging).toBe('Charging at 11 kW');
  expect(onIphoneWidget()).toEqual(first);
});

test('the large widget shows alerts, and dates a value that is older than the rest', async () => {
  await givenPaidPlan();
  await saveReading(
    aReading(TAKEN_AT_MS + DAY_MS, {
      locked: false,
      cabinC: null,
      tirePsi: { fl: 2.9 * PSI_PER_BAR, fr: 42, rl: null, rr: 36 },
    }),
  );
  await givenAndroidWidgets();

  const { texts, links } = readWidget('LargeWidget');
  expect(texts.join('|')).toContain(
    'as of 8 Jan 14:02|Cabin|21.5 °C|7 Jan 14:02|Doors|Unlocked|Sentry|Off|' +
      'Front left|42.1 psi|Front right|42.0 psi|Rear left|42.0 psi|7 Jan 14:02|Rear right|36.0 psi|low',
  );
  expect(links).toEqual([
    'evtelemetry://cockpit',
    'evtelemetry://tires',
    'evtelemetry://hud',
  ]);
});

test('a range carried over from an older reading keeps that date', async () => {
  await saveReading(aReading(TAKEN_AT_MS + DAY_MS, { rangeKm: null }));
  await publishGlance();
  expect(onIphoneWidget().snapshot).toMatchObject({
    range: '341 km',
    asOf: 'as of 7 Jan 14:02',
  });
});

test('larger widgets lock when a subscription ends, with no new glance', async () => {
  await givenAndroidWidgets();
  expect(readWidget('MediumWidget').links).toEqual(['evtelemetry://plans']);

  sandboxStore.delayMs = 0;
  const { expiresAt } = await billing.purchase('monthly');
  await publishGlance();
  const showingRange = () =>
    WIDGETS.filter(name => textsOn(name).includes('341 km'));
  expect(showingRange()).toEqual(WIDGETS);

  jest.spyOn(clock, 'now').mockReturnValue(Date.parse(expiresAt));
  await tellWidgets('WIDGET_UPDATE');
  expect(showingRange()).toEqual(['SmallWidget']);
});

test('a Wear OS watch that was out of reach at sign-out is cleared by the next background run', async () => {
  await givenAndroidWidgets();
  await publishGlance();
  wearWatch.near = false;
  await closeAccount();
  await publishGlance();
  expect(wearWatch.message.glance).toContain('341 km');

  wearWatch.near = true;
  schedulePeriodicRefresh();
  await scheduler.onHeadlessEvent({ taskId: 'closed' });
  expect(JSON.parse(wearWatch.message.glance)).toMatchObject(NOT_CONNECTED);
  expect(await standIn.kinds()).toEqual([]);
});

describe('the shared store follows', () => {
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

  beforeEach(() => {
    stop = keepGlancePublished();
    return published({ title: 'Juniper', snapshot: { range: '341 km' } });
  });

  afterEach(() => {
    stop();
    return publishGlance();
  });

  test('a new reading', async () => {
    await saveReading(aReading(TAKEN_AT_MS + DAY_MS, { socPct: 55 }));
    await published({ snapshot: { charge: '55%', barPct: 55 } });
  });

  test('sign-out', async () => {
    await closeAccount();
    await published(NOT_CONNECTED);
  });

  test('a refused token refresh, keeping the snapshot', async () => {
    await settleRenewal((await loadAccess()).refreshToken, null);
    await published({
      snapshot: { range: '341 km', state: 'Reconnect your car account' },
    });
  });

  test('entering and leaving the demo', async () => {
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

  test('removing the car, and a restore', async () => {
    const backup = await takeBackup();
    await removeVehicle({ id: VIN, isDemo: false });
    await published(NOT_CONNECTED);

    await restoreFrom(backup);
    await published({ title: 'Juniper', snapshot: { range: '341 km' } });
  });

  test('a change of unit', async () => {
    await chooseUnit('distance', 'mi');
    await published({ snapshot: { range: '212 mi' } });
  });

  test('a change of tier', async () => {
    await givenPaidPlan();
    await published({
      lockedFromMs: expect.not.objectContaining({ large: 0 }),
    });
    expect(onIphoneWidget().lockedFromMs).toEqual({});
  });

  test('a change of car, whose unknown values stay unknown', async () => {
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

  test('to a watch that is installed later, when the app is next opened', async () => {
    await publishGlance();
    Object.assign(widgetKit, { shown: {} });
    Object.assign(appleWatch, { context: null });
    setAppState('active');
    await published({ title: 'Juniper' });
    expect(appleWatch.context.glance).toContain('Juniper');
  });
});
