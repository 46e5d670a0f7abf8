import Panel from '@/components/cards/Panel';
import { timeAxis } from '@/components/drawings/chartAxes';
import TimeChart from '@/components/drawings/TimeChart';
import { DAY_MS, formatDate, HOUR_MS } from '@/utils/time';

// An owner who looks once a day would otherwise see only scattered dots.
const BRIDGED_GAPS = 6;

// A point stands for all the readings of its bucket, so its date claims no more than that.
function axisFor(bucketMs) {
  if (bucketMs < HOUR_MS) {
    return timeAxis;
  }
  const format = bucketMs < DAY_MS ? timeAxis.describe : formatDate;
  const around = bucketMs === DAY_MS ? '' : 'around ';
  return { ...timeAxis, describe: ms => around + format(ms) };
}

/** One `field` of a chart window's buckets: its mean as the line, and the spread of whole days as the band. */
export default function BucketChart({
  title,
  window,
  field,
  toDisplay = value => value,
  children,
  ...options
}) {
  const { buckets, fromMs, toMs, bucketMs, gapMs } = window;
  const points = buckets
    .filter(bucket => bucket[field] !== null)
    .map(bucket => ({
      x: bucket.atMs,
      y: toDisplay(bucket[field]),
      ...(bucketMs >= DAY_MS && {
        low: toDisplay(bucket[`${field}Low`]),
        high: toDisplay(bucket[`${field}High`]),
      }),
    }));

  return (
    <Panel title={title}>
      <TimeChart
        label={`${title} chart`}
        series={[{ name: title, points }]}
        fromX={fromMs}
        toX={toMs}
        gapX={gapMs}
        bridgeX={BRIDGED_GAPS * gapMs}
        xAxis={axisFor(bucketMs)}
        emptyMessage="The car did not report this in the period."
        {...options}
      />
      {children}
    </Panel>
  );
}
