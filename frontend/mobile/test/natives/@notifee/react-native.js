import { Platform } from 'react-native';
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

  getInitialNotification: async () => notifications.initial,

  onForegroundEvent(observer) {
    observers.add(observer);
    return () => observers.delete(observer);
  },

  onBackgroundEvent() {},
};
