import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import StatTile from '@/components/cards/StatTile';
import Caption from '@/components/common/Caption';
import LoadedRecord from '@/components/common/LoadedRecord';
import needsCar from '@/components/common/needsCar';
import TripRoute from '@/components/hud/TripRoute';
import Page from '@/components/layout/Page';
import TileRow from '@/components/layout/TileRow';
import RecordActions from '@/components/ledger/RecordActions';
import RecordTimes from '@/components/ledger/RecordTimes';
import PinMap from '@/components/media/PinMap';
import { useGarage } from '@/hooks/garage';
import { useGeofences } from '@/hooks/ledger/charging';
import { useTrip } from '@/hooks/ledger/trips';
import { originLabel } from '@/models/ledger/trips/origin';
import { describeRoute } from '@/models/ledger/trips/tripPlaces';
import { formatKwh } from '@/utils/energy';
import { formatDistance } from '@/utils/units';
import { formatEfficiency, TRIP_SOURCES } from './tripWords';

const TILE_WIDTH = 112;

function TripFacts({ trip }) {
  const { units } = useGarage().settings;
  const places = describeRoute(trip, useGeofences().query.currentData ?? []);
  const start = { title: 'Start', lat: trip.startLat, lng: trip.startLng };
  const end = { title: 'End', lat: trip.endLat, lng: trip.endLng, isEnd: true };
  const pins = [start, end].filter(pin => pin.lat !== null);

  return (
    <>
      {places && <Text variant="titleLarge">{places}</Text>}
      <RecordTimes record={trip} />
      <TileRow>
        <StatTile
          minWidth={TILE_WIDTH}
          label="Distance"
          value={formatDistance(trip.distanceKm, units, 1)}
        />
        <StatTile
          minWidth={TILE_WIDTH}
          label="Energy"
          value={
            trip.energyKwh === null ? 'Unknown' : formatKwh(trip.energyKwh)
          }
        />
        <StatTile
          minWidth={TILE_WIDTH + 20}
          label="Efficiency"
          value={formatEfficiency(trip, units) ?? 'Unknown'}
        />
      </TileRow>
      <TripRoute trip={trip} units={units}>
        {pins.length > 0 && (
          <PinMap label="Map of the trip’s start and end" pins={pins} />
        )}
      </TripRoute>
      <Panel title={originLabel(trip)}>
        <Caption variant="bodyMedium">
          {TRIP_SOURCES[trip.source].story}
        </Caption>
      </Panel>
    </>
  );
}

function Trip({ route }) {
  const { id } = route.params;
  const { query, remove } = useTrip(id);
  return (
    <LoadedRecord query={query} id={id} noun="trip">
      {trip => (
        <Page>
          <TripFacts trip={trip} />
          <RecordActions
            noun="trip"
            id={id}
            formRoute="TripForm"
            onDelete={remove}
          />
        </Page>
      )}
    </LoadedRecord>
  );
}

export default needsCar(Trip, 'log its trips');
