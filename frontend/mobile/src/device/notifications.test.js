import { Platform } from 'react-native';
import {
  notifications,
  tapNotification,
} from '@test/natives/@notifee/react-native';
import { clock } from './clock';
import {
  askToNotify,
  onNotificationTap,
  showNotification,
} from './notifications';

async function showAndTap() {
  await askToNotify();
  await showNotification({
    id: 'leak',
    channel: { id: 'tires', name: 'Tire alerts' },
    data: { vehicleId: 'juniper' },
  });
  tapNotification(notifications.shown.at(-1));
}

async function tapsHeardByNewListener() {
  const heard = [];
  const stop = onNotificationTap(data => heard.push(data));
  await clock.sleep(0);
  stop();
  return heard;
}

afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android'])(
  'on %s, a tap before any screen listens is heard once, and not again by a later screen',
  async system => {
    jest.replaceProperty(Platform, 'OS', system);
    await showAndTap();

    expect(await tapsHeardByNewListener()).toEqual([{ vehicleId: 'juniper' }]);
    expect(await tapsHeardByNewListener()).toEqual([]);
  },
);
