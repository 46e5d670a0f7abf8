import { act, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { saveSettings } from '@/services/settings/settingsService';
import {
  drive,
  openHud,
  press,
  showControls,
  withOwnerOnTheRoad,
} from '@test/hudSteps';
import { haptics } from '@test/natives/react-native-haptic-feedback';
import { videos } from '@test/natives/react-native-video';
import { seeLabel, seeText } from '@test/openApp';

const CUE = 'notificationWarning';

withOwnerOnTheRoad();

const longPress = () =>
  act(async () => fireGestureHandler(getByGestureTestId('hud-long-press')));

/** Lets whatever is sounding end, and returns how many sounds that was. */
async function hearChimes() {
  const players = [...videos.open];
  await act(async () => players.forEach(({ props }) => props.onEnd()));
  return players.length;
}

test('a long press at a standstill sets no warning', async () => {
  await openHud();
  await drive(0, 3);
  await longPress();
  expect(screen.getByLabelText('Speed warning')).not.toBeChecked();
});

test('a long press sets the warning to the speed on show', async () => {
  await openHud();
  await drive(47, 5);
  await longPress();
  await drive(47, 2);
  await seeText(/Warn over\s47 km\/h/);
  await seeLabel('Speed 47 km/h');
  expect(haptics.played).toEqual(['impactMedium']);

  await drive(52, 5);
  await seeText('Over 47 km/h');
});

test.each([
  [false, 0],
  [true, 1],
])(
  'with the chime %s, passing the warning speed cues once, until the car has slowed',
  async (chimes, sounds) => {
    await saveSettings({ hud: { warns: true, warnAboveKmh: 100, chimes } });
    await openHud();
    await drive(98, 5);
    await drive(104, 5);
    expect([haptics.played, await hearChimes()]).toEqual([[CUE], sounds]);

    await drive(100, 5);
    await drive(104, 5);
    expect([haptics.played, await hearChimes()]).toEqual([[CUE], 0]);

    await drive(94, 5);
    await drive(104, 5);
    expect([haptics.played, await hearChimes()]).toEqual([[CUE, CUE], sounds]);
  },
);

test('switching the chime on plays it once, over any music', async () => {
  await saveSettings({ hud: { warns: true } });
  await openHud();
  await press('Chime');
  expect([...videos.open]).toMatchObject([
    { props: { disableFocus: true, mixWithOthers: 'mix' } },
  ]);
  await hearChimes();
  expect(videos.open.size).toBe(0);
});

test('switched on above the warning speed, the chime does not sound twice', async () => {
  await saveSettings({ hud: { warns: true, warnAboveKmh: 100 } });
  await openHud();
  await drive(110, 4);
  await showControls();
  await press('Chime');
  expect(await hearChimes()).toBe(1);
});

test('a warning at 70 mph stays at that speed in km/h', async () => {
  await saveSettings({ hud: { distanceUnit: 'mi' } });
  await openHud();
  await press('Speed warning');
  await seeText(/Warn over\s70 mph/);
  await press('Unit: mph');
  await drive(116, 4);
  await seeLabel('Speed 116 km/h, Over 113 km/h');
});
