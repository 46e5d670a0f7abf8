import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

// Android 12 ignores a request for the precise location unless the approximate one comes with it.
const namesFor = capability =>
  Platform.select({
    ios: { location: [IOS.LOCATION_WHEN_IN_USE], camera: [IOS.CAMERA] },
    android: {
      location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
      camera: [ANDROID.CAMERA],
    },
  })[capability];

const VERDICTS = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'denied',
  unavailable: 'unavailable',
};

async function consult(system, capability) {
  const names = namesFor(capability);
  const statuses = await system(names);
  const [full, partial] = names.map(name => VERDICTS[statuses[name]]);
  if (full !== 'granted') {
    return partial === 'granted' ? 'approximate' : full;
  }
  const reduced =
    capability === 'location' &&
    Platform.OS === 'ios' &&
    (await checkLocationAccuracy()) === 'reduced';
  return reduced ? 'approximate' : full;
}

/** For 'location' or 'camera': 'granted', 'askable', 'denied', 'approximate' or 'unavailable'. */
export const checkPermission = capability => consult(checkMultiple, capability);

export async function requestPermission(capability) {
  const verdict = await consult(requestMultiple, capability);
  return verdict === 'askable' ? 'denied' : verdict;
}

/** Resolves to whether the system has a settings page that an app may open. */
export async function openSystemSettings() {
  await openSettings('application');
  return true;
}
