import { StyleSheet, Text, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { space } from '@/config/theme';
import { useStoredStatus } from '@/hooks/status';
import { carFigure, driveFigures, topFigure } from '@/models/hud/figures';
import { formatClock, formatDate } from '@/utils/time';
import LiveText from './LiveText';

// Larger text would take its room from the speed.
const LARGEST_TEXT = 1.25;

/** With `liveValue`, a shared string, that is shown and `value` is only spoken. */
function Figure({ value, liveValue, label, theme, large, style }) {
  const { fontFamily, inks } = theme;
  const lettering = {
    maxFontSizeMultiplier: LARGEST_TEXT,
    style: [
      styles.value,
      large && styles.largeValue,
      { fontFamily, color: inks.figure },
    ],
  };
  return (
    <View
      accessible
      role="group"
      aria-label={`${value}, ${label}`}
      style={style}
    >
      {liveValue ? (
        <LiveText text={liveValue} {...lettering} />
      ) : (
        <Text adjustsFontSizeToFit numberOfLines={1} {...lettering}>
          {value}
        </Text>
      )}
      <Text
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={[
          styles.label,
          large && styles.largeLabel,
          { fontFamily, color: inks.quiet },
        ]}
      >
        {label}
      </Text>
    </View>
  );
}

/** The car's stored charge and range, and the time of day in place of the hidden status bar. */
export function CarFigures({ unit, nowMs, isDemoCar, inPairs, ...look }) {
  const reading = useStoredStatus().currentData?.reading;
  const car = reading && carFigure(reading, { unit, nowMs, isDemoCar });
  const cell = inPairs && styles.half;
  return (
    <View style={[styles.row, inPairs && styles.columns]}>
      {car && <Figure {...look} {...car} style={cell} />}
      <Figure
        {...look}
        value={formatClock(nowMs)}
        label={formatDate(nowMs)}
        style={[car && styles.clock, cell]}
      />
    </View>
  );
}

export function DriveFigures({ unit, nowMs, feed, inPairs, style, ...look }) {
  const { gauge, readout } = feed;
  const cell = inPairs ? styles.half : styles.column;
  // It climbs in step with the numerals, which React does not draw.
  const liveTop = useDerivedValue(() => topFigure(gauge.get()));
  return (
    <View style={[styles.row, styles.columns, style]}>
      {driveFigures(readout.drive, { unit, nowMs }).map(figure => (
        <Figure key={figure.label} {...look} style={cell} {...figure} />
      ))}
      <Figure
        {...look}
        style={cell}
        label="top"
        value={topFigure(readout)}
        liveValue={liveTop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.section,
    paddingHorizontal: space.section,
    paddingVertical: space.gap,
  },
  columns: { flexWrap: 'wrap', columnGap: 0, paddingHorizontal: space.gap },
  column: { flex: 1, alignItems: 'center' },
  half: { width: '50%', alignItems: 'center' },
  clock: { alignItems: 'flex-end' },
  value: { fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
  label: { fontSize: 13, lineHeight: 18 },
  largeValue: { fontSize: 28, lineHeight: 34 },
  largeLabel: { fontSize: 16, lineHeight: 22 },
});
