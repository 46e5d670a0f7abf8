import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

const UNOBTRUSIVE = { flashMode: 'off', enableShutterSound: false };

// A format's name spells out its byte order, which differs between phones.
function asRgba({ buffer, width, height, pixelFormat }) {
  const bytes = new Uint8Array(buffer);
  const [red, green, blue] = [...'RGB'].map(name => pixelFormat.indexOf(name));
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

async function takeFrame(photoOutput, { share, side }) {
  // Native pictures are large and the camera has few buffers, so none waits for the garbage collector.
  const held = [];
  const hold = picture => {
    held.push(picture);
    return picture;
  };
  try {
    const photo = hold(await photoOutput.capturePhoto(UNOBTRUSIVE, {}));
    const full = hold(await photo.toImageAsync());
    const scale = side / share / Math.min(full.width, full.height);
    const size = [full.width, full.height].map(length =>
      Math.round(length * scale),
    );
    // Resizing comes first because it turns the picture upright. Cropping on iOS ignores orientation.
    const small = hold(await full.resizeAsync(...size));
    const [left, top] = size.map(length => Math.floor((length - side) / 2));
    const centre = hold(
      await small.cropAsync(left, top, left + side, top + side),
    );
    return asRgba(await centre.toRawPixelDataAsync());
  } finally {
    held.forEach(picture => picture.dispose());
  }
}

/**
 * The back camera, filling its parent. `onReady` gets a function that takes a frame: the middle square,
 * `frame.share` of the picture's short side, as `frame.side` pixels of RGBA.
 */
export default function FrameCamera({ frame, onReady, onFailure }) {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.HD_4_3,
  });
  return (
    <Camera
      isActive
      device="back"
      outputs={[photoOutput]}
      orientationSource="interface"
      resizeMode="cover"
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => onReady(() => takeFrame(photoOutput, frame))}
      onError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
