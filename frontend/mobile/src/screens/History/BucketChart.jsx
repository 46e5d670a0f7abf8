import dayjs from 'dayjs';
import Panel from '@/components/cards/Panel';
import { timeAxis } from '@/components/drawings/chartAxes';
import TimeChart from '@/components/drawings/TimeChart';
import { WEEK_MS } from '@/models/history/periods';
import { DAY_MS, formatClock, formatDate } from '@/utils/time';

// An owner who looks once in a few days would otherwise see only scattered dots.
const BRIDGED_GAPS = 6;

/** When a bucket's snapshots were taken, from the first to the last. */
function describeBucket({ atMsLow, atMsHigh }, bucketMs) {
  const format = bucketMs < DAY_MS ? timeAxis.describe : formatDate;
  const [first, last] = [format(atMsLow), format(atMsHigh)];
  if (first === last) {
    return first;
  }
  return `${first} to ${dayjs(atMsLow).isSame(atMsHigh, 'day') ? formatClock(atMsHigh) : last}`;
}

/** One `field` of a chart window's buckets: its mean as the line, and its spread as the band. */
export default function BucketChart({
  title,
  heading = title,
  window,
  field,
  toDisplay = value => value,
  before,
  after,
  children,
  ...options
}) {
  const { buckets, fromMs, toMs, bucketMs, gapMs } = window;
  const points = buckets
    .filter(bucket => bucket[field] !== null)
    .map(bucket => ({
      x: bucket.atMs,
      y: toDisplay(bucket[field]),
      low: toDisplay(bucket[`${field}Low`]),
      high: toDisplay(bucket[`${field}High`]),
      bucket,
    }));

  return (
    <Panel title={heading}>
      <TimeChart
        label={`${title} chart`}
        series={[{ name: title, points, before, after }]}
        fromX={fromMs}
        toX={toMs}
        gapX={gapMs}
        bridgeX={Math.max(WEEK_MS, BRIDGED_GAPS * gapMs)}
        describePoint={({ bucket }) => describeBucket(bucket, bucketMs)}
        emptyMessage="The car did not report this in the period."
        {...options}
      />
      {children}
    </Panel>
  );
}
