import { hollowClip } from '@test/clipDrive';
import { readClipHeader } from './clipHeader';
import { eventsIn } from './events';

const headerOf = bytes =>
  readClipHeader({
    sizeBytes: bytes.length,
    readBytes: async (from, to) => Uint8Array.from(bytes.subarray(from, to)),
  });

test.each([true, false])(
  'a clip is damaged wherever it is cut off (index first: %s)',
  async indexFirst => {
    const clip = hollowClip(42, { indexFirst });
    expect(await headerOf(clip)).toEqual({ durationS: 42 });
    for (let length = 1; length < clip.length; length++) {
      expect(await headerOf(clip.subarray(0, length))).toEqual({
        fault: 'damaged',
      });
    }
  },
);

test('camera files named a second apart are one minute with four angles', () => {
  const clips = [0, 60].flatMap(minuteS =>
    Object.entries({ rear: 1, front: 0, left: 1, right: 0 }).map(
      ([camera, lateS]) => ({
        camera,
        startMs: (minuteS + lateS) * 1000,
        file: { sizeBytes: 1 },
      }),
    ),
  );
  const [{ segments }] = eventsIn(['RecentClips'], clips, null);

  expect(
    segments.map(({ startMs, files }) => [startMs, Object.keys(files).length]),
  ).toEqual([
    [0, 4],
    [60_000, 4],
  ]);
});
