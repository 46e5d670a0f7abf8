import Caption from '@/components/common/Caption';
import { useRecentRequests } from '@/hooks/status';
import { timeSeenMs } from '@/models/cockpit/sleep';
import { describeWakefulness } from '@/models/status/statusWords';
import { HOUR_MS } from '@/utils/time';
import { describeTodaysWakes } from '../requests/requestWords';
import SleepStrip, { StripLegend, StripScale } from '../requests/SleepStrip';
import CardLink from './CardLink';

export default function SleepCard({ status }) {
  const { data } = useRecentRequests(status.nowMs);
  if (!data) {
    return null;
  }
  const { runs } = data.lastDay;
  const hours = Math.floor(timeSeenMs(runs, 'asleep') / HOUR_MS);
  const wakefulness = describeWakefulness(status);

  return (
    <CardLink
      to="Requests"
      icon="sleep"
      title={hours > 0 ? `Asleep at least ${hours} h of the last 24` : 'Sleep'}
      description={describeTodaysWakes(data.today)}
    >
      <SleepStrip runs={runs} />
      <StripScale labels={['24 h ago', 'now']} />
      <StripLegend />
      {wakefulness && <Caption variant="bodyMedium">{wakefulness}</Caption>}
    </CardLink>
  );
}
