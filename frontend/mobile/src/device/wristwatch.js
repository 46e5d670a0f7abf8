import { Platform } from 'react-native';
import {
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import { sendMessage } from 'react-native-wear-connectivity';

let stopWaiting = null;

// While its link activates, just after launch, the watch app counts as not installed.
async function sendToAppleWatch(message) {
  const sendIf = installed => installed && updateApplicationContext(message);
  stopWaiting?.();
  stopWaiting = watchEvents.addListener('installed', sendIf);
  sendIf(await getIsWatchAppInstalled());
}

/** An Apple Watch gets the last one sent when it next can; a Wear OS watch only while it is near. Having none is no failure. */
export async function sendToWatch(glance) {
  // As text, because Apple's property lists cannot hold null.
  const message = { glance: JSON.stringify(glance) };
  if (Platform.OS === 'android') {
    await new Promise(settle => sendMessage(message, settle, settle));
  } else {
    await sendToAppleWatch(message);
  }
}
