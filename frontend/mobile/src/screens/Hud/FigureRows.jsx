import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { space } from '@/config/theme';
import { topFigure } from '@/models/hud/figures/driveFigures';
import Figure from './Figure';

const SIZES = { value: 20, unit: 13, mark: 20, label: 13 };
const ROOMY = { fromPx: 600, scale: 1.35 };
// Larger text would take its room from the speed.
const LARGEST_TEXT = 1.25;

function useSizes() {
  const { width, height, fontScale } = useWindowDimensions();
  const scale =
    Math.min(width, height) >= ROOMY.fromPx
      ? ROOMY.scale
      : Math.min(fontScale, LARGEST_TEXT);
  return Object.fromEntries(
    Object.entries(SIZES).map(([part, size]) => [part, size * scale]),
  );
}

/** The battery with its age, any tire alert, and the time of day in place of the hidden status bar. */
export function StatusRow({ figures: { battery, tires, clock }, theme }) {
  const look = { theme, sizes: useSizes() };
  return (
    <View style={[styles.row, styles.status]}>
      <Figure {...look} figure={clock} />
      {tires && <Figure {...look} figure={tires} style={styles.centred} />}
      {battery && <Figure {...look} figure={battery} style={styles.centred} />}
    </View>
  );
}

/** The first `count` of the small figures. */
export function DriveRow({ figures, count, gauge, theme, inPairs, style }) {
  const sizes = useSizes();
  // It climbs in step with the numerals, which React does not draw.
  const liveTop = useDerivedValue(() => topFigure(gauge.get()));
  return (
    <View style={[styles.row, styles.drive, style]}>
      {figures.small.slice(0, count).map(figure => (
        <Figure
          key={figure.id}
          figure={figure}
          liveValue={figure.id === 'top' && liveTop}
          theme={theme}
          sizes={sizes}
          style={[styles.centred, inPairs ? styles.half : styles.column]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: space.gap },
  status: {
    justifyContent: 'space-between',
    gap: space.page,
    paddingHorizontal: space.page,
  },
  drive: { flexWrap: 'wrap', rowGap: space.page },
  centred: { alignItems: 'center' },
  column: { flex: 1 },
  half: { width: '50%' },
});
