import CabinTiles from '@/components/cards/CabinTiles';
import StatTile from '@/components/cards/StatTile';
import Notice from '@/components/common/Notice';
import TileRow from '@/components/layout/TileRow';
import { carriedNote } from '@/models/status/latestReading';
import { describeOpenings } from '@/models/status/statusWords';
import { formatTemperature } from '@/utils/units';

const CLIMATE_WORDS = { true: 'On', false: 'Off', null: 'Unknown' };

export default function CabinStatus({ reading, units, nowMs }) {
  const standsOpen = describeOpenings(reading);

  return (
    <>
      {standsOpen && (
        <Notice tone="warning" icon="car-door" title={standsOpen} />
      )}
      <CabinTiles reading={reading} units={units} nowMs={nowMs} />
      <TileRow>
        <StatTile
          icon="fan"
          label="Climate"
          value={CLIMATE_WORDS[reading.climateOn]}
        />
        <StatTile
          icon="weather-partly-cloudy"
          label="Outside"
          value={formatTemperature(reading.outsideC, units)}
          note={carriedNote(reading, 'outsideC', nowMs)}
        />
      </TileRow>
    </>
  );
}
