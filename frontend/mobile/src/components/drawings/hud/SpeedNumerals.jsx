import { Glyphs, select } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { poseNumerals } from './numerals';

// The numerals cover its inner half.
const OUTLINE_WIDTH = 7;

/** A shared value that tells its readers only when this one field changes. */
const useField = (gauge, field) => useDerivedValue(() => gauge.get()[field]);

/** The speed, about the origin. Glyphs this large are drawn as curves, which costs too much for every frame. */
export default function SpeedNumerals({ of: { font, metrics }, inks, gauge }) {
  const speed = useField(gauge, 'speed');
  const tooFast = useField(gauge, 'tooFast');
  const isEstimate = useField(gauge, 'isEstimate');
  const posed = useDerivedValue(() =>
    poseNumerals(
      {
        speed: speed.get(),
        tooFast: tooFast.get(),
        isEstimate: isEstimate.get(),
      },
      metrics,
      inks,
    ),
  );
  return (
    <>
      <Glyphs
        font={font}
        glyphs={select(posed, 'outline')}
        color={select(posed, 'outlineInk')}
        style="stroke"
        strokeWidth={OUTLINE_WIDTH}
      />
      <Glyphs
        font={font}
        glyphs={select(posed, 'numerals')}
        color={select(posed, 'numeralInk')}
      />
    </>
  );
}
