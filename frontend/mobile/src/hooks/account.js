import { closeAccount, loadAccount } from '@/services/account/accountService';
import { listAccountCars, signIn } from '@/services/account/linkService';
import { loadWaits } from '@/services/account/rateLimitService';
import { defineQuery } from '@/store/records';
import useAction from './common/useAction';

const loadAccountWithWaits = async () => ({
  ...(await loadAccount()),
  waits: await loadWaits(),
});

const useAccountQuery = defineQuery('account', loadAccountWithWaits, [
  'account',
]);
export const useAccountCarsQuery = defineQuery('accountCars', listAccountCars, [
  'account',
]);

/** `account` is `{status, mayLocate, waits}` once loaded. `signIn` and `signOut` are `useAction`s. */
export function useCarAccount() {
  const { data: account } = useAccountQuery();
  return {
    account,
    linked: account?.status === 'linked',
    signIn: useAction(signIn),
    signOut: useAction(closeAccount),
  };
}
