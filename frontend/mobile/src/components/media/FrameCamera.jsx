import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useFrameOutput,
} from 'react-native-vision-camera';
import { createFrameTaker } from './frameTaker';

const FRAMES = {
  targetResolution: CommonResolutions.HD_4_3,
  // Android cannot read its 'native' frames, and would turn the others upside down when it converts them.
  pixelFormat: 'rgb',
  enablePhysicalBufferRotation: true,
  // Frames are meant to drop while one is read, and the library would warn of each.
  onFrameDropped() {},
};

/**
 * The back camera, filling its parent. `onReady` gets a function that takes a frame: the middle square,
 * `frame.share` of the picture's short side, as `frame.side` pixels of RGBA.
 */
export default function FrameCamera({ frame, onReady, onFailure }) {
  const { take, onFrame } = useMemo(() => createFrameTaker(frame), [frame]);
  const frameOutput = useFrameOutput({ ...FRAMES, onFrame });
  return (
    <Camera
      isActive
      device="back"
      outputs={[frameOutput]}
      orientationSource="interface"
      resizeMode="cover"
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => onReady(take)}
      onError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
