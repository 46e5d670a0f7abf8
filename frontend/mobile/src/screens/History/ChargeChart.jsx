import { sum } from 'd3-array';
import { useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { formatPercent } from '@/models/history/historyWords';
import { countOf } from '@/utils/text';
import BucketChart from './BucketChart';
import { eventColors } from './eventColors';
import { EVENT_KINDS } from './eventWords';
import { describeTotals } from './periodWords';

const pointOf = reading =>
  reading && { x: reading.takenAtMs, y: reading.socPct };

const spanOf = ({ kind, startAtMs, endAtMs, trips, sessions }, colors) => ({
  label: EVENT_KINDS[kind].label,
  color: colors[kind],
  fromX: startAtMs,
  toX: endAtMs,
  icons: [
    trips.length > 0 && EVENT_KINDS.drive.icon,
    sessions.length > 0 && EVENT_KINDS.charge.icon,
  ].filter(Boolean),
});

/** The charge over a period, with the events of its timeline marked. */
export default function ChargeChart({ history, units }) {
  const colors = eventColors(useTheme());
  const { timeline, buckets } = history;
  const snapshotCount = sum(buckets, bucket => bucket.count);

  return (
    <BucketChart
      title="Charge"
      heading={timeline ? describeTotals(history, units) : 'Charge'}
      window={history}
      field="socPct"
      domainY={[0, 100]}
      formatY={formatPercent}
      before={pointOf(timeline?.before)}
      after={pointOf(timeline?.after)}
      spans={timeline?.events
        .filter(({ kind }) => kind !== 'parked')
        .map(event => spanOf(event, colors))}
    >
      <Caption>
        {`From ${countOf(snapshotCount, 'snapshot')}. Drag to read a value. A dotted line crosses time without readings.`}
      </Caption>
    </BucketChart>
  );
}
