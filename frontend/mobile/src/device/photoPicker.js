import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { UserFacingError } from '@/utils/errors';

const LAUNCHERS = { camera: launchCamera, library: launchImageLibrary };

/** A scaled-down photo from the 'camera' or the 'library', as base64. Null if the owner backs out. */
export async function pickPhoto(source, { maxSidePx, quality }) {
  const { didCancel, errorCode, errorMessage, assets } = await LAUNCHERS[
    source
  ]({
    mediaType: 'photo',
    maxWidth: maxSidePx,
    maxHeight: maxSidePx,
    quality,
    includeBase64: true,
  });
  if (errorCode) {
    throw new UserFacingError(`The ${source} could not be opened.`, {
      cause: new Error(errorMessage),
    });
  }
  return didCancel ? null : assets[0].base64;
}
