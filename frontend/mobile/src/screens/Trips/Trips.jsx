import EmptyState from '@/components/common/EmptyState';
import needsCar from '@/components/common/needsCar';
import RecordList from '@/components/common/RecordList';
import RecordRow from '@/components/common/RecordRow';
import UpgradePrompt from '@/components/common/UpgradePrompt';
import ListActions from '@/components/ledger/ListActions';
import useNow from '@/hooks/common/useNow';
import { useGarage } from '@/hooks/garage';
import { useTrips } from '@/hooks/ledger/trips';
import { describeTimes, originLabel } from '@/models/ledger/trips/origin';
import { formatKwh } from '@/utils/energy';
import { formatDistance } from '@/utils/units';
import { formatEfficiency, TRIP_SOURCES } from './tripWords';

function Trips({ navigation }) {
  const {
    settings: { units },
    allowance,
  } = useGarage();
  const { query, items, locked } = useTrips();
  const nowMs = useNow();

  return (
    <RecordList
      query={query}
      items={items}
      header={<ListActions noun="trip" formRoute="TripForm" />}
      renderRecord={trip => (
        <RecordRow
          icon={TRIP_SOURCES[trip.edited ? 'manual' : trip.source].icon}
          title={formatDistance(trip.distanceKm, units, 1)}
          figure={trip.energyKwh === null ? null : formatKwh(trip.energyKwh)}
          notes={[
            describeTimes(trip, nowMs),
            [originLabel(trip), formatEfficiency(trip, units)]
              .filter(Boolean)
              .join(' · '),
          ]}
          onPress={() => navigation.navigate('Trip', { id: trip.id })}
        />
      )}
      empty={
        <EmptyState
          icon="map-marker-path"
          title="No trips yet"
          message="Open the app after a drive, while the car is awake, and the trip appears here. You can also add one by hand."
        />
      }
      footer={
        locked && (
          <UpgradePrompt
            title="Your older trips are kept"
            message={`The free plan shows the ${allowance.tripCount} most recent. Upgrade to see them all.`}
          />
        )
      }
    />
  );
}

export default needsCar(Trips, 'log its trips');
