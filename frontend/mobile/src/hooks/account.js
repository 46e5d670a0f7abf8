import { closeAccount, loadAccount } from '@/services/account/accountService';
import { listAccountCars, signIn } from '@/services/account/linkService';
import { waitingUntilMs } from '@/services/account/rateLimitService';
import { defineQuery } from '@/store/records';
import useAction from './common/useAction';

const loadAccountStanding = async () => ({
  status: (await loadAccount()).status,
  waitingUntilMs: await waitingUntilMs(),
});

const useAccountQuery = defineQuery('account', loadAccountStanding, [
  'account',
]);
export const useAccountCarsQuery = defineQuery('accountCars', listAccountCars, [
  'account',
]);

/** `account` is `{status, waitingUntilMs}` once loaded. `signIn` and `signOut` are `useAction`s. */
export function useCarAccount() {
  const { data: account } = useAccountQuery();
  return {
    account,
    linked: account?.status === 'linked',
    signIn: useAction(signIn),
    signOut: useAction(closeAccount),
  };
}
