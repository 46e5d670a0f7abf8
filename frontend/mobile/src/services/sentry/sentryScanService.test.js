import {
  manyEvents,
  removeDrives,
  segmentFiles,
  stampAt,
  writeDrive,
} from '@test/clipDrive';
import {
  carTime,
  choose,
  EVENT,
  eventsOn,
  FIRST,
  MINUTE,
  NOTE,
  ONE_EVENT,
  timelineOn,
} from '@test/sentryFolder';
import { scanFolder } from './sentryScanService';

afterAll(removeDrives);

test('a copy in capitals, with its note saved again on Windows, reads like the drive', async () => {
  const copy = await choose(
    writeDrive({
      ...Object.fromEntries(
        Object.entries(ONE_EVENT).map(([name, content]) => [
          `Car/${name}`.toUpperCase(),
          content,
        ]),
      ),
      [`Car/${EVENT}/event.json`.toUpperCase()]: `\uFEFF${JSON.stringify(NOTE)}\r\n`,
    }),
  );
  expect(copy.events).toEqual(await eventsOn(ONE_EVENT));
});

test('what other computers leave on a drive is passed over', async () => {
  const cluttered = await choose(
    writeDrive({
      ...ONE_EVENT,
      ...segmentFiles(`${EVENT}/._2025-03-08_18-39-00`, 'resource fork'),
      ...segmentFiles(`__MACOSX/${FIRST}`, 'resource fork'),
      ...segmentFiles(`.Trashes/501/${FIRST}`, MINUTE),
      ...segmentFiles(`$RECYCLE.BIN/${FIRST}`, MINUTE),
      [`${EVENT}/Thumbs.db`]: '',
      [`${EVENT}/notes.txt`]: 'Grey van',
    }),
  );
  expect(cluttered).toEqual(await choose(writeDrive(ONE_EVENT)));
});

test.each([' (1)', ' - Copy', ' 2', '_1'])(
  'of a clip and its copy "%s", the whole one plays',
  async suffix => {
    const { segments } = await timelineOn({
      [`${FIRST}-front.mp4`]: MINUTE.subarray(0, 900),
      [`${FIRST}-front${suffix}.mp4`]: MINUTE,
      [`${FIRST}-back.mp4`]: MINUTE,
      [`${FIRST}-back${suffix}.mp4`]: '',
    });
    expect(segments).toMatchObject([
      { clips: { front: { durationS: 60 }, rear: { durationS: 60 } } },
    ]);
  },
);

test('old names have no seconds, and another word for the rear camera', async () => {
  const { segments } = await timelineOn(
    segmentFiles('2019-09-30_07-15', MINUTE, ['front', 'rear_view']),
  );
  expect(segments[0].startMs).toBe(carTime('2019-09-30T07:15:00'));
  expect(Object.keys(segments[0].clips)).toEqual(['front', 'rear']);
});

test.each([
  ['sentry_aware_accel_0.469145', 'sentry', 'Car jolted'],
  ['user_interaction_honk', 'saved', 'Saved on honk'],
  ['user_interaction_dashcam_panel_save', 'saved', 'Saved by the driver'],
  ['some_new_reason', 'other', 'some new reason'],
])('the reason %s is put in words', async (code, kind, reason) => {
  expect(
    await eventsOn({
      'event.json': JSON.stringify({ ...NOTE, reason: code }),
    }),
  ).toMatchObject([{ kind, reason, clipCount: 0 }]);
});

test.each(['', '{"timest', 'null', '{"timestamp":"","city":7}'])(
  'with the note %j, the folder’s name gives the time',
  async note => {
    expect(
      await eventsOn({ ...ONE_EVENT, [`${EVENT}/event.json`]: note }),
    ).toMatchObject([
      {
        kind: 'sentry',
        atMs: carTime('2025-03-08T18:42:10'),
        reason: null,
        place: null,
        clipCount: 8,
      },
    ]);
  },
);

test('loose footage parts at each break and each quarter of an hour, newest first', async () => {
  const minutes = [...Array(20).keys(), 90, 91];
  const events = await eventsOn(
    Object.assign(
      {},
      ...minutes.map(minute =>
        segmentFiles(`RecentClips/2025-01-01/${stampAt(minute)}`, MINUTE),
      ),
    ),
  );
  expect(events).toMatchObject([
    { kind: 'recent', atMs: carTime('2025-01-01T01:30:00'), segmentCount: 2 },
    { kind: 'recent', atMs: carTime('2025-01-01T00:15:00'), segmentCount: 5 },
    {
      kind: 'recent',
      atMs: carTime('2025-01-01T00:00:00'),
      segmentCount: 15,
    },
  ]);
});

test('garbled names and folders nested too deep are counted', async () => {
  const folder = await choose(
    writeDrive({
      '2025-0~1.MP4': MINUTE,
      '2025-13-45_18-40-00-front.mp4': MINUTE,
      '2025-03-08_18-40-00-frontier.mp4': MINUTE,
      [`${'deep/'.repeat(12)}${FIRST}-front.mp4`]: MINUTE,
    }),
  );
  expect(folder).toMatchObject({
    events: [],
    unnamedVideos: 3,
    unreadFolders: 1,
  });
});

test('5,000 clips are listed in turns, with progress', async () => {
  const onProgress = jest.fn();
  const { events } = await choose(writeDrive(manyEvents(125, '')), onProgress);
  expect(events.map(event => event.clipCount)).toEqual(Array(125).fill(40));
  expect(onProgress).toHaveBeenCalledTimes(10);
});

test('a whole disk is refused', async () => {
  const disk = {
    name: 'C',
    list: async () => Array(200_000).fill({ name: 'a.txt' }),
  };
  await expect(scanFolder(disk, () => {})).rejects.toThrow(/200,000 files/);
});
