import { MINUTE_MS } from '@/utils/time';
import { readFolderPath } from './names';

// A saved event has about eleven. The limit keeps hours of loose footage quick to open and fine to seek in.
const MOST_SEGMENTS = 15;
const LONGEST_STEP_MS = 2 * MINUTE_MS;

/** `{startMs, files}` in time order, with a file for each camera. Of two copies, the larger is the whole one. */
function segmentsOf(clips) {
  const byStart = new Map();
  for (const { startMs, camera, file } of clips) {
    const files = byStart.get(startMs) ?? {};
    if (!files[camera] || file.sizeBytes > files[camera].sizeBytes) {
      files[camera] = file;
    }
    byStart.set(startMs, files);
  }
  return [...byStart]
    .map(([startMs, files]) => ({ startMs, files }))
    .sort((a, b) => a.startMs - b.startMs);
}

function unbrokenRuns(segments) {
  const runs = [];
  for (const segment of segments) {
    const run = runs.at(-1);
    if (
      run?.length < MOST_SEGMENTS &&
      segment.startMs - run.at(-1).startMs <= LONGEST_STEP_MS
    ) {
      run.push(segment);
    } else {
      runs.push([segment]);
    }
  }
  return runs;
}

/**
 * The events in one folder, from its `{startMs, camera, file}` clips and its note, if it has one.
 * A folder that the car saved is one event; loose footage makes one for each unbroken run.
 */
export function eventsIn(path, clips, folderNote) {
  const { kind, encrypted, savedAtMs } = readFolderPath(path);
  const eventOf = (segments, note, namedMs) => ({
    kind: kind ?? note?.kind ?? 'other',
    encrypted,
    atMs: note?.atMs ?? namedMs ?? segments[0].startMs,
    triggerMs: note?.atMs ?? null,
    reason: note?.reason || null,
    place: note?.place || null,
    segments,
  });

  const all = segmentsOf(clips);
  if ((savedAtMs || folderNote?.atMs) && all.length <= MOST_SEGMENTS) {
    return all.length > 0 || folderNote
      ? [eventOf(all, folderNote, savedAtMs)]
      : [];
  }
  const runs = unbrokenRuns(all);
  const noted = runs.filter(run => run[0].startMs <= folderNote?.atMs).at(-1);
  return runs.map(run => eventOf(run, run === noted ? folderNote : null));
}

export const clipCountOf = segments =>
  segments.reduce((sum, { files }) => sum + Object.keys(files).length, 0);
