import { HybridFrameConverter } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

// A format's name spells out its byte order, which differs between phones.
function asRgba({ buffer, width, height, pixelFormat }) {
  'worklet';
  const bytes = new Uint8Array(buffer);
  const [red, green, blue] = ['R', 'G', 'B'].map(name =>
    pixelFormat.indexOf(name),
  );
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (
    let to = 0, from = 0;
    to < data.length;
    to += 4, from += pixelFormat.length
  ) {
    data[to] = bytes[from + red];
    data[to + 1] = bytes[from + green];
    data[to + 2] = bytes[from + blue];
  }
  return { width, height, data };
}

function middleOf(frame, { share, side }) {
  'worklet';
  // Native pictures are large, so none waits for the garbage collector.
  const held = [];
  const hold = picture => {
    held.push(picture);
    return picture;
  };
  try {
    const full = hold(HybridFrameConverter.convertFrameToImage(frame));
    const length = Math.round(share * Math.min(full.width, full.height));
    const left = Math.floor((full.width - length) / 2);
    const top = Math.floor((full.height - length) / 2);
    const middle = hold(full.crop(left, top, left + length, top + length));
    return asRgba(hold(middle.resize(side, side)).toRawPixelData());
  } finally {
    held.forEach(picture => picture.dispose());
  }
}

/** `onFrame` runs on the camera's thread for every frame, and reads only the first after each `take()`. */
export function createFrameTaker(square) {
  const isWanted = createSynchronizable(false);
  let request = null;
  const deliver = picture => request.resolve(picture);
  const fail = error => request.reject(error);

  const take = () =>
    new Promise((resolve, reject) => {
      request = { resolve, reject };
      isWanted.setBlocking(true);
    });

  const onFrame = frame => {
    'worklet';
    try {
      if (isWanted.getBlocking()) {
        isWanted.setBlocking(false);
        scheduleOnRN(deliver, middleOf(frame, square));
      }
    } catch (error) {
      scheduleOnRN(fail, error);
    } finally {
      // The camera stalls until it has its buffer back.
      frame.dispose();
    }
  };

  return { take, onFrame };
}
