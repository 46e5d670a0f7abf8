import { useNavigation } from '@react-navigation/native';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import { useRecentRequests } from '@/hooks/status';
import { countOrNone } from '@/models/status/requestRecord';
import { countOf } from '@/utils/text';
import CardHeading from './CardHeading';
import SleepStrip, { StripLegend, StripScale } from './SleepStrip';

export default function SleepCard({ nowMs }) {
  const navigation = useNavigation();
  const { data } = useRecentRequests(nowMs);
  if (!data) {
    return null;
  }
  const { wakes, readings } = data.today;

  return (
    <Panel onPress={() => navigation.navigate('Requests')}>
      <CardHeading>
        {wakes === 0
          ? 'No wakes from this app today'
          : `${countOf(wakes, 'wake')} today, confirmed by you`}
      </CardHeading>
      <Caption>
        {countOrNone(readings, 'reading')}
        {readings === 0 ? ' today' : ', taken while the car was online'}
      </Caption>
      <SleepStrip runs={data.lastDay.runs} />
      <StripScale labels={['24 h ago', 'now']} />
      <StripLegend />
    </Panel>
  );
}
