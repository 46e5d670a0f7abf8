import { useNavigation } from '@react-navigation/native';
import { useParkedDrain } from '@/hooks/history';
import { formatDrain } from '@/models/history/historyWords';
import { UNKNOWN } from '@/utils/text';
import StatTile from './StatTile';

export default function ParkedDrainTile() {
  const navigation = useNavigation();
  const { currentData: drain } = useParkedDrain();
  return (
    <StatTile
      icon="sleep"
      label="Parked drain"
      value={drain ? formatDrain(drain) : UNKNOWN}
      note={drain === null ? 'Too little data yet' : 'Last 7 days'}
      minWidth={130}
      onPress={() => navigation.navigate('History')}
    />
  );
}
