import { Glyphs } from '@shopify/react-native-skia';

// The numerals cover its inner half.
const OUTLINE_WIDTH = 9;

/** Draws what `poseNumerals` gives. */
export default function SpeedNumerals({ font, live }) {
  return (
    <>
      <Glyphs
        font={font}
        glyphs={live('outline')}
        color={live('outlineInk')}
        style="stroke"
        strokeWidth={OUTLINE_WIDTH}
      />
      <Glyphs
        font={font}
        glyphs={live('numerals')}
        color={live('numeralInk')}
      />
    </>
  );
}
