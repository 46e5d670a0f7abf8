import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { cachePath, listFiles } from '@/device/files';
import { readClipHeader } from '@/models/sentry/clipHeader';
import {
  ENCRYPTED_CLIP,
  hollowClip,
  removeDrives,
  segmentFiles,
  writeDrive,
} from '@test/clipDrive';
import { documentPicker } from '@test/natives/@react-native-documents/picker';
import { pathOfDocument } from '@test/natives/react-native-saf-x';
import {
  carTime,
  choose,
  EVENT,
  FIRST,
  MINUTE,
  NOTE,
  ONE_EVENT,
  SECOND,
  timelineOn,
} from '@test/sentryFolder';
import {
  chooseClipFolder,
  loadClipEvent,
  loadClipFolder,
} from './sentryService';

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
