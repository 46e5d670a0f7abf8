import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import Panel from './Panel';

const PADDING = 12;
const LETTER_WIDTH = 11;

/** A label, a big value and a note. Tiles share a `TileRow`, wrapping below `minWidth`. */
export default function StatTile({
  icon,
  label,
  value,
  note,
  valueColor,
  minWidth = 88,
  onPress,
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Wide enough that no word of the value has to break.
  const wordWidths = String(value)
    .split(' ')
    .map(word => word.length * LETTER_WIDTH + 2 * PADDING);

  return (
    <Panel
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[label, value, note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.tile,
        { flexBasis: Math.max(minWidth, ...wordWidths) * fontScale },
      ]}
      contentStyle={styles.content}
    >
      <View style={styles.label}>
        {icon && (
          <Icon source={icon} size={15} color={colors.onSurfaceVariant} />
        )}
        <Caption style={styles.labelText}>{label}</Caption>
      </View>
      <Text
        variant="titleLarge"
        style={[styles.value, valueColor && { color: valueColor }]}
      >
        {value}
      </Text>
      {note ? <Caption>{note}</Caption> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  content: { gap: 2, padding: PADDING },
  // It may run into the padding before it wraps.
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginRight: 2 - PADDING,
  },
  labelText: { flexShrink: 1 },
  value: { fontSize: 18 },
});
