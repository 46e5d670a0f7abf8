import { useState } from 'react';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import FailureNotice from '@/components/common/FailureNotice';
import { useCarAccount } from '@/hooks/account';
import { useGarage } from '@/hooks/garage';

const STATUS_WORDS = {
  linked: 'Signed in.',
  signedOut: 'Signed out. Stored records stay, and no new readings arrive.',
  reconnect: 'The sign-in has run out. Sign in again for new readings.',
};

function SignOut({ signOut }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionButton
        mode="outlined"
        icon="logout"
        onPress={() => setAsking(true)}
      >
        Sign out
      </ActionButton>
      <ConfirmDialog
        visible={asking}
        title="Sign out of your car account?"
        message="The sign-in tokens are deleted from this phone. Your cars and their records stay."
        confirmLabel="Sign out"
        busy={signOut.busy}
        onConfirm={signOut.run}
        onCancel={() => setAsking(false)}
      >
        <FailureNotice error={signOut.error} />
      </ConfirmDialog>
    </>
  );
}

export default function AccountPanel() {
  const { account, linked, signIn, signOut } = useCarAccount();
  const { vehicle } = useGarage();
  const showsOwnCar = vehicle && !vehicle.isDemo;
  if (!account || !(linked || showsOwnCar)) {
    return null;
  }

  return (
    <Panel title="Car account">
      <Caption variant="bodyMedium">{STATUS_WORDS[account.status]}</Caption>
      {linked ? (
        <SignOut signOut={signOut} />
      ) : (
        <ActionButton busy={signIn.busy} onPress={signIn.run}>
          Sign in
        </ActionButton>
      )}
      <FailureNotice error={signIn.error} />
    </Panel>
  );
}
