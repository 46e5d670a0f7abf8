import { useNavigation } from '@react-navigation/native';
import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import Notice from '@/components/common/Notice';
import useAction from '@/hooks/common/useAction';
import { useGeofences } from '@/hooks/ledger/charging';
import { isPlaceInDoubt } from '@/models/ledger/charging/session';
import { countOf } from '@/utils/text';

/** Lets the owner put all of a month's sessions of uncertain place at home, or away from it, with one tap. */
export default function PlaceQuestion({ sessions, onConfirm }) {
  const navigation = useNavigation();
  const confirming = useAction(onConfirm);
  const homes = useGeofences().query.currentData?.filter(
    ({ type }) => type === 'home',
  );
  const count = sessions.filter(isPlaceInDoubt).length;
  const theyWere = count === 1 ? 'It was' : `These ${count} were`;
  if (count === 0 || !homes) {
    return null;
  }
  return (
    <>
      <Notice
        icon="map-marker-question-outline"
        message={`The app did not see where ${countOf(count, 'session')} took place.`}
      >
        {homes.map(home => (
          <ActionButton
            key={home.id}
            mode="outlined"
            busy={confirming.busy}
            onPress={() => confirming.run(home)}
          >
            {`${theyWere} at ${home.name}`}
          </ActionButton>
        ))}
        {homes.length === 0 && (
          <ActionButton
            mode="outlined"
            onPress={() => navigation.navigate('PlaceForm')}
          >
            Add your home
          </ActionButton>
        )}
        <ActionButton
          mode="text"
          busy={confirming.busy}
          onPress={() => confirming.run(null)}
        >
          {`${theyWere} away`}
        </ActionButton>
      </Notice>
      <FailureNotice error={confirming.error} />
    </>
  );
}
