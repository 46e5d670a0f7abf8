import { Linking, Platform } from 'react-native';
import { UserFacingError } from '@/utils/errors';

const addressOf = ({ lat, lng }) =>
  Platform.select({
    ios: `https://maps.apple.com/?ll=${lat},${lng}&q=Car`,
    android: `geo:0,0?q=${lat},${lng}(Car)`,
    default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}&zoom=17`,
  });

export const showInMaps = point =>
  Linking.openURL(addressOf(point)).catch(cause => {
    throw new UserFacingError('This phone has no maps app to open.', { cause });
  });
