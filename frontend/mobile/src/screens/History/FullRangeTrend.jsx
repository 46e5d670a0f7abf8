import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import Loaded from '@/components/common/Loaded';
import UpgradePrompt from '@/components/common/UpgradePrompt';
import { useCapacityTrend } from '@/hooks/history';
import { formatNumber } from '@/utils/text';
import { fromKm } from '@/utils/units';
import BucketChart from './BucketChart';

const TITLE = 'Range at 100% over time';
// A tighter axis would make a normal percent of ageing look like a collapse.
const LEAST_AXIS_KM = 50;

function Trend({ trend, newRangeKm, units }) {
  const measured = trend.buckets.filter(bucket => bucket.fullRangeKm !== null);
  return measured.length < 2 ? (
    <Panel title={TITLE}>
      <Caption variant="bodyMedium">
        The chart starts once there are readings from two different weeks.
      </Caption>
    </Panel>
  ) : (
    <BucketChart
      title={TITLE}
      window={trend}
      field="fullRangeKm"
      toDisplay={km => fromKm(km * trend.shownPerRatedKm, units)}
      minSpanY={fromKm(LEAST_AXIS_KM, units)}
      formatY={distance => `${formatNumber(distance)} ${units.distance}`}
      reference={
        newRangeKm && { y: fromKm(newRangeKm, units), label: 'when new' }
      }
      hint="Drag to read a value. The line is the average, and the band the spread of single readings."
    />
  );
}

export default function FullRangeTrend(props) {
  return (
    <Loaded query={useCapacityTrend()}>
      {trend =>
        trend ? (
          <Trend trend={trend} {...props} />
        ) : (
          <UpgradePrompt
            title="See it over time"
            message="Every reading stays on this phone. Upgrade to chart how the battery ages."
          />
        )
      }
    </Loaded>
  );
}
