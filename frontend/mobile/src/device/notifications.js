import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { createSignal } from '@/utils/signal';

const tapped = createSignal();
// A tap that starts the app can come before any screen listens.
const unheardTaps = [];
// Android tells of a tap as an event, and again whenever it is asked what started the app.
const tappedIds = new Set();

const grants = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

function noteTap({ notification: { id, data } }) {
  if (!tappedIds.has(id)) {
    tappedIds.add(id);
    unheardTaps.push(data);
    tapped.emit();
  }
}

async function noteEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    noteTap(detail);
  }
}

notifee.onBackgroundEvent(noteEvent);
notifee.onForegroundEvent(noteEvent);

export const notificationsAllowed = async () =>
  grants(await notifee.getNotificationSettings());

/** The system prompts only while the owner has not decided. Resolves to whether they are allowed. */
export const askToNotify = async () =>
  grants(await notifee.requestPermission());

/**
 * `channel` is Android's `{id, name}`. `data` holds strings, and comes back with a tap.
 * A `silent` one only joins the list: no sound, banner or lit screen.
 */
export async function showNotification({ channel, silent, ...notification }) {
  tappedIds.delete(notification.id);
  await notifee.createChannel({
    ...channel,
    importance: silent ? AndroidImportance.LOW : AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    ...notification,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      showTimestamp: true,
    },
    ios: { interruptionLevel: silent ? 'passive' : 'active' },
  });
}

export const withdrawNotification = id =>
  notifee.cancelDisplayedNotification(id);

/** Calls `listener(data)` once for each tap, including the one that started the app. */
export function onNotificationTap(listener) {
  const hear = () => unheardTaps.splice(0).forEach(data => listener(data));
  hear();
  notifee.getInitialNotification().then(initial => initial && noteTap(initial));
  return tapped.listen(hear);
}
