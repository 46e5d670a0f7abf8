import Panel from '@/components/cards/Panel';
import { timeAxis } from '@/components/drawings/chartAxes';
import TimeChart from '@/components/drawings/TimeChart';
import { DAY_MS, formatDate, HOUR_MS } from '@/utils/time';

// A point stands for all the readings of its bucket, so its date claims no more than that.
function axisFor(bucketMs) {
  if (bucketMs < HOUR_MS) {
    return timeAxis;
  }
  const format = bucketMs < DAY_MS ? timeAxis.describe : formatDate;
  const around = bucketMs === DAY_MS ? '' : 'around ';
  return { ...timeAxis, describe: ms => around + format(ms) };
}

/** One `field` of a chart window's buckets: its mean as the line, its lowest and highest as the band. */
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
      low: toDisplay(bucket[`${field}Low`]),
      high: toDisplay(bucket[`${field}High`]),
    }));

  return (
    <Panel title={title}>
      <TimeChart
        label={`${title} chart`}
        series={[{ name: title, points }]}
        fromX={fromMs}
        toX={toMs}
        gapX={gapMs}
        xAxis={axisFor(bucketMs)}
        emptyMessage="The car did not report this in the period."
        {...options}
      />
      {children}
    </Panel>
  );
}
