import { useNavigation } from '@react-navigation/native';
import BatteryHealthTile from '@/components/cards/BatteryHealthTile';
import ParkedDrainTile from '@/components/cards/ParkedDrainTile';
import StatTile from '@/components/cards/StatTile';
import LinkRow from '@/components/common/LinkRow';
import TileRow from '@/components/layout/TileRow';
import { carriedNote } from '@/models/status/latestReading';
import { formatDistance, formatTemperature } from '@/utils/units';

export default function LongerView({ reading, units, nowMs }) {
  const navigation = useNavigation();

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
        <ParkedDrainTile />
        <BatteryHealthTile />
      </TileRow>
      <LinkRow
        icon="chart-line"
        title="History"
        description="Charts and stored snapshots"
        onPress={() => navigation.navigate('History')}
      />
      <LinkRow
        icon="piggy-bank-outline"
        title="Monthly statement"
        description="What the car costs and saves"
        onPress={() => navigation.navigate('Statement')}
      />
    </>
  );
}
