import { StyleSheet, View } from 'react-native';
import Caption from '@/components/common/Caption';
import { space } from '@/config/theme';

/** Names each kind of span on a chart once. */
export default function ChartLegend({ spans }) {
  const colorByLabel = new Map(spans.map(({ label, color }) => [label, color]));
  return (
    <View aria-hidden style={styles.legend}>
      {[...colorByLabel].sort().map(([label, backgroundColor]) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor }]} />
          <Caption>{label}</Caption>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.page },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
