import { useNavigation } from '@react-navigation/native';
import { useParkedDrain } from '@/hooks/history';
import { formatDrain } from '@/models/history/historyWords';
import { drainToShow } from '@/models/history/parkedDrain';
import { UNKNOWN } from '@/utils/text';
import StatTile from './StatTile';

export default function ParkedDrainTile({ sentryOn }) {
  const navigation = useNavigation();
  const { currentData: measured } = useParkedDrain();
  const drain = drainToShow(measured, sentryOn);
  return (
    <StatTile
      icon={drain?.sentry ? 'cctv' : 'sleep'}
      label={drain?.label ?? 'Parked drain'}
      value={drain ? formatDrain(drain) : UNKNOWN}
      note={measured === null ? 'Too little data yet' : 'Last 7 days'}
      minWidth={130}
      onPress={() => navigation.navigate('History')}
    />
  );
}
