import StatTile from '@/components/cards/StatTile';
import Caption from '@/components/common/Caption';
import EmptyState from '@/components/common/EmptyState';
import Loaded from '@/components/common/Loaded';
import needsCar from '@/components/common/needsCar';
import UpgradePrompt from '@/components/common/UpgradePrompt';
import Page from '@/components/layout/Page';
import TileRow from '@/components/layout/TileRow';
import { useGarage } from '@/hooks/garage';
import { useBatteryHealth, useCapacityTrend } from '@/hooks/history';
import { MIN_CHARGE_KWH } from '@/models/history/capacity';
import { MIN_DAYS } from '@/models/history/health';
import { formatKwh } from '@/utils/energy';
import { countOf } from '@/utils/text';
import { formatDate } from '@/utils/time';
import { formatDistance } from '@/utils/units';
import BucketChart from './BucketChart';
import CapacityCard from './CapacityCard';
import HealthMethod from './HealthMethod';

// A tighter axis would make a normal percent of ageing look like a collapse.
const LEAST_AXIS_KWH = 8;

function CapacityTrend() {
  return (
    <Loaded query={useCapacityTrend()}>
      {trend =>
        trend ? (
          <BucketChart
            title="Capacity over time"
            window={trend}
            field="batteryCapKwhEst"
            minSpanY={LEAST_AXIS_KWH}
            formatY={formatKwh}
          >
            <Caption>
              The line is the average, and the band the spread of single
              readings.
            </Caption>
          </BucketChart>
        ) : (
          <UpgradePrompt
            title="See capacity over time"
            message="Every estimate stays on this phone. Upgrade to chart them all."
          />
        )
      }
    </Loaded>
  );
}

function Estimate({ estimate, dayCount, units }) {
  return (
    <>
      <CapacityCard estimate={estimate} />
      <TileRow>
        <StatTile
          label="Range at 100%"
          value={formatDistance(estimate.fullRangeKm, units)}
          note="As the car rates it"
          minWidth={130}
        />
        <StatTile
          label="Measured on"
          value={countOf(dayCount, 'day')}
          note={`Since ${formatDate(estimate.fromMs)}`}
          minWidth={130}
        />
      </TileRow>
      <CapacityTrend />
    </>
  );
}

function BatteryHealth() {
  const { settings } = useGarage();
  const query = useBatteryHealth();

  return (
    <Page>
      <Loaded query={query}>
        {health => (
          <>
            {health.estimate ? (
              <Estimate {...health} units={settings.units} />
            ) : (
              <EmptyState
                icon="battery-heart-variant"
                title="Too little data yet"
                message={`An estimate needs usable readings on ${MIN_DAYS} days, and has ${health.dayCount}. Open the app while the car is awake after a charge of ${MIN_CHARGE_KWH} kWh or more.`}
              />
            )}
            <HealthMethod units={settings.units} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

export default needsCar(BatteryHealth, 'follow its battery over the years');
