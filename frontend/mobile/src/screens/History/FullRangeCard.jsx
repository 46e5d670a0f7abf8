import { Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import {
  describeBasis,
  describeRetention,
  describeShareOfNew,
} from '@/models/history/healthWords';
import { distanceFigure, formatDistance } from '@/utils/units';

export default function FullRangeCard({ health, units }) {
  const { colors } = useTheme();
  const { fullRangeKm, uncertaintyKm, retention } = health.estimate;
  const shareOfNew = describeShareOfNew(health);
  const strong = { color: colors.onHero };
  const soft = { color: colors.onHeroVariant };

  return (
    <Panel style={{ backgroundColor: colors.hero }}>
      <Text variant="labelLarge" style={soft}>
        Estimated range at 100%
      </Text>
      <Text variant="displayMedium" style={strong}>
        {distanceFigure(fullRangeKm, units)}
        <Text variant="bodyLarge" style={soft}>
          {` ${units.distance}`}
        </Text>
      </Text>
      <Text variant="titleMedium" style={strong}>
        {shareOfNew ?? describeRetention(retention, units)}
      </Text>
      <Text variant="bodyMedium" style={soft}>
        {`Give or take ${formatDistance(uncertaintyKm, units)}. ${describeBasis(health)}`}
      </Text>
    </Panel>
  );
}
