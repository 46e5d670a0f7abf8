import { Mutex } from 'async-mutex';
import { clock } from '@/device/clock';
import { readValue, writeValue } from '@/device/keyValue';
import {
  askToNotify,
  showNotification,
  withdrawNotification,
} from '@/device/notifications';
import { outlookAt } from '@/models/outlook/outlook';
import { PLUGGED_IN } from '@/models/status/reading';
import {
  isNoticeOutdated,
  NOTICES_A_DAY,
  statusNoticeDue,
} from '@/models/status/statusNotice';
import { loadOutlookFacts } from '@/services/outlook/outlookService';
import { saveSettings } from '@/services/settings/settingsService';
import { loadStoredStatus } from './storedStatusService';

const KEY = 'sentNotices';
const REMEMBERED = 7 * NOTICES_A_DAY;
const CHANNEL = { id: 'status', name: 'Car awake and charge done' };
const lock = new Mutex();

// A car has one notice at a time: the next takes its place.
const noticeId = vehicleId => `status-${vehicleId}`;

const loadSent = async () => (await readValue(KEY)) ?? [];

async function loadFacts(vehicle, state) {
  const scope = { vehicleId: vehicle.id, isDemo: false };
  const [{ reading, pace }, sent] = await Promise.all([
    loadStoredStatus(scope),
    loadSent(),
  ]);
  const nowMs = clock.now();
  // Notices ask the outlook only about charges.
  const outlook = PLUGGED_IN.includes(reading?.chargingState)
    ? outlookAt(await loadOutlookFacts(scope), nowMs)
    : null;
  return { vehicle, state, reading, pace, outlook, sent, nowMs };
}

/** Shows the notice that is due for a car, or takes back one that no longer holds. `state` is null unless just checked. */
export const updateStatusNotice = (vehicle, state) =>
  lock.runExclusive(async () => {
    const vehicleId = vehicle.id;
    const facts = await loadFacts(vehicle, state);
    const notice = statusNoticeDue(facts);
    if (notice) {
      const { kind, ...words } = notice;
      await writeValue(
        KEY,
        [...facts.sent, { vehicleId, kind, atMs: facts.nowMs }].slice(
          -REMEMBERED,
        ),
      );
      await showNotification({
        ...words,
        id: noticeId(vehicleId),
        channel: CHANNEL,
        silent: true,
        data: { topic: 'status', kind, vehicleId },
      });
    } else if (isNoticeOutdated(facts)) {
      await withdrawNotification(noticeId(vehicleId));
    }
  });

export async function withdrawStatusNotices() {
  const ids = new Set(
    (await loadSent()).map(({ vehicleId }) => noticeId(vehicleId)),
  );
  await Promise.all([...ids].map(id => withdrawNotification(id)));
}

export const forgetNoticesOf = vehicleId =>
  lock.runExclusive(async () => {
    await withdrawNotification(noticeId(vehicleId));
    await writeValue(
      KEY,
      (await loadSent()).filter(notice => notice.vehicleId !== vehicleId),
    );
  });

/** Resolves to whether notices are now on, which takes the system's permission. */
export async function setStatusNotices(wanted) {
  const statusNotices = wanted && (await askToNotify());
  await saveSettings({ statusNotices });
  return statusNotices;
}
