// A camera that photographs whatever a test paints, and hands back its bytes in the phone's order.
import { createCanvas } from '@napi-rs/canvas';
import { useEffect, useEffectEvent } from 'react';
import { phoneState } from '../phoneState';

/** `paint(context)` draws the view; `failure` is why the camera will not start. */
export const camera = phoneState('camera', () => ({
  paint: () => {},
  failure: null,
  pixelFormat: 'BGRA',
  isRunning: false,
  undisposedPictures: 0,
}));

function nativePicture(width, height, paint) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  paint(context);
  camera.undisposedPictures += 1;
  const resizeAsync = async (...size) =>
    nativePicture(...size, next => next.drawImage(canvas, 0, 0, ...size));
  return {
    width,
    height,
    resizeAsync,
    toImageAsync: () => resizeAsync(width, height),
    cropAsync: async (left, top, right, bottom) =>
      nativePicture(right - left, bottom - top, next =>
        next.drawImage(canvas, -left, -top),
      ),
    async toRawPixelDataAsync() {
      const { pixelFormat } = camera;
      const { data } = context.getImageData(0, 0, width, height);
      const { buffer } = data.map(
        (_, at) => data[at - (at % 4) + 'RGBA'.indexOf(pixelFormat[at % 4])],
      );
      return { buffer, width, height, pixelFormat };
    },
    dispose() {
      camera.undisposedPictures -= 1;
    },
  };
}

export const CommonResolutions = { HD_4_3: { width: 768, height: 1024 } };

export const usePhotoOutput = ({ targetResolution: { width, height } }) => ({
  capturePhoto: async () => nativePicture(width, height, camera.paint),
});

export function Camera({ onStarted, onError }) {
  const start = useEffectEvent(() =>
    camera.failure ? onError(camera.failure) : onStarted(),
  );
  useEffect(() => {
    camera.isRunning = true;
    start();
    return () => {
      camera.isRunning = false;
    };
  }, []);
  return null;
}
