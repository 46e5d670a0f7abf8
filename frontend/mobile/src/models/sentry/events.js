import { sort } from 'd3-array';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';
import { readFolderPath } from './names';

// A saved event has about eleven. The limit keeps hours of loose footage quick to open and fine to seek in.
const MOST_SEGMENTS = 15;
const LONGEST_STEP_MS = 2 * MINUTE_MS;
// The cameras of one minute may name their files a second or two apart.
const CAMERA_SKEW_MS = 2 * SECOND_MS;

/** `{startMs, files}` in time order, with a file for each camera. Of two copies, the larger is the whole one. */
function segmentsOf(clips) {
  const segments = [];
  for (const { startMs, camera, file } of sort(clips, clip => clip.startMs)) {
    if (!(startMs - segments.at(-1)?.startMs <= CAMERA_SKEW_MS)) {
      segments.push({ startMs, files: {} });
    }
    const { files } = segments.at(-1);
    if (!files[camera] || file.sizeBytes > files[camera].sizeBytes) {
      files[camera] = file;
    }
  }
  return segments;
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
