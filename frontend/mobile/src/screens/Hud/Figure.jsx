import { StyleSheet, Text, View } from 'react-native';
import Glyph from '@/components/common/Glyph';
import LiveText from './LiveText';

export const LINE_HEIGHT = 1.2;

function spoken({ value, unit, label }) {
  const amount = [value, unit].join(unit === '%' ? '' : ' ').trim();
  return label ? `${amount}, ${label}` : amount;
}

/** A value over its label, in the font `sizes` given. With `liveValue`, a shared string, that is shown and the figure's own is only spoken. */
export default function Figure({ figure, liveValue, theme, sizes, style }) {
  const { value, unit, label, mark, isStale } = figure;
  const { fontFamily, inks } = theme;
  const plainInk = isStale ? inks.quiet : inks.figure;
  const ink = mark ? inks.caution : plainInk;
  const lettering = (fontSize, color) => ({
    allowFontScaling: false,
    style: [
      styles.text,
      { fontFamily, fontSize, color, lineHeight: fontSize * LINE_HEIGHT },
    ],
  });

  return (
    <View accessible role="group" aria-label={spoken(figure)} style={style}>
      {liveValue ? (
        <LiveText text={liveValue} {...lettering(sizes.value, ink)} />
      ) : (
        <View style={[styles.value, { height: sizes.value * LINE_HEIGHT }]}>
          {mark && (
            <View style={styles.mark}>
              <Glyph name={mark} color={ink} size={sizes.mark} />
            </View>
          )}
          <Text {...lettering(sizes.value, ink)}>{value}</Text>
          {unit && <Text {...lettering(sizes.unit, ink)}>{unit}</Text>}
        </View>
      )}
      {label && (
        <Text {...lettering(sizes.label, mark ? inks.caution : inks.quiet)}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  mark: { alignSelf: 'center' },
  text: {
    textAlign: 'center',
    includeFontPadding: false,
    fontVariant: ['tabular-nums'],
  },
});
