import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { space } from '@/config/theme';
import { topFigure } from '@/models/hud/figures/driveFigures';
import Figure from './Figure';

const SIZES = { value: 20, unit: 13, mark: 20, label: 13 };
const ROOMY = { fromPx: 600, scale: 1.35 };
// Larger text would take its room from the speed.
const LARGEST_TEXT = 1.25;
const NARROWEST_PX = 320;
const STATUS_ROW_WIDTH = 330;
const SMALL_FIGURES = { most: 4, leastWidth: 84, greatestWidth: 120 };

function useSizes() {
  const { width, height, fontScale } = useWindowDimensions();
  const shortSide = Math.min(width, height);
  const scale =
    shortSide >= ROOMY.fromPx
      ? ROOMY.scale
      : Math.min(fontScale, LARGEST_TEXT, shortSide / NARROWEST_PX);
  const sizes = Object.fromEntries(
    Object.entries(SIZES).map(([part, size]) => [part, size * scale]),
  );
  return { sizes, scale, scaledWidth: width / scale };
}

/** The battery with its age, any tire alert, and the time of day in place of the hidden status bar. */
export function StatusRow({
  figures: { battery, tires, clock },
  theme,
  shape,
}) {
  const inPairs = shape === 'book';
  const look = {
    theme,
    sizes: useSizes().sizes,
    style: [styles.centred, inPairs && styles.half],
  };
  return (
    <View
      style={[
        styles.row,
        !inPairs && styles.status,
        shape === 'landscape' && styles.loose,
      ]}
    >
      <Figure {...look} figure={clock} />
      {tires && <Figure {...look} figure={tires} />}
      {battery && <Figure {...look} figure={battery} />}
    </View>
  );
}

/** As many of the small figures as there is room for. In landscape they share a line with the status. */
export function DriveRow({ figures, gauge, theme, shape }) {
  const { sizes, scale, scaledWidth } = useSizes();
  const { most, leastWidth, greatestWidth } = SMALL_FIGURES;
  const sharesLine = shape === 'landscape';
  const room = scaledWidth - (sharesLine ? STATUS_ROW_WIDTH : 0);
  const shown = figures.small.slice(
    0,
    Math.min(most, Math.floor(room / leastWidth)),
  );
  const atEnd = { flex: 1, maxWidth: shown.length * greatestWidth * scale };
  // It climbs in step with the numerals, which React does not draw.
  const liveTop = useDerivedValue(() => topFigure(gauge.get()));
  return (
    <View style={[styles.row, sharesLine && atEnd]}>
      {shown.map(figure => (
        <Figure
          key={figure.id}
          figure={figure}
          liveValue={figure.id === 'top' && liveTop}
          theme={theme}
          sizes={sizes}
          style={[
            styles.centred,
            shape === 'book' ? styles.half : styles.column,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.page,
    padding: space.gap,
  },
  status: {
    justifyContent: 'space-between',
    columnGap: space.gap,
    paddingHorizontal: space.page,
  },
  loose: { columnGap: space.page },
  centred: { alignItems: 'center' },
  column: { flex: 1 },
  half: { width: '50%' },
});
