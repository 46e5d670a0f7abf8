import { pickFolder } from '@/device/pickedFolder';
import { readClipHeader } from '@/models/sentry/clipHeader';
import { clipCountOf } from '@/models/sentry/events';
import { timelineOf } from '@/models/sentry/timeline';
import { logError } from '@/utils/errors';
import { scanFolder } from './sentryScanService';

// Kept in memory only: the drive goes back into the car, and has changed by the next visit.
let opened = null;

/** Asks for a folder and reads it. If the owner backs out or it fails, the last one stays open. */
export async function chooseClipFolder(onProgress) {
  const folder = await pickFolder();
  if (folder) {
    opened = { name: folder.name, ...(await scanFolder(folder, onProgress)) };
  }
}

const summaryOf = ({ segments, ...event }, id) => ({
  ...event,
  id: String(id),
  segmentCount: segments.length,
  clipCount: clipCountOf(segments),
});

export const loadClipFolder = () =>
  opened && { ...opened, events: opened.events.map(summaryOf) };

async function loadClip(file, inEncryptedFolder) {
  try {
    const header = await readClipHeader(file);
    return inEncryptedFolder && header.fault === 'damaged'
      ? { fault: 'encrypted' }
      : { ...header, source: file.source };
  } catch (error) {
    logError(error);
    return { fault: 'unreadable' };
  }
}

/** An event of the open folder with its timeline, or null. Only now are its clips opened. */
export async function loadClipEvent(id) {
  const event = opened?.events[Number(id)];
  if (!event) {
    return null;
  }
  const recorded = [];
  for (const { startMs, files } of event.segments) {
    const clips = await Promise.all(
      Object.entries(files).map(async ([camera, file]) => [
        camera,
        await loadClip(file, event.encrypted),
      ]),
    );
    recorded.push({ startMs, clips: Object.fromEntries(clips) });
  }
  return {
    ...summaryOf(event, id),
    timeline: timelineOf(recorded, event.triggerMs),
  };
}
