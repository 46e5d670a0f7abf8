import { useTheme } from 'react-native-paper';
import StatTile from '@/components/cards/StatTile';
import TileRow from '@/components/layout/TileRow';
import { carriedNote } from '@/models/status/latestReading';
import { formatTemperature } from '@/utils/units';

const either = (value, yes, no) =>
  value === null ? 'Unknown' : value ? yes : no;

/** A cabin's temperature soon changes, so it is marked once the reading is not fresh. In doubt, all are greyed. */
export default function CabinTiles({ reading, outlook, units, nowMs }) {
  const { colors } = useTheme();
  const { cabinC, locked, sentryOn } = reading;
  const note = field => carriedNote(reading, field, nowMs);
  const old = outlook && outlook.freshness !== 'fresh';
  const inDoubt = outlook?.mayHaveChanged;
  const ink = inDoubt && colors.onSurfaceVariant;

  return (
    <TileRow>
      <StatTile
        icon="thermometer"
        label={old ? 'Cabin then' : 'Cabin'}
        value={cabinC === null ? 'Unknown' : formatTemperature(cabinC, units)}
        valueColor={ink}
        note={note('cabinC')}
        minWidth={98}
      />
      <StatTile
        icon={locked === false ? 'lock-open-variant-outline' : 'lock-outline'}
        label="Doors"
        value={either(locked, 'Locked', 'Unlocked')}
        valueColor={locked === false ? colors.warning : ink}
        note={note('locked')}
      />
      <StatTile
        icon="cctv"
        label={inDoubt && sentryOn ? 'Sentry then' : 'Sentry'}
        value={either(sentryOn, 'On', 'Off')}
        valueColor={ink}
        note={note('sentryOn')}
        minWidth={80}
      />
    </TileRow>
  );
}
