import { clock } from '@/device/clock';
import { writeShared } from '@/device/sharedStore';
import { closeAccount, loadAccess } from '@/services/account/accountService';
import { loadGlance } from '@/services/glance/glanceService';
import { billing, sandboxStore } from '@/services/plan/billingService';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import { PSI_PER_BAR } from '@/utils/units';
import { setAppState } from '@test/appState';
import { aReading, givenPaidPlan, VIN } from '@test/fixtures';
import {
  givenAndroidWidgets,
  givenOwnerWithReading,
  NOT_CONNECTED,
  onIphoneWidget,
  TAKEN_AT_MS,
  tellWidgets,
  WIDGETS,
} from '@test/glances';
import { withStandIn } from '@test/linkedOwner';
import { readWidget } from '@test/natives/react-native-android-widget';
import BackgroundFetch, {
  scheduler,
} from '@test/natives/react-native-background-fetch';
import { appleWatch } from '@test/natives/react-native-watch-connectivity';
import { wearWatch } from '@test/natives/react-native-wear-connectivity';
import { schedulePeriodicRefresh } from './periodicRefresh';
import { publishGlance } from './publishing';

const standIn = withStandIn();

const textsOn = widgetName => readWidget(widgetName).texts;

beforeEach(givenOwnerWithReading);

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
    'as of 7 Jan 14:02',
    'Probably changed',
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

test('with the app closed, a widget goes from the reading to an estimate to doubt', async () => {
  const evening = new Date(2027, 0, 11, 18, 8).getTime();
  const now = jest.spyOn(clock, 'now').mockReturnValue(evening);
  await saveReading(
    aReading(evening, {
      socPct: 63,
      rangeKm: 307,
      chargingState: 'Charging',
      chargerKw: 11,
      minutesToLimit: 78,
    }),
  );
  await givenAndroidWidgets();
  await publishGlance();

  const shown = [];
  for (const hours of [0, 0.5, 13, 15, 100]) {
    now.mockReturnValue(evening + hours * HOUR_MS);
    await tellWidgets('WIDGET_UPDATE');
    shown.push(textsOn('SmallWidget').slice(3).join('|'));
  }
  expect(shown).toEqual(
    [
      'Charging at 11 kW',
      'Probably 70%, 341 km',
      'Probably 80%, 390 km',
      'May have changed',
      'May have changed',
    ].map(line => `307 km|as of 11 Jan 18:08|${line}`),
  );
  expect(await standIn.kinds()).toEqual([]);
});

test('the range is the one that the car shows', async () => {
  await saveReading(
    aReading(TAKEN_AT_MS + DAY_MS, { rangeKm: 336, shownRangeKm: 269 }),
  );
  await publishGlance();
  expect(onIphoneWidget().snapshot.range).toBe('269 km');
  expect(appleWatch.context.glance).not.toContain('336 km');
});

test('a widget draws a glance that was stored before there were stages', async () => {
  await givenAndroidWidgets();
  const glance = await loadGlance();
  delete glance.snapshot.stages;
  await writeShared(glance);
  await tellWidgets('WIDGET_UPDATE');
  expect(textsOn('SmallWidget').at(-1)).toBe('Not plugged in');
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
    'as of 8 Jan 14:02|May have changed|Cabin|21.5 °C|7 Jan 14:02|Doors|Unlocked|Sentry|Off|' +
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
