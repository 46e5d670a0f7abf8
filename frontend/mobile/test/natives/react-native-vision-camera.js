// A camera that films whatever a test paints, with the limits that the library has on Android.
import { createCanvas } from '@napi-rs/canvas';
import { useEffect, useEffectEvent } from 'react';
import { phoneState } from '../phoneState';

const FRAME_MS = 33;

/** `paint(context)` draws the view; `failure` is why the camera will not start. */
export const camera = phoneState('camera', () => ({
  paint: () => {},
  failure: null,
  pixelFormat: 'BGRA',
  isRunning: false,
  isBufferLent: false,
  undisposedPictures: 0,
}));

function nativePicture(width, height, paint) {
  let context = createCanvas(width, height).getContext('2d');
  paint(context);
  camera.undisposedPictures += 1;
  return {
    width,
    height,
    resize: (...size) =>
      nativePicture(...size, next =>
        next.drawImage(context.canvas, 0, 0, ...size),
      ),
    crop(left, top, right, bottom) {
      if (Math.min(left, top, width - right, height - bottom) < 0) {
        throw new Error('A crop must lie inside the bitmap');
      }
      return nativePicture(right - left, bottom - top, next =>
        next.drawImage(context.canvas, -left, -top),
      );
    },
    toRawPixelData() {
      const { pixelFormat } = camera;
      const { data } = context.getImageData(0, 0, width, height);
      const { buffer } = data.map(
        (_, at) => data[at - (at % 4) + 'RGBA'.indexOf(pixelFormat[at % 4])],
      );
      return { buffer, width, height, pixelFormat };
    },
    dispose() {
      context = null;
      camera.undisposedPictures -= 1;
    },
  };
}

export const CommonResolutions = { HD_4_3: { width: 768, height: 1024 } };

export const HybridFrameConverter = {
  convertFrameToImage({ output }) {
    const { width, height } = output.targetResolution;
    if (!['rgb', 'yuv'].includes(output.pixelFormat) || !camera.isBufferLent) {
      throw new Error('This frame cannot be read');
    }
    return nativePicture(width, height, context => {
      // The library turns a frame that lies on its side the wrong way.
      if (!output.enablePhysicalBufferRotation) {
        context.setTransform(-1, 0, 0, -1, width, height);
      }
      camera.paint(context);
    });
  },
};

export const useFrameOutput = options => options;

export function Camera({ outputs: [output], onStarted, onError }) {
  const start = useEffectEvent(() =>
    camera.failure ? onError(camera.failure) : onStarted(),
  );
  const film = useEffectEvent(() => {
    if (!camera.failure && !camera.isBufferLent) {
      camera.isBufferLent = true;
      output.onFrame({ output, dispose: () => (camera.isBufferLent = false) });
    }
  });
  useEffect(() => {
    camera.isRunning = true;
    start();
    const timer = setInterval(() => film(), FRAME_MS);
    return () => {
      clearInterval(timer);
      camera.isRunning = false;
    };
  }, []);
  return null;
}
