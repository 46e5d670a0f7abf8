import { clock } from '@/device/clock';
import { readEventNote } from '@/models/sentry/eventNote';
import { eventsIn } from '@/models/sentry/events';
import {
  isClutter,
  isEventNote,
  isVideo,
  readClipName,
} from '@/models/sentry/names';
import { logError, UserFacingError } from '@/utils/errors';
import { countOf, formatNumber } from '@/utils/text';

const MOST_ENTRIES = 200_000;
const MOST_LEVELS = 12;
const LARGEST_NOTE_BYTES = 64_000;
const ENTRIES_PER_TURN = 500;

/** A note only adds to its clips, so one that is cut short or encrypted is taken as blank. */
async function loadNote(file) {
  try {
    return file.sizeBytes > LARGEST_NOTE_BYTES
      ? {}
      : readEventNote(await file.readText());
  } catch (error) {
    logError(error);
    return {};
  }
}

/** Finds the events at any depth under a picked folder, newest first, and counts what it had to leave out. */
export async function scanFolder(root, onProgress) {
  const found = { events: [], unnamedVideos: 0, unreadFolders: 0 };
  let entryCount = 0;

  async function letScreenDraw() {
    if (entryCount >= MOST_ENTRIES) {
      throw new UserFacingError(
        `This folder holds ${formatNumber(MOST_ENTRIES)} files or more. Choose TeslaCam, or a folder inside it.`,
      );
    }
    onProgress({ step: `${countOf(entryCount, 'file')} read`, fraction: null });
    await clock.sleep(0);
  }

  async function visit(folder, path) {
    const entries =
      path.length <= MOST_LEVELS && (await folder.list().catch(logError));
    if (!entries) {
      found.unreadFolders += 1;
      return;
    }
    const clips = [];
    let note = null;
    for (const entry of entries.filter(({ name }) => !isClutter(name))) {
      entryCount += 1;
      if (entryCount % ENTRIES_PER_TURN === 0) {
        await letScreenDraw();
      }
      if (entry.list) {
        await visit(entry, [...path, entry.name]);
      } else if (isEventNote(entry.name) && !note?.atMs) {
        note = await loadNote(entry);
      } else if (isVideo(entry.name)) {
        const named = readClipName(entry.name);
        if (named) {
          clips.push({ ...named, file: entry });
        } else {
          found.unnamedVideos += 1;
        }
      }
    }
    found.events.push(...eventsIn(path, clips, note));
  }

  await visit(root, [root.name]);
  if (entryCount === 0 && found.unreadFolders > 0) {
    throw new UserFacingError(
      'The folder could not be read. Check that the drive is connected, then choose it again.',
    );
  }
  found.events.sort((a, b) => b.atMs - a.atMs);
  return found;
}
