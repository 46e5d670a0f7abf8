import { StyleSheet, Text, View } from 'react-native';
import { space } from '@/config/theme';
import useStoredStatus from '@/hooks/useStoredStatus';
import { carFigure, driveFigures } from '@/models/hud/figures';
import { formatClock, formatDate } from '@/utils/time';

// Larger text would take its room from the speed.
const LARGEST_TEXT = 1.25;

function Figure({ value, label, theme, style }) {
  const { fontFamily, inks } = theme;
  return (
    <View
      accessible
      role="group"
      aria-label={`${value}, ${label}`}
      style={style}
    >
      <Text
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={[styles.value, { fontFamily, color: inks.figure }]}
      >
        {value}
      </Text>
      <Text
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={[styles.label, { fontFamily, color: inks.quiet }]}
      >
        {label}
      </Text>
    </View>
  );
}

/** The car's stored charge and range, and the time of day in place of the hidden status bar. */
export function CarFigures({ theme, unit, nowMs, isDemoCar }) {
  const reading = useStoredStatus().currentData?.reading;
  const car = reading && carFigure(reading, { unit, nowMs, isDemoCar });
  return (
    <View style={styles.row}>
      {car && <Figure theme={theme} {...car} />}
      <Figure
        theme={theme}
        value={formatClock(nowMs)}
        label={formatDate(nowMs)}
        style={car && styles.clock}
      />
    </View>
  );
}

export function DriveFigures({ theme, unit, nowMs, drive, style }) {
  return (
    <View style={[styles.row, styles.columns, style]}>
      {driveFigures(drive, { unit, nowMs }).map(figure => (
        <Figure
          key={figure.label}
          theme={theme}
          style={styles.column}
          {...figure}
        />
      ))}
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
  columns: { gap: 0, paddingHorizontal: space.gap },
  column: { flex: 1, alignItems: 'center' },
  clock: { alignItems: 'flex-end' },
  value: { fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
  label: { fontSize: 13, lineHeight: 18 },
});
