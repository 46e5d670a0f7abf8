import { act, fireEvent, screen } from '@testing-library/react-native';
import { clock } from '@/device/clock';
import {
  listLaunchRuns,
  saveLaunchRun,
} from '@/services/launch/launchRunService';
import { GRAVITY_MPS2 } from '@/utils/units';
import { setAppState } from '@test/appState';
import { givenOwner } from '@test/fixtures';
import {
  emitFix,
  gps,
} from '@test/natives/@react-native-community/geolocation';
import { haptics } from '@test/natives/react-native-haptic-feedback';
import { permissions } from '@test/natives/react-native-permissions';
import { emitMotion, sensors } from '@test/natives/react-native-sensors';
import { openApp } from '@test/openApp';
import { sqliteDisk } from '@test/sqliteModule';

const GPS_LAG_SAMPLES = 25;

let nowMs;
let speeds;

beforeEach(() => {
  nowMs = Date.UTC(2026, 5, 1, 12);
  speeds = [0];
  jest.spyOn(clock, 'now').mockImplementation(() => nowMs);
});

/** An upright iPhone in a car that pulls `g`, with a fix a second that is half a second late. */
const pull = (g, seconds, fix) =>
  act(async () => {
    for (let sample = 1; sample <= seconds * 50; sample++) {
      nowMs += 20;
      speeds.push(speeds.at(-1) + g * GRAVITY_MPS2 * 0.02);
      emitMotion({ y: -1, z: g });
      if (sample % 50 === 0) {
        emitFix({ speed: speeds.at(-GPS_LAG_SAMPLES), ...fix });
      }
    }
  });

const press = async label => {
  const button = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(button));
};

async function armAndStand() {
  await press('Arm');
  await pull(0, 3);
  await screen.findByText('Ready');
}

async function launch() {
  await pull(0.5, 3);
  await screen.findByText(/^(53 km\/h|33 mph)$/);
  await pull(0.5, 3);
  await screen.findByText('Target reached');
  await pull(-0.1, 3);
}

const aRun = (id, seconds, targetKmh = 100) => ({
  id,
  atMs: (nowMs += 60_000),
  targetKmh,
  seconds,
  peakG: 0.7,
  samples: [
    { atS: 0, speedKmh: 0 },
    { atS: seconds, speedKmh: targetKmh },
  ],
});

test('times and saves a run with no car, with cues, and then stops the sensors', async () => {
  await openApp('launch');
  expect(await screen.findByText('Use it on closed roads only.')).toBeVisible();
  expect(gps.watches.size).toBe(0);
  await press('0–60 mph');
  await armAndStand();
  await launch();

  expect(
    await screen.findByLabelText(/^0–60 mph, 5\.[45]\d s, Best · Peak 0\.50 g/),
  ).toBeVisible();
  expect(screen.getByLabelText(/^Speed trace.*to 60 mph/)).toBeVisible();
  expect(haptics.played).toEqual([
    'impactMedium',
    'impactHeavy',
    'impactHeavy',
    'notificationSuccess',
  ]);
  expect([gps.watches.size, sensors.observers.size]).toEqual([0, 0]);
});

test('a double tap arms it, and deleting the run just made clears its result', async () => {
  await openApp('launch');
  await press('Arm');
  await armAndStand();
  await launch();
  await press(/, 5\.\d\d s, Best/);
  await press('Delete run');
  await press('Delete');
  expect(await screen.findByText('Not armed')).toBeVisible();
  expect(screen.queryByLabelText(/^Speed trace/)).toBeNull();
});

test('says why a run ended early, and saves none of them', async () => {
  await openApp('launch');
  await armAndStand();
  await pull(0.5, 2, { accuracy: 12 });
  expect(
    await screen.findByText(/GPS accuracy was worse than 10 m/),
  ).toBeVisible();
  expect(haptics.played.at(-1)).toBe('notificationError');

  await press('Arm');
  await act(async () => setAppState('background'));
  expect(gps.watches.size).toBe(0);
  await act(async () => setAppState('active'));
  expect(screen.getByText(/only while this screen is open/)).toBeVisible();

  sensors.available = false;
  await press('Arm');
  emitFix({ speed: 0 });
  expect(await screen.findByText('No motion sensor')).toBeVisible();
  expect(await listLaunchRuns()).toEqual([]);
});

test('keeps a run that could not be saved, to save again', async () => {
  await givenOwner();
  await openApp('launch');
  await armAndStand();
  sqliteDisk.beforeStatement = sql => {
    if (sql.includes('INTO launch_run')) {
      throw new Error('database or disk is full');
    }
  };
  await launch();
  expect(await screen.findByText(/storage is full/)).toBeVisible();

  sqliteDisk.beforeStatement = null;
  await press('Save again');
  expect(
    await screen.findByLabelText(/^0–100 km\/h, 5\.[67]\d s, Best/),
  ).toBeVisible();
});

test('saved runs open and delete without location', async () => {
  permissions.status.location = 'blocked';
  for (const run of [aRun('a', 4.4), aRun('b', 4.9), aRun('c', 4.6, 96.56)]) {
    await saveLaunchRun(run);
  }
  await openApp('launch');
  expect(await screen.findByLabelText('Open settings')).toBeVisible();
  expect(await screen.findAllByText(/^Best/)).toHaveLength(2);

  await press(/^0–100 km\/h, 4\.40 s, Best/);
  await press('Delete run');
  await press('Delete');
  expect(
    await screen.findByLabelText(/^0–100 km\/h, 4\.90 s, Best/),
  ).toBeVisible();
});
