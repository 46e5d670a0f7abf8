import { useNavigation } from '@react-navigation/native';
import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import Notice from '@/components/common/Notice';
import { useGarage } from '@/hooks/garage';
import { useGeofences } from '@/hooks/ledger/charging';
import { useSaveSettings } from '@/hooks/settings';
import { mayBeHome } from '@/models/cockpit/place';

/** After the first reading: the offer to name home, then how history is collected. Each is shown until answered. */
export default function FirstSteps({ reading }) {
  const { navigate } = useNavigation();
  const { settings, scope } = useGarage();
  const geofences = useGeofences().query.currentData;
  const save = useSaveSettings();
  const moveTo = firstSteps => () => save.run({ firstSteps });
  if (settings.firstSteps === null || scope.isDemo || !geofences) {
    return null;
  }

  return (
    <>
      {settings.firstSteps === 'home' && mayBeHome(reading, geofences) ? (
        <Notice
          icon="home-outline"
          title="Is this home?"
          message="If the car is parked at home now, add your electricity price and every charge here gets its cost."
        >
          <ActionButton mode="outlined" onPress={() => navigate('HomeForm')}>
            Yes, this is home
          </ActionButton>
          <ActionButton mode="text" onPress={moveTo('history')}>
            Skip
          </ActionButton>
        </Notice>
      ) : (
        <Notice
          icon="timeline-clock-outline"
          title="How your history grows"
          message="The app saves a snapshot whenever you open it while the car is awake, such as after parking or plugging in. Drives and charges in between are worked out from those snapshots, and marked as estimates."
        >
          <ActionButton mode="outlined" onPress={moveTo(null)}>
            Got it
          </ActionButton>
          <ActionButton mode="text" onPress={() => navigate('CatchAwake')}>
            Catch it awake
          </ActionButton>
        </Notice>
      )}
      <FailureNotice error={save.error} />
    </>
  );
}
