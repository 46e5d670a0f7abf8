import { useNavigation } from '@react-navigation/native';
import EmptyState from '@/components/common/EmptyState';
import RecordList from '@/components/common/RecordList';
import RecordRow from '@/components/common/RecordRow';
import ListActions from '@/components/ledger/ListActions';
import { useGeofences } from '@/hooks/ledger/charging';
import { formatTariff } from '@/utils/energy';
import { formatNumber } from '@/utils/text';
import { SITES } from './chargingWords';

export default function Places({ switcher }) {
  const navigation = useNavigation();
  const { query } = useGeofences();

  return (
    <RecordList
      query={query}
      items={query.currentData}
      header={
        <>
          {switcher}
          <ListActions noun="place" formRoute="PlaceForm" />
        </>
      }
      renderRecord={geofence => (
        <RecordRow
          icon={SITES[geofence.type].icon}
          title={geofence.name}
          figure={formatTariff(geofence)}
          notes={[
            `${SITES[geofence.type].label} · geofence of ${formatNumber(geofence.radiusM)} m`,
          ]}
          onPress={() => navigation.navigate('PlaceForm', { id: geofence.id })}
        />
      )}
      empty={
        <EmptyState
          icon="map-marker-radius-outline"
          title="No places yet"
          message="A place is a geofence with a tariff. Charging inside it counts as home or public, and is priced for you."
        />
      }
    />
  );
}
