import { Mutex } from 'async-mutex';
import { onForegroundChange } from '@/device/foreground';
import { writeShared } from '@/device/sharedStore';
import { sendToWatch } from '@/device/wristwatch';
import { GLANCE_SOURCES, loadGlance } from '@/services/glance/glanceService';
import { onStoredChange } from '@/services/storage/changeService';
import { logError } from '@/utils/errors';
import { redrawWidgets } from './widgets';

// One at a time, so that an older glance never lands on top of a newer one.
const turn = new Mutex();

/** Hands what is stored to the widgets and the watch. */
export const publishGlance = () =>
  turn.runExclusive(async () => {
    const glance = await loadGlance();
    await Promise.all([
      writeShared(glance),
      redrawWidgets(glance),
      sendToWatch(glance),
    ]);
  });

/** Publishes now and after each change, until the returned function is called. */
export function keepGlancePublished() {
  // After a failure the last glance stays up under its own date, and the next change tries again.
  const publish = () => publishGlance().catch(logError);
  const stops = [
    onStoredChange(
      names => names.some(name => GLANCE_SOURCES.includes(name)) && publish(),
    ),
    // For a watch that is new or was out of reach, and for a change of time zone.
    onForegroundChange(publish),
  ];
  publish();
  return () => stops.forEach(stop => stop());
}
