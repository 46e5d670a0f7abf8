import { act, screen, waitFor } from '@testing-library/react-native';
import { scriptedDrive } from '@/models/hud/speed/scriptedDrive';
import { ownerDatabase } from '@/repositories/core/database';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import {
  loadSettings,
  saveSettings,
} from '@/services/settings/settingsService';
import { saveReading } from '@/services/status/readingService';
import { seededRandom } from '@/utils/random';
import { simulateDrive } from '@test/drives/simulatedPhone';
import { aReading, VIN } from '@test/fixtures';
import {
  closeHud,
  drive,
  openHud,
  press,
  replay,
  showControls,
  switchTo,
  untilClosed,
  withOwnerOnTheRoad,
} from '@test/hudSteps';
import {
  emitLocationError,
  gps,
} from '@test/natives/@react-native-community/geolocation';
import { display } from '@test/natives/@sayem314/react-native-keep-awake';
import { permissions } from '@test/natives/react-native-permissions';
import { sensors } from '@test/natives/react-native-sensors';
import { openApp } from '@test/openApp';

withOwnerOnTheRoad();

const shows = label => screen.findByLabelText(label);
const trips = () =>
  ownerDatabase.readConsistently(() =>
    tripRepository.forVehicle(ownerDatabase, VIN),
  );

describe('permission', () => {
  test('acceptance check 11: HUD permission', async () => {
    permissions.status.location = 'blocked';
    await openApp('hud');
    expect(
      await screen.findByText(/needs your location to measure speed/),
    ).toBeVisible();
    await press('Open settings');
    expect(permissions.settingsOpened).toBe(1);
    expect(gps.watches.size).toBe(0);
    expect(display.keptAwake).toBe(false);

    await switchTo('background');
    permissions.status.location = 'granted';
    await switchTo('active');
    expect(await screen.findByText('Searching for GPS')).toBeVisible();
  });

  test.each([
    ['granted', 'Searching for GPS'],
    ['blocked', 'Location is not allowed'],
  ])(
    'asks only on a tap, and follows the answer "%s"',
    async (answer, outcome) => {
      permissions.status.location = 'denied';
      permissions.answer = answer;
      await openApp('hud');
      await shows('Allow location');
      expect(permissions.status.location).toBe('denied');
      await press('Allow location');
      expect(await screen.findByText(outcome)).toBeVisible();
    },
  );

  test('explains that an approximate position will not do', async () => {
    permissions.locationAccuracy = 'reduced';
    await openApp('hud');
    expect(await screen.findByText('Precise location is off')).toBeVisible();
    expect(screen.getByLabelText('Open settings')).toBeVisible();
  });
});

describe('speed', () => {
  test('gives way to "No GPS" about 3 s after the last fix, and comes back', async () => {
    await openHud();
    await drive(100, 5);
    await shows('Speed 100 km/h');
    await drive(100, 3.5, null);
    expect(screen.getByLabelText('Speed unknown, No GPS')).toBeVisible();
    await drive(100, 6.5, null);
    expect(screen.getByLabelText('Speed unknown, No GPS')).toBeVisible();
    await drive(100, 2);
    await shows('Speed 100 km/h');
  });

  test('on a learnt mount is carried into a gap as an estimate, which sets no top speed', async () => {
    const gapAtMs = 50_000;
    const { samples, fixes } = simulateDrive(
      scriptedDrive([
        { seconds: 5, toKmh: 0 },
        ...[60, 30, 70, 40, 70].flatMap(toKmh => [
          { seconds: 5, toKmh },
          { seconds: 4, toKmh, turnDeg: toKmh < 50 ? 60 : -20 },
        ]),
        { seconds: 2, toKmh: 70 },
        { seconds: 2, toKmh: 80 },
        { seconds: 1, toKmh: 80 },
      ]),
      seededRandom(1),
    );
    await openHud();
    await replay({
      samples,
      fixes: fixes.filter(({ atMs }) => atMs < gapAtMs),
    });
    expect(
      screen.getByLabelText(/^Speed (7[89]|8[0-2]) km\/h, No GPS · estimated$/),
    ).toBeVisible();
    await shows(/^7[0-2], top$/);
    await drive(80, 20, null);
    await shows('Speed unknown, No GPS');
  });

  test.each([-1, 0])(
    'is worked out from positions when the phone reports %d',
    async speed => {
      await openHud();
      await drive(72, 10, { speed });
      expect(await shows('Speed 72 km/h')).toBeVisible();
    },
  );

  test('a tilted phone at rest reads 0 and 0.00 g', async () => {
    await saveSettings({ hud: { themeId: 'scope' } });
    await openHud();
    await drive(0, 5);
    expect(await shows('Speed 0 km/h, 0.00 g, peak 0.00 g')).toBeVisible();
  });

  test('says when the signal is weak or location is off', async () => {
    await openHud();
    await drive(50, 3, { accuracy: 40 });
    expect(await screen.findByText('km/h · Weak GPS')).toBeVisible();
    await act(async () => emitLocationError('PERMISSION_DENIED'));
    expect(screen.getByText('Location is off')).toBeVisible();
    await drive(50, 3);
    await shows('Speed 50 km/h');
  });

  test('keeps the way to settings and Close up for as long as location is off', async () => {
    await openHud();
    await drive(50, 3);
    for (let retry = 0; retry < 5; retry++) {
      await act(async () => emitLocationError('PERMISSION_DENIED'));
      await drive(50, 2, null);
    }
    expect(screen.getByLabelText('Close the HUD')).toBeVisible();
    expect(screen.queryByLabelText('Play demo drive')).toBeNull();
    await press('Open settings');
    expect(permissions.settingsOpened).toBe(1);
  });

  test('warns in words above the chosen limit', async () => {
    await openHud();
    await press('Speed warning');
    await drive(118, 3);
    await shows('Speed 118 km/h');
    await press('Lower the warning');
    await drive(118, 1);
    expect(screen.getByText('Over 115 km/h')).toBeVisible();
  });
});

test('remembers its choices, and shows the stored charge with its age', async () => {
  await saveReading(aReading(Date.now() - 120_000));
  await openHud();
  await shows('72%, battery, 2 min ago');
  await shows('341 km, range');
  for (const control of [
    'Mecha',
    'Unit: km/h',
    'Mirror for the windscreen',
    'Colours: Auto',
    'Choose the large figures',
    'Right figure',
    'Driving time',
    'Done',
  ]) {
    await press(control);
  }
  await waitFor(async () =>
    expect((await loadSettings()).hud.rightFigure).toBe('time'),
  );

  screen.unmount();
  await openHud();
  expect(screen.getByLabelText('Mecha')).toBeChecked();
  expect(screen.getByLabelText('Colours: Night')).toBeOnTheScreen();
  expect(screen.getByTestId('hud-face')).toHaveStyle({
    transform: expect.arrayContaining([{ scaleX: -1 }]),
  });
  await shows('212 mi, range');
  await shows('0 s, driving');
});

describe('a drive', () => {
  test('is stored when the app is backgrounded, with the sensors and the display let go', async () => {
    await openHud();
    await drive(90, 40);
    expect([
      gps.watches.size,
      sensors.observers.size,
      display.keptAwake,
    ]).toEqual([1, 1, true]);
    await switchTo('background');
    expect([
      gps.watches.size,
      sensors.observers.size,
      display.keptAwake,
    ]).toEqual([0, 0, false]);
    expect(await act(trips)).toMatchObject([
      { distanceKm: expect.closeTo(0.975) },
    ]);

    await switchTo('active');
    expect(
      screen.getByLabelText('Speed unknown, Searching for GPS'),
    ).toBeVisible();
  });

  test('is never ended by the demo, which is on offer only before it', async () => {
    const demoOffer = () => screen.queryByLabelText('Play demo drive');
    await openHud();
    await showControls();
    expect(demoOffer()).toBeVisible();
    await drive(90, 10);
    await drive(90, 5, null);
    await shows('Speed unknown, No GPS');
    expect(demoOffer()).toBeNull();

    await switchTo('background');
    await switchTo('active');
    await shows('Speed unknown, Searching for GPS');
    expect(demoOffer()).toBeNull();
  });

  test('the demo is labelled, needs no permission and leaves no trip', async () => {
    permissions.status.location = 'blocked';
    await openApp('hud');
    await shows('Play demo drive');
    await press('Play demo drive');
    await act(async () => jest.advanceTimersByTime(50_000));
    expect(screen.getByLabelText(/^1\.\d km, driven/)).toBeOnTheScreen();
    expect(screen.getByText('km/h · Demo drive')).toBeVisible();
    expect(screen.getByLabelText('40%, on arrival')).toBeVisible();
    expect(gps.watches.size).toBe(0);
    await closeHud();
    await untilClosed();
    expect(await act(trips)).toEqual([]);
  });
});
