import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { fonts, space } from '@/config/theme';
import { UNKNOWN } from '@/utils/text';
import { distanceFigure, formatDistance } from '@/utils/units';

// The figures are already several times the body size.
const MAX_SCALE = 1.25;

const Figure = ({ color, style, children }) => (
  <Text maxFontSizeMultiplier={MAX_SCALE} style={[style, { color }]}>
    {children}
  </Text>
);

export default function Figures({ rangeKm, socPct, units, inks }) {
  return (
    <View style={styles.figures}>
      <View
        accessible
        role="group"
        aria-label={`Range ${formatDistance(rangeKm, units)}`}
        style={styles.range}
      >
        <Figure color={inks.figure} style={styles.distance}>
          {distanceFigure(rangeKm, units)}
        </Figure>
        <Figure color={inks.soft} style={styles.unit}>
          {units.distance}
        </Figure>
      </View>
      <Figure color={inks.figure} style={styles.percent}>
        {socPct === null ? UNKNOWN : `${socPct}%`}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  range: { flexDirection: 'row', alignItems: 'baseline', gap: space.gap },
  distance: {
    fontFamily: fonts.semiBold,
    fontSize: 62,
    lineHeight: 70,
    letterSpacing: -1.5,
  },
  unit: { fontSize: 20 },
  percent: { fontFamily: fonts.semiBold, fontSize: 32 },
});
