import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import { formatPercent } from '@/models/history/historyWords';
import { activityOf } from '@/models/history/snapshotWords';
import { formatClock } from '@/utils/time';
import { formatDistance } from '@/utils/units';

export default function SnapshotRow({ snapshot, units, onPress }) {
  const { colors } = useTheme();
  const { icon, label } = activityOf(snapshot);
  const time = formatClock(snapshot.takenAtMs);
  const charge = formatPercent(snapshot.socPct);
  const range = formatDistance(snapshot.rangeKm, units);

  return (
    <Panel
      aria-label={[time, label, charge, range].join(', ')}
      onPress={onPress}
      contentStyle={styles.row}
    >
      <Icon source={icon} size={22} color={colors.primary} />
      <View style={styles.moment}>
        <Text variant="titleMedium">{time}</Text>
        <Caption>{label}</Caption>
      </View>
      <View style={styles.battery}>
        <Text variant="titleMedium">{charge}</Text>
        <Caption>{range}</Caption>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 10,
  },
  moment: { flex: 1 },
  battery: { alignItems: 'flex-end' },
});
