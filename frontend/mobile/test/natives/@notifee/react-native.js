import { phoneState } from '../../phoneState';

export const AuthorizationStatus = {
  NOT_DETERMINED: -1,
  DENIED: 0,
  AUTHORIZED: 1,
};
export const AndroidImportance = { HIGH: 4 };
export const EventType = { PRESS: 1 };

/** `status` is what the system holds now; `answer` is what the owner will say when asked. */
export const notifications = phoneState('notifications', () => ({
  status: AuthorizationStatus.NOT_DETERMINED,
  answer: AuthorizationStatus.AUTHORIZED,
  channelIds: new Set(),
  shown: [],
  failure: null,
  startedApp: null,
  observers: new Set(),
}));

/** Plays a tap. With the app closed, it becomes the notification that starts it. */
export function tapNotification(notification) {
  if (notifications.observers.size === 0) {
    notifications.startedApp = { notification };
  }
  notifications.observers.forEach(observer =>
    observer({ type: EventType.PRESS, detail: { notification } }),
  );
}

const settings = () => ({ authorizationStatus: notifications.status });

export default {
  getNotificationSettings: async () => settings(),

  async requestPermission() {
    if (notifications.status === AuthorizationStatus.NOT_DETERMINED) {
      notifications.status = notifications.answer;
    }
    return settings();
  },

  async createChannel({ id }) {
    notifications.channelIds.add(id);
  },

  async displayNotification(notification) {
    if (notifications.failure) {
      throw notifications.failure;
    }
    if (
      notifications.status === AuthorizationStatus.AUTHORIZED &&
      notifications.channelIds.has(notification.android.channelId)
    ) {
      notifications.shown.push(notification);
    }
  },

  async getInitialNotification() {
    const { startedApp } = notifications;
    notifications.startedApp = null;
    return startedApp;
  },

  onForegroundEvent(observer) {
    notifications.observers.add(observer);
    return () => notifications.observers.delete(observer);
  },

  onBackgroundEvent() {},
};
