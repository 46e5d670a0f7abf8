import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import { space } from '@/config/theme';
import {
  describeRetention,
  formatRetention,
} from '@/models/history/historyWords';
import { formatKwh } from '@/utils/energy';
import { formatNumber } from '@/utils/text';
import { formatDate } from '@/utils/time';

export default function CapacityCard({ estimate }) {
  const { colors } = useTheme();
  const { capacityKwh, uncertaintyKwh, retention, toMs } = estimate;
  const strong = { color: colors.onHero };
  const soft = { color: colors.onHeroVariant };

  return (
    <Panel style={{ backgroundColor: colors.hero }}>
      <Text variant="labelLarge" style={soft}>
        Estimated capacity
      </Text>
      <View style={styles.figures}>
        <Text variant="displayMedium" style={[styles.figure, strong]}>
          {formatNumber(capacityKwh, 1)}
          <Text variant="bodyLarge" style={soft}>
            {' kWh'}
          </Text>
        </Text>
        {retention && (
          <Text variant="headlineLarge" style={{ color: colors.accent }}>
            {formatRetention(retention)}
          </Text>
        )}
      </View>
      <Text variant="titleSmall" style={strong}>
        {describeRetention(retention)}
      </Text>
      <Text variant="bodySmall" style={soft}>
        {`Give or take ${formatKwh(uncertaintyKwh)} · as of ${formatDate(toMs)}`}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.page,
  },
  figure: { flexShrink: 1 },
});
