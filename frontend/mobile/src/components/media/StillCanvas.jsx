import { Canvas } from '@shopify/react-native-skia';

/** A Skia scene that does not move. */
export default function StillCanvas({ width, height, children }) {
  return <Canvas style={{ width, height }}>{children}</Canvas>;
}
