import { UserFacingError } from '@/utils/errors';
import { chooseFile } from './filePicker.web';

export async function pickPhoto(source, { maxSidePx, quality }) {
  const file = await chooseFile({
    accept: 'image/*',
    ...(source === 'camera' && { capture: 'environment' }),
  });
  if (!file) {
    return null;
  }
  const image = await createImageBitmap(file).catch(cause => {
    throw new UserFacingError(
      `“${file.name}” could not be read as a picture.`,
      {
        cause,
      },
    );
  });
  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', quality).split(',')[1];
}
