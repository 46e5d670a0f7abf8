import { mdiCarBrakeAlert, mdiEngine } from '@mdi/js';
import { act, screen, waitFor } from '@testing-library/react-native';
import { permissions } from 'react-native-permissions';
import { camera } from 'react-native-vision-camera';
import { guideById } from '@/models/handbook/guides';
import { setAppState } from '@test/appState';
import { paintIcon } from '@test/lampPictures';
import { button, openApp } from '@test/openApp';

const aimAt = (icon, ink) => {
  camera.paint = context => paintIcon(context, icon, { ink, size: 140 });
};

test.each(['BGRA', 'RGBA'])(
  'names a red lamp from a camera with %s pixels and leads to its guide',
  async pixelFormat => {
    camera.pixelFormat = pixelFormat;
    aimAt(mdiCarBrakeAlert, '#E82127');
    const user = await openApp('lamps');

    await screen.findByText('Brake system fault');
    expect(screen.getByText('Act now')).toBeOnTheScreen();
    expect(screen.getByText(/brake fluid is low/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(camera).toMatchObject({ isRunning: false, undisposedPictures: 0 }),
    );

    await user.press(await button('Read the guide'));
    await screen.findByRole('heading', {
      name: guideById('brake-warning-lamp').title,
    });
  },
);

test('is not sure of a lamp that it does not know, and stops the camera on the way to the handbook', async () => {
  aimAt(mdiEngine, '#FFB000');
  const user = await openApp('lamps');

  await screen.findByText('Not sure');
  expect(camera.isRunning).toBe(true);
  await user.press(await button('Open the handbook'));
  await screen.findByText('Handbook');
  expect(camera.isRunning).toBe(false);
});

test('a refused camera offers settings, and scans once it is allowed there', async () => {
  permissions.status.camera = 'denied';
  permissions.answer = 'blocked';
  aimAt(mdiCarBrakeAlert, '#FFB000');
  const user = await openApp('lamps');

  await user.press(await button('Allow camera'));
  await user.press(await button('Open settings'));
  expect(permissions.settingsOpened).toBe(1);
  expect(camera.isRunning).toBe(false);

  await act(async () => setAppState('background'));
  permissions.status.camera = 'granted';
  await act(async () => setAppState('active'));
  await screen.findByText('Brake booster fault');
});

test('without the camera, a lamp is found by its picture', async () => {
  permissions.status.camera = 'blocked';
  const user = await openApp('lamps');

  await user.press(await button('Browse all 54 lamps'));
  await user.press(await button('Parking brake on'));
  await screen.findByText(/parking brake is applied/);
  await user.press(await screen.findByText('Parking brake fault'));
  await screen.findByText(/may not hold the car/);
});

test('a camera that fails to start can be tried again', async () => {
  camera.failure = new Error('Camera is in use');
  aimAt(mdiCarBrakeAlert, '#E82127');
  const user = await openApp('lamps');

  await screen.findByText('The scanner stopped');
  camera.failure = null;
  await user.press(await button('Try again'));
  await screen.findByText('Brake system fault');
});

test.each([
  ['brake_wear', /general car symbol/],
  ['flux_capacitor', 'No such lamp'],
])('the link to %s says what it is', async (lampId, words) => {
  await openApp(`lamps/all/${lampId}`);
  expect(await screen.findByText(words)).toBeOnTheScreen();
});
