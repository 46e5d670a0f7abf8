import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

// The app asks for permission itself, and never follows the phone in the background.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

export const geolocation = Geolocation;

/** iOS reports switched-off location as a denial; its "unavailable" only means no fix yet. */
export const meansSwitchedOff = error =>
  error.code ===
  Platform.select({
    ios: error.PERMISSION_DENIED,
    android: error.POSITION_UNAVAILABLE,
  });
