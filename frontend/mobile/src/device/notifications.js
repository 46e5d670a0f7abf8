import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { createSignal } from '@/utils/signal';

const tapped = createSignal();

const grants = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

async function passOnTap({ type, detail }) {
  if (type === EventType.PRESS) {
    tapped.emit(detail.notification.data);
  }
}

// Notifee wants this handler as soon as the bundle loads, before any screen exists.
notifee.onBackgroundEvent(passOnTap);

export const notificationsAllowed = async () =>
  grants(await notifee.getNotificationSettings());

/** The system prompts only while the owner has not decided. Resolves to whether they are allowed. */
export const askToNotify = async () =>
  grants(await notifee.requestPermission());

/** `channel` is Android's `{id, name}`. `data` holds strings, and comes back with a tap. */
export async function showNotification({ channel, ...notification }) {
  const channelId = channel.id;
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    ...notification,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
}

/** Calls `listener(data)` for each tap, including the one that started the app. */
export function onNotificationTap(listener) {
  const stops = [tapped.listen(listener), notifee.onForegroundEvent(passOnTap)];
  notifee
    .getInitialNotification()
    .then(initial => initial && tapped.emit(initial.notification.data));
  return () => stops.forEach(stop => stop());
}
