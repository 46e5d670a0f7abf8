import Panel from '@/components/cards/Panel';
import StatTile from '@/components/cards/StatTile';
import { numberAxis } from '@/components/drawings/chartAxes';
import TimeChart from '@/components/drawings/TimeChart';
import TileRow from '@/components/layout/TileRow';
import { SPEED_UNITS } from '@/models/hud/speedUnits';
import { targetOf } from '@/models/launch/rules';
import { fromKm } from '@/utils/units';
import { formatG, formatSeconds } from './words';

const SECONDS_AXIS = numberAxis(seconds => `${seconds} s`, formatSeconds);

export default function RunResult({ run }) {
  const target = targetOf(run.targetKmh);
  const unit = SPEED_UNITS[target.distance];
  const points = run.samples.map(({ atS, speedKmh }) => ({
    x: atS,
    y: fromKm(speedKmh, unit),
  }));

  return (
    <>
      <TileRow>
        <StatTile
          icon="timer-outline"
          label={target.label}
          value={formatSeconds(run.seconds)}
        />
        <StatTile icon="gauge" label="Peak" value={formatG(run.peakG)} />
      </TileRow>
      <Panel title="Speed trace">
        <TimeChart
          label="Speed trace"
          series={[{ name: 'Speed', points }]}
          xAxis={SECONDS_AXIS}
          domainY={[0, Math.round(fromKm(run.targetKmh, unit))]}
          formatY={speed => `${Math.round(speed)} ${unit.label}`}
        />
      </Panel>
    </>
  );
}
