import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import Notice from '@/components/common/Notice';
import { useCarAccount } from '@/hooks/account';
import { useGeofences } from '@/hooks/ledger/charging';
import { describePlace } from '@/models/cockpit/place';
import { carriedNote } from '@/models/status/latestReading';
import CardLink from './CardLink';

export function LocationOffNotice() {
  const { signIn } = useCarAccount();
  return (
    <>
      <Notice
        icon="map-marker-off-outline"
        title="Location is not shared"
        message="To see where the car is parked, and to price charges by place, sign in again and allow it."
      >
        <ActionButton mode="outlined" busy={signIn.busy} onPress={signIn.run}>
          Share location
        </ActionButton>
      </Notice>
      <FailureNotice error={signIn.error} />
    </>
  );
}

export default function PlaceCard({ reading, fresh, units, nowMs }) {
  const geofences = useGeofences().query.currentData;
  if (reading.lat === null || !geofences) {
    return null;
  }
  const age = carriedNote(reading, 'lat', nowMs);

  return (
    <CardLink
      to="CarPosition"
      icon="map-marker-outline"
      title={describePlace({ reading, geofences, fresh, units })}
      description={age ? `Position ${age}` : 'See the pin, or open it in Maps'}
    />
  );
}
