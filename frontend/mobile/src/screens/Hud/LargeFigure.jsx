import { StyleSheet } from 'react-native';
import Figure, { LINE_HEIGHT } from './Figure';

// In a layout's units, or as shares of the value's size.
const LABEL_SIZE = 17;
const METER_ROOM = { above: 3, below: 10 };
const UNIT_SHARE = 0.36;
const MARK_SHARE = 0.55;
// Generous widths of a character, since the browser cannot shrink text to fit.
const EM = { digit: 0.62, letter: 0.5 };

function fittedSizes({ value, unit = '', label, mark }, { width, size }) {
  const valueEm =
    (value.length + (unit.length + 0.5) * UNIT_SHARE) * EM.digit +
    (mark ? MARK_SHARE : 0);
  return {
    value: Math.min(size, width / valueEm),
    label: Math.min(LABEL_SIZE, width / (label.length * EM.letter)),
  };
}

/** A figure in one of a layout's `slots`: its value above the meter that the theme draws, its label below. */
export default function LargeFigure({ figure, theme, slots, index, scale }) {
  const [x, y] = slots.centres[index];
  const { value, label } = fittedSizes(figure, slots);
  const above = METER_ROOM.above - value * theme.fontRiseEm;
  const top = y - above - value * LINE_HEIGHT;
  return (
    <Figure
      figure={figure}
      theme={theme}
      sizes={{
        value: value * scale,
        unit: value * UNIT_SHARE * scale,
        mark: value * MARK_SHARE * scale,
        label: label * scale,
      }}
      style={[
        styles.figure,
        {
          gap: (above + METER_ROOM.below) * scale,
          transform: [{ translateX: x * scale }, { translateY: top * scale }],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  figure: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    alignItems: 'center',
  },
});
