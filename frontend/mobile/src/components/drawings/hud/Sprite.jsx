import {
  FilterMode,
  Group,
  Image,
  MipmapMode,
} from '@shopify/react-native-skia';

// A sprite that stays where it was baked lies on whole pixels, and is simply copied.
export const COPIED = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };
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

/** A sprite and its reflection across the middle. */
export function SpritePair({ opacity, ...sprite }) {
  return (
    <Group opacity={opacity}>
      <Sprite {...sprite} />
      <Group transform={REFLECTED}>
        <Sprite {...sprite} />
      </Group>
    </Group>
  );
}
