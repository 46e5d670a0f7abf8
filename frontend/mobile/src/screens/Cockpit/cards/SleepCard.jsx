import Caption from '@/components/common/Caption';
import { useRecentRequests } from '@/hooks/status';
import { describeSleep } from '@/models/cockpit/sleep';
import { describeWakefulness } from '@/models/status/statusWords';
import { describeTodaysWakes } from '../requests/requestWords';
import SleepStrip, { StripLegend, StripScale } from '../requests/SleepStrip';
import CardLink from './CardLink';

export default function SleepCard({ status }) {
  const { data } = useRecentRequests(status.nowMs);
  if (!data) {
    return null;
  }
  const { runs } = data.lastDay;
  const wakefulness = describeWakefulness(status);

  return (
    <CardLink
      to="Requests"
      icon="sleep"
      title={describeSleep(runs)}
      description={describeTodaysWakes(data.today)}
    >
      <SleepStrip runs={runs} />
      <StripScale labels={['24 h ago', 'now']} />
      <StripLegend />
      {wakefulness && <Caption variant="bodyMedium">{wakefulness}</Caption>}
    </CardLink>
  );
}
