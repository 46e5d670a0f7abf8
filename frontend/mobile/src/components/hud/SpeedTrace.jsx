import { max, pairs } from 'd3-array';
import Panel from '@/components/cards/Panel';
import { numberAxis } from '@/components/drawings/chartAxes';
import TimeChart from '@/components/drawings/TimeChart';
import { hasSpeed } from '@/models/hud/driveRoute';
import { formatDuration, MINUTE_MS } from '@/utils/time';
import { fromKm } from '@/utils/units';

const MINUTES_AXIS = numberAxis(
  minutes => `${minutes} min`,
  minutes => `After ${formatDuration(minutes * MINUTE_MS)}`,
);

export default function SpeedTrace({ route, unit }) {
  const points = route.points.filter(hasSpeed).map(({ atS, speedKmh }) => ({
    x: atS / 60,
    y: fromKm(speedKmh, unit),
  }));
  // A steady stretch is thinned to its two ends, and must not look like a gap.
  const longestStretchS = max(pairs(route.points), ([from, to]) =>
    hasSpeed(to) ? to.atS - from.atS : 0,
  );

  return (
    <Panel title="Speed">
      <TimeChart
        label="Speed trace"
        height={140}
        series={[{ name: 'Speed', points }]}
        xAxis={MINUTES_AXIS}
        gapX={(longestStretchS + 1) / 60}
        bridgeX={Infinity}
        domainY={[0, Math.ceil(fromKm(route.topKmh, unit))]}
        formatY={speed => `${Math.round(speed)} ${unit.label}`}
      />
    </Panel>
  );
}
