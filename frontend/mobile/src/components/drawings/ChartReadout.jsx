import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { UNKNOWN } from '@/utils/text';

function spreadOf({ y, low = y, high = y }, formatY) {
  const [from, to] = [formatY(low), formatY(high)];
  return from === to ? null : `${from} to ${to}`;
}

/** The values at the selected x. It sits above the chart, where no finger covers it. */
export default function ChartReadout({ chart, selection }) {
  const { series, xAxis, formatY, describePoint } = chart;
  const { x, points } = selection;

  if (series.length === 1) {
    const spread = spreadOf(points[0], formatY);
    return (
      <View testID="chart-readout">
        <View style={styles.figure}>
          <Text variant="headlineSmall">{formatY(points[0].y)}</Text>
          {spread && <Caption>{`average, from ${spread}`}</Caption>}
        </View>
        <Caption>{describePoint?.(points[0]) ?? xAxis.describe(x)}</Caption>
      </View>
    );
  }
  return (
    <View testID="chart-readout">
      <View style={styles.values}>
        {series.map(({ name, endLabel = name, color }, index) => (
          <View key={name} style={styles.value}>
            <Text variant="labelSmall" style={{ color }}>
              {endLabel}
            </Text>
            <Text variant="titleSmall">
              {points[index] ? formatY(points[index].y) : UNKNOWN}
            </Text>
          </View>
        ))}
      </View>
      <Caption>{xAxis.describe(x)}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  values: { flexDirection: 'row', paddingBottom: 2 },
  value: { flex: 1, maxWidth: 120 },
});
