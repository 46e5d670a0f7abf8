import { phoneState } from '../phoneState';

/** `status` is what the system holds now; `answer` is what the owner will say when asked. */
export const permissions = phoneState('permissions', () => ({
  status: { location: 'granted', camera: 'granted' },
  answer: 'granted',
  locationAccuracy: 'full',
  settingsOpened: 0,
}));

export const PERMISSIONS = {
  IOS: { LOCATION_WHEN_IN_USE: 'location', CAMERA: 'camera' },
  ANDROID: {
    ACCESS_FINE_LOCATION: 'location',
    ACCESS_COARSE_LOCATION: 'coarseLocation',
    CAMERA: 'camera',
  },
};

const statusOf = name => permissions.status[name] ?? 'denied';

export const checkMultiple = async names =>
  Object.fromEntries(names.map(name => [name, statusOf(name)]));

export function requestMultiple(names) {
  for (const name of names.filter(each => statusOf(each) === 'denied')) {
    permissions.status[name] = permissions.answer;
  }
  return checkMultiple(names);
}

export const checkLocationAccuracy = async () => permissions.locationAccuracy;

export async function openSettings() {
  permissions.settingsOpened += 1;
}
