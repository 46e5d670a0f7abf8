import { useNavigation } from '@react-navigation/native';
import { useBatteryHealth } from '@/hooks/history';
import { formatRetention } from '@/models/history/historyWords';
import { formatKwh } from '@/utils/energy';
import { UNKNOWN } from '@/utils/text';
import StatTile from './StatTile';

function noteOn(estimate) {
  if (estimate === null) {
    return 'Too little data yet';
  }
  return estimate?.retention
    ? `${formatRetention(estimate.retention)} of first measured`
    : 'Estimated capacity';
}

export default function BatteryHealthTile() {
  const navigation = useNavigation();
  const estimate = useBatteryHealth().currentData?.estimate;
  return (
    <StatTile
      icon="battery-heart-variant"
      label="Battery health"
      value={estimate ? formatKwh(estimate.capacityKwh) : UNKNOWN}
      note={noteOn(estimate)}
      minWidth={130}
      onPress={() => navigation.navigate('BatteryHealth')}
    />
  );
}
