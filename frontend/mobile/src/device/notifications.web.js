import { createSignal } from '@/utils/signal';

const tapped = createSignal();
const shown = new Map();

// Safari on an iPhone has no Notification.
export const notificationsAllowed = async () =>
  window.Notification?.permission === 'granted';

export const askToNotify = async () =>
  (await window.Notification?.requestPermission()) === 'granted';

export async function showNotification({ id, title, body, data, silent }) {
  const notification = new Notification(title, { body, tag: id, silent });
  shown.set(id, notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapped.emit(data);
  };
}

export const withdrawNotification = async id => shown.get(id)?.close();

export const onNotificationTap = tapped.listen;
