import { closeAccount } from '@/services/accountService';
import { signIn } from '@/services/linkService';
import { useAccountQuery } from '@/store/queries/statusQueries';
import useAction from './useAction';

/** `account` is `{status, waitingUntilMs}` once loaded. `signIn` and `signOut` are `useAction`s. */
export default function useCarAccount() {
  const { data: account } = useAccountQuery();
  return {
    account,
    linked: account?.status === 'linked',
    signIn: useAction(signIn),
    signOut: useAction(closeAccount),
  };
}
