import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import {
  ENCRYPTED_CLIP,
  hollowClip,
  manyEvents,
  removeDrives,
  segmentFiles,
  stampAt,
  writeDrive,
} from '@test/clipDrive';
import { documentPicker } from '@test/natives/@react-native-documents/picker';
import { pathOfDocument, treeUriOf } from '@test/natives/react-native-saf-x';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { cachePath, listFiles } from '@/device/files';
import { readClipHeader } from '@/models/sentry/clipHeader';
import { scanFolder } from './sentryScanService';
import {
  chooseClipFolder,
  loadClipEvent,
  loadClipFolder,
} from './sentryService';

const EVENT = 'TeslaCam/SentryClips/2025-03-08_18-42-10';
const FIRST = `${EVENT}/2025-03-08_18-40-00`;
const SECOND = `${EVENT}/2025-03-08_18-41-01`;
const MINUTE = hollowClip(60);
const NOTE = {
  timestamp: '2025-03-08T18:41:13',
  city: 'Zürich',
  street: 'Bahnhofstrasse',
  reason: 'sentry_aware_object_detection',
};
const ONE_EVENT = {
  ...segmentFiles(FIRST, MINUTE),
  ...segmentFiles(SECOND, hollowClip(25)),
  [`${EVENT}/event.json`]: JSON.stringify(NOTE),
  [`${EVENT}/event.mp4`]: MINUTE,
  [`${EVENT}/thumb.png`]: 'picture',
};

const carTime = text => Date.parse(`${text}Z`);

async function choose(folder, onProgress = () => {}) {
  documentPicker.directory =
    Platform.OS === 'ios' ? `${pathToFileURL(folder)}/` : treeUriOf(folder);
  await chooseClipFolder(onProgress);
  return loadClipFolder();
}

const eventsOn = async files => (await choose(writeDrive(files))).events;

async function timelineOn(files) {
  const [event] = await eventsOn(files);
  return (await loadClipEvent(event.id)).timeline;
}

afterEach(() => jest.restoreAllMocks());
afterAll(removeDrives);

describe.each([
  ['ios', fileURLToPath],
  ['android', pathOfDocument],
])('on %s', (system, pathOfSource) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', system);
  });

  test.each(['.', 'TeslaCam', 'TeslaCam/SentryClips', EVENT])(
    'picking %s finds the event',
    async picked => {
      const drive = writeDrive(ONE_EVENT);
      const { events } = await choose(path.join(drive, picked));

      expect(events).toMatchObject([
        {
          kind: 'sentry',
          reason: 'Movement nearby',
          place: 'Bahnhofstrasse, Zürich',
          atMs: carTime(NOTE.timestamp),
          clipCount: 8,
        },
      ]);
      const { timeline } = await loadClipEvent(events[0].id);
      expect(timeline).toMatchObject({ totalS: 85, triggerS: 72 });
      expect(pathOfSource(timeline.segments[1].clips.rear.source)).toBe(
        path.join(drive, `${SECOND}-back.mp4`),
      );
    },
  );

  test('nothing on the drive changes, and nothing of it stays on the phone', async () => {
    const drive = writeDrive(ONE_EVENT);
    const contents = () =>
      fs
        .readdirSync(drive, { recursive: true })
        .map(name => [name, fs.statSync(path.join(drive, name)).ctimeMs]);
    const before = contents();

    const { events } = await choose(drive);
    await loadClipEvent(events[0].id);

    expect(contents()).toEqual(before);
    expect(await listFiles(cachePath(''))).toEqual([]);
  });

  test('an unplugged drive is reported, and backing out keeps the open folder', async () => {
    const drive = writeDrive(ONE_EVENT);
    const folder = await choose(drive);
    fs.rmSync(drive, { recursive: true });

    const { timeline } = await loadClipEvent(folder.events[0].id);
    expect(timeline.skipped[0].clips.front.fault).toBe('unreadable');
    await expect(choose(drive)).rejects.toThrow(/drive is connected/);

    documentPicker.directory = null;
    await chooseClipFolder(() => {});
    expect(loadClipFolder()).toEqual(folder);
  });
});

describe('listing', () => {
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
    const { events } = await choose(
      writeDrive(manyEvents(125, '')),
      onProgress,
    );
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
});

describe('opening an event', () => {
  test('each bad clip has its fault, and the longest sets the length', async () => {
    const { segments } = await timelineOn({
      [`${FIRST}-front.mp4`]: hollowClip(20),
      [`${FIRST}-back.mp4`]: '',
      [`${FIRST}-left_repeater.mp4`]: MINUTE.subarray(0, 900),
      [`${FIRST}-right_repeater.mp4`]: MINUTE,
      [`${FIRST}-left_pillar.mp4`]: ENCRYPTED_CLIP,
      [`${FIRST}-right_pillar.mp4`]: Buffer.alloc(5000),
    });
    expect(segments[0]).toMatchObject({
      lengthS: 60,
      clips: {
        front: { durationS: 20 },
        rear: { fault: 'empty' },
        left: { fault: 'damaged' },
        leftPillar: { fault: 'encrypted' },
        rightPillar: { fault: 'damaged' },
      },
    });
  });

  test('a minute with nothing to play is skipped', async () => {
    expect(
      await timelineOn({ ...ONE_EVENT, ...segmentFiles(FIRST, '') }),
    ).toMatchObject({
      totalS: 25,
      triggerS: 12,
      skipped: [{ startMs: carTime('2025-03-08T18:40:00') }],
    });
  });

  test('in EncryptedClips, any unknown bytes are encrypted and a decrypted clip plays', async () => {
    const start = 'EncryptedClips/RecentClips/2026-07-01_09-59-00';
    const { segments } = await timelineOn({
      [`${start}-front.mp4`]: Buffer.alloc(900, 'other cipher'),
      [`${start}-back.mp4`]: MINUTE,
    });
    expect(segments[0].clips).toMatchObject({
      front: { fault: 'encrypted' },
      rear: { durationS: 60 },
    });
  });

  test('a clip cut or corrupted anywhere gives a fault or a length', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(120),
        fc.array(fc.tuple(fc.integer({ min: -120, max: 40 }), fc.nat(3))),
        async (cut, changes) => {
          const bytes = Uint8Array.from(MINUTE);
          changes.forEach(([at, value]) => bytes.fill(value, at, at + 1));
          const { fault, durationS } = await readClipHeader({
            sizeBytes: bytes.length - cut,
            readBytes: async (start, end) => bytes.slice(start, end),
          });
          return fault === 'damaged' || durationS > 0;
        },
      ),
      { seed: 6, numRuns: 3000 },
    ));
});
