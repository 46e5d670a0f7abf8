import { Platform } from 'react-native';
import { phoneState } from '../../phoneState';

export const AuthorizationStatus = {
  NOT_DETERMINED: -1,
  DENIED: 0,
  AUTHORIZED: 1,
};
export const AndroidImportance = { LOW: 2, HIGH: 4 };
export const EventType = { PRESS: 1 };

/**
 * `status` is what the system holds now; `answer` is what the owner will say when asked.
 * `shown` lists all that were ever shown, and `onShow` those still there, by id.
 */
export const notifications = phoneState('notifications', () => ({
  status: AuthorizationStatus.NOT_DETERMINED,
  answer: AuthorizationStatus.AUTHORIZED,
  channels: new Map(),
  shown: [],
  onShow: new Map(),
  failure: null,
  initial: null,
}));

const observers = new Set();

/** Plays a tap. Android also keeps giving it as the initial notification; an iOS app with scenes never has one. */
export function tapNotification(notification) {
  if (Platform.OS === 'android') {
    notifications.initial = { notification };
  }
  observers.forEach(observer =>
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

  // A channel's importance is fixed when it is first made.
  async createChannel(channel) {
    if (!notifications.channels.has(channel.id)) {
      notifications.channels.set(channel.id, channel);
    }
  },

  async displayNotification(notification) {
    if (notifications.failure) {
      throw notifications.failure;
    }
    if (
      notifications.status === AuthorizationStatus.AUTHORIZED &&
      notifications.channels.has(notification.android.channelId)
    ) {
      notifications.shown.push(notification);
      notifications.onShow.set(notification.id, notification);
    }
  },

  async cancelDisplayedNotification(id) {
    if (typeof id !== 'string') {
      throw new Error("'notificationId' expected a string value.");
    }
    notifications.onShow.delete(id);
  },

  getInitialNotification: async () => notifications.initial,

  onForegroundEvent(observer) {
    observers.add(observer);
    return () => observers.delete(observer);
  },

  onBackgroundEvent() {},
};
