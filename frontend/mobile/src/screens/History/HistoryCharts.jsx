import { sum } from 'd3-array';
import Caption from '@/components/common/Caption';
import { formatPercent } from '@/models/history/historyWords';
import { countOf, formatNumber } from '@/utils/text';
import { fromCelsius, fromKm } from '@/utils/units';
import BucketChart from './BucketChart';

const CHART_HEIGHT = 150;

export default function HistoryCharts({ history, units }) {
  const shared = { window: history, height: CHART_HEIGHT };
  const snapshotCount = sum(history.buckets, bucket => bucket.count);
  const degreeDecimals = units.temperature === 'C' ? 1 : 0;

  return (
    <>
      <BucketChart
        {...shared}
        title="Charge"
        field="socPct"
        domainY={[0, 100]}
        formatY={formatPercent}
      >
        <Caption>
          {`From ${countOf(snapshotCount, 'snapshot')}. Drag to read a value. Dotted or blank: the car slept or the app was closed.`}
        </Caption>
      </BucketChart>
      <BucketChart
        {...shared}
        title="Range"
        field="rangeKm"
        toDisplay={km => fromKm(km, units)}
        minSpanY={40}
        formatY={distance => `${formatNumber(distance)} ${units.distance}`}
      />
      <BucketChart
        {...shared}
        title="Cabin temperature"
        field="cabinC"
        toDisplay={celsius => fromCelsius(celsius, units)}
        minSpanY={8}
        formatY={degrees =>
          `${formatNumber(degrees, degreeDecimals)} °${units.temperature}`
        }
      />
    </>
  );
}
