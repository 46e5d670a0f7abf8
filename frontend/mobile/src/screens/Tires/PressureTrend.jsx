import { useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import Loaded from '@/components/common/Loaded';
import UpgradePrompt from '@/components/common/UpgradePrompt';
import TimeChart from '@/components/drawings/TimeChart';
import { useGarage } from '@/hooks/garage';
import { useTireTrend } from '@/hooks/tires';
import { WHEEL_NAMES } from '@/models/tires/tireWords';
import { capitalize } from '@/utils/text';
import { DAY_MS, formatDuration } from '@/utils/time';
import { formatPressure, fromPsi } from '@/utils/units';

// Sensors are silent while the car stands, so a parked weekend is no gap.
const GAP_MS = 3.5 * DAY_MS;
// Keeps single sensor steps from looking like a fault.
const MIN_SPAN_PSI = 4;

export default function PressureTrend({ alerts, units }) {
  const { colors } = useTheme();
  const { allowance } = useGarage();
  const trend = useTireTrend();
  const title = `Pressure, ${allowance.tireTrendDays} days`;

  const seriesOf = ({ wheel, points }) => ({
    name: capitalize(WHEEL_NAMES[wheel]),
    endLabel: wheel.toUpperCase(),
    color: alerts.some(alert => alert.wheel === wheel) ? colors.error : null,
    points: points.map(({ atMs, psi }) => ({
      x: atMs,
      y: fromPsi(psi, units),
    })),
  });

  return (
    <>
      <Panel title={title}>
        <Loaded query={trend}>
          {({ wheels, sinceMs, untilMs, bucketMs }) => (
            <>
              <Caption>{`Each point averages ${formatDuration(bucketMs)}`}</Caption>
              <TimeChart
                label={title}
                series={wheels.map(seriesOf)}
                formatY={y => formatPressure(y / fromPsi(1, units), units)}
                fromX={sinceMs}
                toX={untilMs}
                gapX={GAP_MS}
                minSpanY={fromPsi(MIN_SPAN_PSI, units)}
                emptyMessage="No tire readings in this period. Open the app after a drive, while the car is awake."
              />
            </>
          )}
        </Loaded>
      </Panel>
      {!allowance.paid && (
        <UpgradePrompt
          title="See 30 days"
          message="A month’s curve shows leaks too slow for a week. Your older readings are kept."
        />
      )}
    </>
  );
}
