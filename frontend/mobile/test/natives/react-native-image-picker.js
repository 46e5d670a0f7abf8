import { phoneState } from '../phoneState';

/** The first bytes of a JPEG file. */
export const JPEG_BASE64 = '/9j/4AAQSkZJRgAB';

/** `reply` is what the picker answers; `launches` holds each call's source and options. */
export const imagePicker = phoneState('imagePicker', () => ({
  reply: { assets: [{ base64: JPEG_BASE64 }] },
  launches: [],
}));

const launcher = source => async options => {
  imagePicker.launches.push({ source, ...options });
  return imagePicker.reply;
};

export const launchCamera = launcher('camera');
export const launchImageLibrary = launcher('library');
