import ActionButton from '@/components/common/ActionButton';
import EmptyState from '@/components/common/EmptyState';
import FailureNotice from '@/components/common/FailureNotice';
import Spinner from '@/components/common/Spinner';
import Page from '@/components/layout/Page';
import { useCarAccount } from '@/hooks/account';
import CarPicker from './CarPicker';

export default function Connect() {
  const { account, linked, signIn } = useCarAccount();
  if (!account) {
    return <Spinner />;
  }

  return (
    <Page>
      <FailureNotice error={signIn.error} />
      {linked ? (
        <>
          <CarPicker />
          <ActionButton mode="text" busy={signIn.busy} onPress={signIn.run}>
            Use another account
          </ActionButton>
        </>
      ) : (
        <EmptyState
          icon="shield-key-outline"
          title="Sign in to your car account"
          message="You sign in on Tesla’s own page, so this app never sees your password. It asks only to read: it cannot unlock or start the car."
        >
          <ActionButton busy={signIn.busy} onPress={signIn.run}>
            Sign in
          </ActionButton>
        </EmptyState>
      )}
    </Page>
  );
}
