import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import FailureNotice from '@/components/common/FailureNotice';
import { useStopFollowing } from '@/hooks/garage';
import { isFollowed } from '@/models/garage/following';

export default function FollowingPanel({ car }) {
  const { navigate } = useNavigation();
  const stop = useStopFollowing();
  const [asking, setAsking] = useState(false);

  if (!isFollowed(car)) {
    return (
      <Panel title="Not followed">
        <Caption variant="bodyMedium">
          The app does not read this car. Its records stay on this phone, and in
          every export and backup.
        </Caption>
        <ActionButton mode="outlined" onPress={() => navigate('Connect')}>
          Connect car
        </ActionButton>
      </Panel>
    );
  }

  return (
    <Panel title="Sold this car?">
      <Caption variant="bodyMedium">
        Stop following it to make room for the next one. Its records are kept.
      </Caption>
      <ActionButton mode="outlined" onPress={() => setAsking(true)}>
        Stop following
      </ActionButton>
      <ConfirmDialog
        visible={asking}
        title={`Stop following ${car.displayName}?`}
        message="The app will no longer read it. Its snapshots, trips, charges and expenses are kept, and you can connect it again."
        confirmLabel="Stop"
        busy={stop.busy}
        onConfirm={async () => (await stop.run(car)).ok && setAsking(false)}
        onCancel={() => setAsking(false)}
      >
        <FailureNotice error={stop.error} />
      </ConfirmDialog>
    </Panel>
  );
}
