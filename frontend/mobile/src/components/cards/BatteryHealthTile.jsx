import { useNavigation } from '@react-navigation/native';
import { useGarage } from '@/hooks/garage';
import { useBatteryHealth } from '@/hooks/history';
import { describeShareOfNew } from '@/models/history/healthWords';
import { UNKNOWN } from '@/utils/text';
import { formatDistance } from '@/utils/units';
import StatTile from './StatTile';

function describeHealth(health, units) {
  if (!health?.estimate) {
    return { value: UNKNOWN, note: 'Range at 100%' };
  }
  const fullRange = formatDistance(health.estimate.fullRangeKm, units);
  const shareOfNew = describeShareOfNew(health);
  return shareOfNew
    ? { value: shareOfNew, note: `About ${fullRange} at 100%` }
    : { value: fullRange, note: 'Estimated at 100%' };
}

export default function BatteryHealthTile() {
  const navigation = useNavigation();
  const { units } = useGarage().settings;
  const health = useBatteryHealth().currentData;
  return (
    <StatTile
      icon="battery-heart-variant"
      label="Battery health"
      {...describeHealth(health, units)}
      minWidth={130}
      onPress={() => navigation.navigate('BatteryHealth')}
    />
  );
}
