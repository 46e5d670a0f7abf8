import StatTile from '@/components/cards/StatTile';
import Notice from '@/components/common/Notice';
import TileRow from '@/components/layout/TileRow';
import { formatAge } from '@/utils/time';
import { formatTemperature } from '@/utils/units';

const either = (flag, yes, no) => ({ true: yes, false: no })[flag];

export default function CabinStatus({ reading, units, nowMs }) {
  const ageOf = field =>
    reading.carriedFromMs[field] &&
    formatAge(reading.carriedFromMs[field], nowMs);

  return (
    <>
      {reading.openings?.length > 0 && (
        <Notice
          tone="warning"
          icon="car-door"
          title={`Open: ${reading.openings.join(', ')}`}
        />
      )}
      <TileRow>
        <StatTile
          icon="thermometer"
          label="Cabin"
          value={formatTemperature(reading.cabinC, units)}
          note={ageOf('cabinC')}
        />
        <StatTile
          icon="weather-partly-cloudy"
          label="Outside"
          value={formatTemperature(reading.outsideC, units)}
          note={ageOf('outsideC')}
        />
        <StatTile
          icon="fan"
          label="Climate"
          value={either(reading.climateOn, 'On', 'Off') ?? 'Unknown'}
        />
      </TileRow>
      <TileRow>
        <StatTile
          icon={
            reading.locked === false
              ? 'lock-open-variant-outline'
              : 'lock-outline'
          }
          label="Doors"
          value={either(reading.locked, 'Locked', 'Unlocked') ?? 'Unknown'}
          note={ageOf('locked')}
        />
        <StatTile
          icon="cctv"
          label="Sentry"
          value={either(reading.sentryOn, 'On', 'Off') ?? 'Unknown'}
          note={ageOf('sentryOn')}
        />
      </TileRow>
    </>
  );
}
