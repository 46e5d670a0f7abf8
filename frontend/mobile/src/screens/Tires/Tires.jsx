import { useWindowDimensions } from 'react-native';
import TireAlertNotice from '@/components/cards/TireAlertNotice';
import EmptyState from '@/components/common/EmptyState';
import LinkRow from '@/components/common/LinkRow';
import Loaded from '@/components/common/Loaded';
import NoCarState from '@/components/common/NoCarState';
import PosturePanes from '@/components/layout/PosturePanes';
import useGarage from '@/hooks/useGarage';
import useNow from '@/hooks/useNow';
import usePosture from '@/hooks/usePosture';
import useStoredStatus from '@/hooks/useStoredStatus';
import useTireAlerts from '@/hooks/useTireAlerts';
import { shownWrap } from '@/models/garage/wraps';
import CabinStatus from './CabinStatus';
import Cutaway from './Cutaway';
import NotificationOffer from './NotificationOffer';
import PressureTrend from './PressureTrend';

const MIN_CAR_HEIGHT = 210;
const CAR_SHARE_OF_WINDOW = {
  folded: 0.48,
  tabletop: 0.34,
  book: 0.6,
  unfolded: 0.6,
};

function CabinAndTires({ reading, onOpenWraps }) {
  const { vehicle, settings, allowance, scope } = useGarage();
  const alerts = useTireAlerts();
  const posture = usePosture();
  const nowMs = useNow();
  const { height } = useWindowDimensions();
  const { units } = settings;

  // On a table, whatever has a button belongs below the hinge.
  const onTable = posture === 'tabletop';
  const notices = <TireAlertNotice alerts={alerts} units={units} />;

  return (
    <PosturePanes
      first={
        <>
          {!onTable && notices}
          <Cutaway
            reading={reading}
            alerts={alerts}
            units={units}
            vehicle={vehicle}
            nowMs={nowMs}
            height={Math.max(
              height * CAR_SHARE_OF_WINDOW[posture],
              MIN_CAR_HEIGHT,
            )}
          />
        </>
      }
      second={
        <>
          {onTable && notices}
          <CabinStatus reading={reading} units={units} nowMs={nowMs} />
          <PressureTrend alerts={alerts} units={units} />
          {!scope.isDemo && <NotificationOffer />}
          <LinkRow
            icon="palette-outline"
            title="Custom wrap"
            description={shownWrap(vehicle, allowance)?.name ?? 'No wrap'}
            onPress={onOpenWraps}
          />
        </>
      }
    />
  );
}

export default function Tires({ navigation }) {
  const { vehicle } = useGarage();
  const status = useStoredStatus();
  if (!vehicle) {
    return (
      <NoCarState message="Connect your car to watch its cabin and tires." />
    );
  }
  return (
    <Loaded query={status}>
      {({ reading }) =>
        reading ? (
          <CabinAndTires
            reading={reading}
            onOpenWraps={() => navigation.navigate('Wrap')}
          />
        ) : (
          <EmptyState
            icon="tire"
            title="No data yet; open the app while the car is awake."
          />
        )
      }
    </Loaded>
  );
}
