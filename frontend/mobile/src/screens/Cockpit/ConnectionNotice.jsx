import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import Notice from '@/components/common/Notice';
import { useCarAccount } from '@/hooks/account';

export default function ConnectionNotice({ notice, onRetry }) {
  const { linked, signIn } = useCarAccount();
  if (!notice) {
    return null;
  }

  async function signInAgain() {
    // A link that was down restarts the watch by itself; one that was only refused has to ask again.
    if ((await signIn.run()).value && linked) {
      onRetry();
    }
  }

  const remedies = {
    retry: (
      <ActionButton mode="outlined" onPress={onRetry}>
        Try again
      </ActionButton>
    ),
    signIn: (
      <ActionButton mode="outlined" busy={signIn.busy} onPress={signInAgain}>
        Sign in
      </ActionButton>
    ),
  };

  return (
    <>
      <Notice {...notice}>{remedies[notice.remedy]}</Notice>
      <FailureNotice error={signIn.error} />
    </>
  );
}
