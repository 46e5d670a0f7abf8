import { pathToFileURL } from 'node:url';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '@test/appState';
import {
  ENCRYPTED_CLIP,
  hollowClip,
  removeDrives,
  segmentFiles,
  SIX_CAMERAS,
  writeDrive,
} from '@test/clipDrive';
import { setConnected } from '@test/natives/@react-native-community/netinfo';
import { documentPicker } from '@test/natives/@react-native-documents/picker';
import { playVideosFor, videos } from '@test/natives/react-native-video';
import { button, openApp } from '@test/openApp';

const EVENT = 'TeslaCam/SentryClips/2025-03-08_18-42-10';
const FIRST = `${EVENT}/2025-03-08_18-40-00`;
const MINUTE = hollowClip(60);
const SIX_CAMERA_EVENT = {
  ...segmentFiles(FIRST, MINUTE, SIX_CAMERAS),
  ...segmentFiles(`${EVENT}/2025-03-08_18-41-00`, MINUTE, SIX_CAMERAS),
  [`${EVENT}/event.json`]: JSON.stringify({
    timestamp: '2025-03-08T18:41:30',
    city: 'Oslo',
    reason: 'sentry_aware_object_detection',
  }),
  [`${EVENT}/notes.txt`]: 'Grey van',
};

const ofVideos = read => [...videos.open].map(read);
const untilVideos = (read, expected) =>
  waitFor(() => expect(ofVideos(read)).toEqual(expected));
const isRunning = video => !video.props.paused;
const position = video => video.atS;
const fileName = video => video.props.source.uri.split('_18-').at(-1);
const four = value => Array(4).fill(value);

async function openDrive(files) {
  setConnected(false);
  documentPicker.directory = pathToFileURL(writeDrive(files)).href;
  const user = await openApp('sentry');
  await user.press(await button(/^Choose (another )?folder$/));
  await screen.findByRole('button', {
    name: 'Choose another folder',
    disabled: false,
  });
  return user;
}

async function openEvent(files) {
  const user = await openDrive(files);
  await user.press(await button(/, 18:4\d, /));
  return user;
}

afterAll(removeDrives);

test('offline and with no car, events are listed by day and can be narrowed to a kind', async () => {
  const user = await openDrive({
    ...SIX_CAMERA_EVENT,
    ...segmentFiles('TeslaCam/RecentClips/2025-03-09_02-30-00', MINUTE),
  });

  expect(await screen.findByText('2 events · 16 clips')).toBeVisible();
  expect(screen.getByText('Sat, 8 Mar 2025')).toBeVisible();
  expect(
    await button('Movement nearby, 18:41, Oslo, Sentry · About 2 min'),
  ).toBeVisible();

  await user.press(screen.getByRole('radio', { name: 'Recent' }));
  expect(await button('Recent footage, 02:30, About 1 min')).toBeVisible();
  expect(screen.queryByText('Movement nearby')).toBeNull();
});

test('one set of controls steers four angles, across segments', async () => {
  const user = await openEvent(SIX_CAMERA_EVENT);
  await untilVideos(isRunning, four(true));

  await user.press(await button('Pause'));
  fireEvent(screen.getByLabelText('Position'), 'valueChange', 50);
  await untilVideos(position, four(50));
  expect(ofVideos(isRunning)).toEqual(four(false));
  expect(screen.getByText('Car’s clock 18:40:50')).toBeVisible();

  await user.press(screen.getByRole('radio', { name: '2×' }));
  await user.press(await button('Play'));
  await untilVideos(isRunning, four(true));
  playVideosFor(5);
  await untilVideos(fileName, [
    '41-00-front.mp4',
    '41-00-back.mp4',
    '41-00-left_repeater.mp4',
    '41-00-right_repeater.mp4',
  ]);

  await user.press(await button('Jump to the event at 1:30'));
  await untilVideos(position, four(25));
  await untilVideos(isRunning, four(true));
  videos.open.forEach(video => video.props.onEnd());
  expect(await button('Play again')).toBeVisible();
  expect(screen.getByText('2:00 of 2:00')).toBeVisible();
});

test('the pillar cameras swap in at the same moment, and a tap enlarges one', async () => {
  const user = await openEvent(SIX_CAMERA_EVENT);
  await user.press(await button('Forward 10 seconds'));
  await user.press(screen.getByRole('radio', { name: 'Pillar cameras' }));
  await user.press(await button('Left pillar camera'));

  await untilVideos(isRunning, four(true));
  expect(ofVideos(position)).toEqual(four(10));
  expect(ofVideos(fileName)).toContain('40-00-right_pillar.mp4');
  expect(await button('Left pillar camera')).toBeExpanded();
});

test('each tile without a picture says why, and the rest play', async () => {
  const user = await openEvent({
    [`${FIRST}-front.mp4`]: MINUTE,
    [`${FIRST}-left_repeater.mp4`]: '',
    [`${FIRST}-right_repeater.mp4`]: hollowClip(5),
  });
  expect(await button('Rear, Not recorded')).toBeVisible();
  expect(await button('Left, Empty file')).toBeVisible();

  await untilVideos(isRunning, [true, true]);
  playVideosFor(8);
  expect(await button('Right, Ended early')).toBeVisible();
  expect(ofVideos(isRunning)).toEqual([true, false]);

  await user.press(await button('Back 10 seconds'));
  await untilVideos(isRunning, [true, true]);
  const [front] = videos.open;
  act(() => front.props.onError());
  expect(await button('Front, Will not play on this device')).toBeVisible();
  expect(ofVideos(isRunning)).toEqual([true]);
});

test('an encrypted event says where to watch it', async () => {
  await openEvent(segmentFiles(FIRST, ENCRYPTED_CLIP));
  expect(await screen.findByText(/watch them in the car/)).toBeVisible();
});

test('leaving the app pauses every angle', async () => {
  await openEvent(SIX_CAMERA_EVENT);
  await untilVideos(isRunning, four(true));
  act(() => setAppState('background'));

  expect(await button('Play')).toBeVisible();
  expect(ofVideos(isRunning)).toEqual(four(false));
});

test('a folder with no clips says what to look for', async () => {
  await openDrive({ 'Music/song.mp3': '' });
  expect(await screen.findByText(/folder named TeslaCam/)).toBeVisible();
});

test('a link to an event that is not open leads back to the folder', async () => {
  const user = await openApp('sentry/99');
  await user.press(await button('Back to events'));
  expect(await button(/^Choose (another )?folder$/)).toBeVisible();
});
