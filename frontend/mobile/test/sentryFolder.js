// A synthetic event, and the steps that open a folder as the Sentry viewer does.
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import {
  chooseClipFolder,
  loadClipEvent,
  loadClipFolder,
} from '@/services/sentry/sentryService';
import { hollowClip, segmentFiles, writeDrive } from '@test/clipDrive';
import { documentPicker } from '@test/natives/@react-native-documents/picker';
import { treeUriOf } from '@test/natives/react-native-saf-x';

export const EVENT = 'TeslaCam/SentryClips/2025-03-08_18-42-10';
export const FIRST = `${EVENT}/2025-03-08_18-40-00`;
export const SECOND = `${EVENT}/2025-03-08_18-41-01`;
export const MINUTE = hollowClip(60);
export const NOTE = {
  timestamp: '2025-03-08T18:41:13',
  city: 'Zürich',
  street: 'Bahnhofstrasse',
  reason: 'sentry_aware_object_detection',
};
export const ONE_EVENT = {
  ...segmentFiles(FIRST, MINUTE),
  ...segmentFiles(SECOND, hollowClip(25)),
  [`${EVENT}/event.json`]: JSON.stringify(NOTE),
  [`${EVENT}/event.mp4`]: MINUTE,
  [`${EVENT}/thumb.png`]: 'picture',
};

export const carTime = text => Date.parse(`${text}Z`);

export async function choose(folder, onProgress = () => {}) {
  documentPicker.directory =
    Platform.OS === 'ios' ? `${pathToFileURL(folder)}/` : treeUriOf(folder);
  await chooseClipFolder(onProgress);
  return loadClipFolder();
}

export const eventsOn = async files => (await choose(writeDrive(files))).events;

export async function timelineOn(files) {
  const [event] = await eventsOn(files);
  return (await loadClipEvent(event.id)).timeline;
}
