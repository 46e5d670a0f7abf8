import Loaded from '@/components/common/Loaded';
import TileRow from '@/components/layout/TileRow';
import { useTripRoute } from '@/hooks/hud/recap';
import { SPEED_UNITS } from '@/models/hud/speedUnits';
import PeakTiles from './PeakTiles';
import RouteMap from './RouteMap';
import SpeedTrace from './SpeedTrace';

function StoredRoute({ trip, units, children }) {
  const unit = SPEED_UNITS[units.distance];
  return (
    <Loaded query={useTripRoute(trip.id)}>
      {route =>
        route ? (
          <>
            <RouteMap route={route} unit={unit} />
            <TileRow>
              <PeakTiles route={route} unit={unit} />
            </TileRow>
            <SpeedTrace route={route} unit={unit} />
          </>
        ) : (
          children
        )
      }
    </Loaded>
  );
}

/** What the HUD recorded along a trip. A trip with no route shows the children. */
export default function TripRoute(props) {
  return props.trip.source === 'hud' ? (
    <StoredRoute {...props} />
  ) : (
    props.children
  );
}
