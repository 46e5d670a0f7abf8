import { greatest } from 'd3-array';
import Panel from '@/components/cards/Panel';
import { numberAxis } from '@/components/drawings/chartAxes';
import TimeChart from '@/components/drawings/TimeChart';
import { speedTrace } from '@/models/hud/driveRecap';
import { formatDuration, MINUTE_MS } from '@/utils/time';
import { fromKm } from '@/utils/units';

const MINUTES_AXIS = numberAxis(
  minutes => `${minutes} min`,
  minutes => `After ${formatDuration(minutes * MINUTE_MS)}`,
);

export default function SpeedTrace({ route, unit }) {
  const { points, stepS } = speedTrace(route.points);
  const plotted = points.map(({ atS, speedKmh }) => ({
    x: atS / 60,
    y: fromKm(speedKmh, unit),
  }));

  return (
    <Panel title="Speed">
      <TimeChart
        label="Speed trace"
        height={140}
        series={[{ name: 'Speed', points: plotted }]}
        xAxis={MINUTES_AXIS}
        restingX={greatest(plotted, point => point.y)?.x}
        gapX={(1.5 * stepS) / 60}
        bridgeX={Infinity}
        domainY={[0, Math.ceil(fromKm(route.topKmh, unit))]}
        formatY={speed => `${Math.round(speed)} ${unit.label}`}
      />
    </Panel>
  );
}
