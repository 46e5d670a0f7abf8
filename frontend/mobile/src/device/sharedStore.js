import { Platform } from 'react-native';
import { reloadAllTimelines, setItem } from 'react-native-widgetkit';
import { readValue, writeValue } from './keyValue';

// ios/Widgets reads these two.
const APP_GROUP = 'group.app.evtelemetry';
const KEY = 'glance';

/** Android's widgets run in the app's own process. Those of iOS run apart, and reload themselves from the app group. */
export async function writeShared(glance) {
  if (Platform.OS === 'ios') {
    await setItem(KEY, JSON.stringify(glance), APP_GROUP);
    reloadAllTimelines();
  } else {
    await writeValue(KEY, glance);
  }
}

/** For Android's widgets. Null until the first write. */
export const readShared = () => readValue(KEY);
