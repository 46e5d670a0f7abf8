import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import CarRow from '@/components/cards/CarRow';
import ActionButton from '@/components/common/ActionButton';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import EmptyState from '@/components/common/EmptyState';
import FailureNotice from '@/components/common/FailureNotice';
import Spinner from '@/components/common/Spinner';
import UpgradePrompt from '@/components/common/UpgradePrompt';
import { useDemo } from '@/hooks/demo';
import { useConnectVehicles, useGarage } from '@/hooks/garage';
import { openTabs } from './openTabs';
import useAddQuestions from './useAddQuestions';
import useCarPicker from './useCarPicker';

export default function CarPicker() {
  const navigation = useNavigation();
  const { scope } = useGarage();
  const { leave } = useDemo();
  const { listing, cars, offered, picked, hasRoomFor, toggle, ...effects } =
    useCarPicker();
  const { question, askAbout } = useAddQuestions();
  const adding = useConnectVehicles();
  const [askingToClear, setAskingToClear] = useState(false);
  const finish = () => openTabs(navigation);

  async function add() {
    const answers = await askAbout(picked, effects);
    if (!answers || !(await adding.run(picked, answers)).ok) {
      return;
    }
    if (scope.isDemo) {
      setAskingToClear(true);
    } else {
      finish();
    }
  }

  if (listing.isFetching) {
    return <Spinner />;
  }
  if (listing.error || cars.length === 0) {
    return (
      <EmptyState
        icon="car-off"
        title={
          listing.error
            ? 'Your cars could not be listed'
            : 'No cars on this account'
        }
        message={
          listing.error?.message ??
          'A new car appears here once it has been delivered.'
        }
      >
        <ActionButton onPress={listing.refetch}>Try again</ActionButton>
      </EmptyState>
    );
  }

  return (
    <>
      <Text role="heading" variant="titleMedium">
        {hasRoomFor(2) ? 'Pick your cars' : 'Pick your car'}
      </Text>
      {cars.map(car => {
        const added = !offered.includes(car);
        return (
          <CarRow
            key={car.id}
            car={car}
            role={hasRoomFor(2) ? 'checkbox' : 'radio'}
            checked={added || picked.includes(car)}
            note={added && 'Added'}
            disabled={added}
            onPress={() => toggle(car)}
          />
        );
      })}
      <FailureNotice error={adding.error} />
      <ActionButton
        busy={adding.busy}
        disabled={picked.length === 0 && offered.length === cars.length}
        onPress={add}
      >
        Continue
      </ActionButton>
      {offered.length > 0 && !hasRoomFor(offered.length) && (
        <UpgradePrompt
          title="More than one car?"
          message="The free plan follows one car."
        />
      )}
      {question}
      <ConfirmDialog
        visible={askingToClear}
        title="Clear the demo?"
        message="Your car is connected. Clear the demo cars to see it now, or stay and leave the demo later in Settings."
        confirmLabel="Clear demo"
        cancelLabel="Stay in demo"
        busy={leave.busy}
        onConfirm={async () => (await leave.run()).ok && finish()}
        onCancel={finish}
      >
        <FailureNotice error={leave.error} />
      </ConfirmDialog>
    </>
  );
}
