import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import Sheet from '@/components/common/Sheet';
import useAction from '@/hooks/common/useAction';
import { useGarage } from '@/hooks/garage';
import { formatDistance } from '@/utils/units';

/** Meets every way of leaving the HUD after a drive, since the phone may have been in another car. */
export default function KeepDriveSheet({ feed: { readout, log }, unit }) {
  const navigation = useNavigation();
  const { vehicle } = useGarage();
  const [leaving, setLeaving] = useState(null);
  const leave = () => navigation.dispatch(leaving.action);
  const answer = useAction(async write => {
    await write(leaving.drive);
    leave();
  });

  usePreventRemove(readout.holdsTrip, ({ data }) => {
    log.checkpoint();
    setLeaving({ action: data.action, drive: log.read().drive });
  });

  if (!leaving) {
    return null;
  }
  const distance = formatDistance(leaving.drive.distanceM / 1000, unit, 1);
  return (
    <Sheet
      visible
      title="Keep this drive?"
      onDismiss={() => setLeaving(null)}
      actions={
        <>
          {answer.error && (
            <ActionButton mode="text" onPress={leave}>
              Leave anyway
            </ActionButton>
          )}
          <ActionButton
            mode="outlined"
            disabled={answer.busy}
            onPress={() => answer.run(log.discard)}
          >
            Discard
          </ActionButton>
          <ActionButton
            disabled={answer.busy}
            onPress={() => answer.run(log.save)}
          >
            Keep trip
          </ActionButton>
        </>
      }
    >
      <Text variant="bodyMedium">
        {`${distance} goes to the trips of ${vehicle.displayName}. Discard it if you were in another car.`}
      </Text>
      <FailureNotice error={answer.error} />
    </Sheet>
  );
}
