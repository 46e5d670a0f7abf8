import {
  FilterMode,
  Group,
  Image,
  MipmapMode,
} from '@shopify/react-native-skia';

export const SMOOTH = { filter: FilterMode.Linear, mipmap: MipmapMode.None };
const REFLECTED = [{ scaleX: -1 }];

export default function Sprite({ of: { image, rect }, ...rest }) {
  return (
    <Image image={image} rect={rect} fit="fill" sampling={SMOOTH} {...rest} />
  );
}

/** A sprite and its reflection across the middle. */
export function SpritePair({ opacity, ...sprite }) {
  // A sprite's own border is clear, so smoothing it would be wasted work.
  return (
    <Group opacity={opacity} antiAlias={false}>
      <Sprite {...sprite} />
      <Group transform={REFLECTED}>
        <Sprite {...sprite} />
      </Group>
    </Group>
  );
}
