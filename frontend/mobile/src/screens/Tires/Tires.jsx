import { useWindowDimensions } from 'react-native';
import TireAlertNotice from '@/components/cards/TireAlertNotice';
import EmptyState from '@/components/common/EmptyState';
import LinkRow from '@/components/common/LinkRow';
import Loaded from '@/components/common/Loaded';
import needsCar from '@/components/common/needsCar';
import PosturePanes from '@/components/layout/PosturePanes';
import useNow from '@/hooks/common/useNow';
import usePosture from '@/hooks/common/usePosture';
import { useGarage } from '@/hooks/garage';
import { useStoredStatus } from '@/hooks/status';
import { useTireAlerts } from '@/hooks/tires';
import { shownWrap } from '@/models/garage/wraps';
import CabinStatus from './CabinStatus';
import Cutaway from './Cutaway';
import NotificationOffer from './NotificationOffer';
import PressureTrend from './PressureTrend';

const MIN_CAR_HEIGHT = 190;
// The title bar, the tabs and the captions under the car.
const SURROUNDINGS_HEIGHT = 190;
const CAR_SHARE_OF_ROOM = {
  folded: 0.62,
  tabletop: 0.44,
  book: 0.9,
  unfolded: 0.9,
};

function CabinAndTires({ reading, onOpenWraps }) {
  const { vehicle, settings, allowance, scope } = useGarage();
  const alerts = useTireAlerts();
  const posture = usePosture();
  const nowMs = useNow();
  const { height } = useWindowDimensions();
  const { units } = settings;

  // With two panes the car has one to itself, and whatever has a button goes in the other.
  const folded = posture === 'folded';
  const notices = <TireAlertNotice alerts={alerts} units={units} />;

  return (
    <PosturePanes
      first={
        <>
          {folded && notices}
          <Cutaway
            reading={reading}
            alerts={alerts}
            units={units}
            vehicle={vehicle}
            nowMs={nowMs}
            height={Math.max(
              (height - SURROUNDINGS_HEIGHT) * CAR_SHARE_OF_ROOM[posture],
              MIN_CAR_HEIGHT,
            )}
          />
        </>
      }
      second={
        <>
          {!folded && notices}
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

function Tires({ navigation }) {
  const status = useStoredStatus();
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

export default needsCar(Tires, 'watch its cabin and tires');
