import { v4 as uuid } from 'uuid';
import { imageUri } from '@/device/files';
import { requestPermission } from '@/device/permissions';
import { pickPhoto } from '@/device/photoPicker';
import { photoStore } from '@/device/photoStore';
import { PHOTO_SIZE, photoExtension } from '@/models/inspection/inputs';
import { withOutcome } from '@/utils/errors';
import { markItem } from './inspectionService';

async function keepPhoto(itemKey, base64) {
  const photoName = `${uuid()}.${photoExtension(base64)}`;
  try {
    await photoStore.write(photoName, base64);
    await markItem(itemKey, { photoName });
  } catch (cause) {
    await photoStore.remove(photoName);
    throw withOutcome('The photo was not added.', cause);
  }
}

/** Gives an item a photo from the 'camera' or the 'library': 'added', 'cancelled' or 'cameraDenied'. */
export async function attachPhoto(itemKey, source) {
  // Android refuses to open the camera for an app that declares this permission without holding it.
  if (source === 'camera' && (await requestPermission('camera')) === 'denied') {
    return 'cameraDenied';
  }
  const base64 = await pickPhoto(source, PHOTO_SIZE);
  if (base64 === null) {
    return 'cancelled';
  }
  await keepPhoto(itemKey, base64);
  return 'added';
}

/** An address to show the photo from, or null if its file is gone. */
export const loadPhotoUri = async photoName =>
  (await photoStore.list()).includes(photoName)
    ? imageUri(photoStore.pathOf(photoName))
    : null;
