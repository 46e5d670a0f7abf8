import BatteryHealthTile from '@/components/cards/BatteryHealthTile';
import ParkedDrainTile from '@/components/cards/ParkedDrainTile';
import StatTile from '@/components/cards/StatTile';
import TileRow from '@/components/layout/TileRow';
import { carriedNote } from '@/models/status/latestReading';
import { formatDistance, formatTemperature } from '@/utils/units';
import CardLink from './CardLink';

export default function LongerView({ reading, units, nowMs }) {
  return (
    <>
      <TileRow>
        <StatTile
          icon="counter"
          label="Odometer"
          value={formatDistance(reading.odometerKm, units)}
          note={carriedNote(reading, 'odometerKm', nowMs)}
          minWidth={130}
        />
        <StatTile
          icon="weather-partly-cloudy"
          label="Outside"
          value={formatTemperature(reading.outsideC, units)}
          note={carriedNote(reading, 'outsideC', nowMs)}
          minWidth={130}
        />
      </TileRow>
      <TileRow>
        <ParkedDrainTile sentryOn={reading.sentryOn} />
        <BatteryHealthTile />
      </TileRow>
      <CardLink
        icon="chart-line"
        title="History"
        description="The car’s days, charts and snapshots"
        to="History"
      />
      <CardLink
        icon="piggy-bank-outline"
        title="Monthly statement"
        description="What the car costs and saves"
        to="Statement"
      />
    </>
  );
}
