import {
  FilterMode,
  Group,
  Image,
  ImageShader,
  MipmapMode,
  Vertices,
} from '@shopify/react-native-skia';

// A sprite that stays where it was baked lies on whole pixels, and is simply copied.
const COPIED = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };
export const SMOOTHED = { ...COPIED, filter: FilterMode.Linear };
const REFLECTED = [{ scaleX: -1 }];

export default function Sprite({ of: { image, rect }, ...rest }) {
  return (
    <Image
      image={image}
      rect={rect}
      fit="fill"
      antiAlias={false}
      sampling={rest.transform ? SMOOTHED : COPIED}
      {...rest}
    />
  );
}

/** The part of a sprite that lies under a `strip` of triangles. No pixel outside it costs anything. */
export function SpritePart({ of: sprite, strip }) {
  return (
    <Vertices mode="triangleStrip" vertices={strip}>
      <ImageShader
        {...sprite}
        fit="fill"
        tx="clamp"
        ty="clamp"
        sampling={COPIED}
      />
    </Vertices>
  );
}

/** A drawing and its reflection across the middle. */
export function Pair({ opacity, children }) {
  return (
    <Group opacity={opacity}>
      {children}
      <Group transform={REFLECTED}>{children}</Group>
    </Group>
  );
}
