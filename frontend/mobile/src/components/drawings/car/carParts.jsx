import { Group, Path } from '@shopify/react-native-skia';

export const FLIPPED = [{ scaleX: -1 }];

/** Draws a right-hand shape on both sides of the car. */
export function BothSides({ children }) {
  return (
    <>
      {children}
      <Group transform={FLIPPED}>{children}</Group>
    </>
  );
}

export function Stroke({ width = 1, ...rest }) {
  return (
    <Path
      style="stroke"
      strokeCap="round"
      strokeJoin="round"
      strokeWidth={width}
      {...rest}
    />
  );
}
