import { createSignal } from '@/utils/signal';

const tapped = createSignal();

// Safari on an iPhone has no Notification.
export const notificationsAllowed = async () =>
  window.Notification?.permission === 'granted';

export const askToNotify = async () =>
  (await window.Notification?.requestPermission()) === 'granted';

export async function showNotification({ id, title, body, data }) {
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapped.emit(data);
  };
}

export const onNotificationTap = tapped.listen;
