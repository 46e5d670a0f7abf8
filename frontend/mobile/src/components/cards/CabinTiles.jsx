import { useTheme } from 'react-native-paper';
import StatTile from '@/components/cards/StatTile';
import TileRow from '@/components/layout/TileRow';
import { carriedNote } from '@/models/status/latestReading';
import { formatTemperature } from '@/utils/units';

const either = (value, yes, no) =>
  value === null ? 'Unknown' : value ? yes : no;

/** A cabin's temperature soon changes, so it is marked once the reading is `old`. */
export default function CabinTiles({ reading, old, units, nowMs }) {
  const { colors } = useTheme();
  const { cabinC, locked, sentryOn } = reading;
  const note = field => carriedNote(reading, field, nowMs);

  return (
    <TileRow>
      <StatTile
        icon="thermometer"
        label={old ? 'Cabin then' : 'Cabin'}
        value={cabinC === null ? 'Unknown' : formatTemperature(cabinC, units)}
        note={note('cabinC')}
        minWidth={98}
      />
      <StatTile
        icon={locked === false ? 'lock-open-variant-outline' : 'lock-outline'}
        label="Doors"
        value={either(locked, 'Locked', 'Unlocked')}
        valueColor={locked === false && colors.warning}
        note={note('locked')}
      />
      <StatTile
        icon="cctv"
        label="Sentry"
        value={either(sentryOn, 'On', 'Off')}
        note={note('sentryOn')}
        minWidth={80}
      />
    </TileRow>
  );
}
