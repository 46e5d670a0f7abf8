import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureNotice from '@/components/common/FailureNotice';
import Loaded from '@/components/common/Loaded';
import Page from '@/components/layout/Page';
import PinMap from '@/components/media/PinMap';
import { useCarStatus, useShowInMaps } from '@/hooks/cockpit';
import useNow from '@/hooks/common/useNow';
import { useGarage } from '@/hooks/garage';
import { useGeofences } from '@/hooks/ledger/charging';
import { describePlace, mayBeHome } from '@/models/cockpit/place';
import { knownAtMs } from '@/models/status/latestReading';
import { formatAsOf } from '@/utils/time';
import needsPosition from './needsPosition';

function CarPosition({ reading }) {
  const { navigate } = useNavigation();
  const {
    vehicle,
    settings: { units },
  } = useGarage();
  const nowMs = useNow();
  const { outlook } = useCarStatus(vehicle, nowMs).currentData ?? {};
  const fresh = outlook?.freshness === 'fresh';
  const maps = useShowInMaps();
  const { lat, lng } = reading;

  return (
    <Loaded query={useGeofences().query}>
      {geofences => (
        <Page>
          <Text role="heading" variant="titleLarge">
            {describePlace({ reading, geofences, fresh, units })}
          </Text>
          <Caption variant="bodyMedium">
            {formatAsOf(knownAtMs(reading, 'lat'), nowMs)}
          </Caption>
          <PinMap
            label={`Map of where ${vehicle.displayName} was last seen`}
            pins={[{ lat, lng, title: vehicle.displayName }]}
          />
          <Caption selectable>
            {lat.toFixed(5)}, {lng.toFixed(5)}
          </Caption>
          <FailureNotice error={maps.error} />
          <ActionButton
            icon="open-in-new"
            onPress={() => maps.run({ lat, lng })}
          >
            Open in Maps
          </ActionButton>
          {!vehicle.isDemo && mayBeHome(reading, geofences) && (
            <ActionButton mode="outlined" onPress={() => navigate('HomeForm')}>
              This is home
            </ActionButton>
          )}
        </Page>
      )}
    </Loaded>
  );
}

export default needsPosition(CarPosition);
