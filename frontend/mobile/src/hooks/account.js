import { useState } from 'react';
import { allowanceFor, allowsVehicles } from '@/models/plan/allowance';
import { closeAccount, loadAccount } from '@/services/account/accountService';
import { listAccountCars, signIn } from '@/services/account/linkService';
import { waitingUntilMs } from '@/services/account/rateLimitService';
import { addVehicles } from '@/services/garage/garageService';
import { defineQuery } from '@/store/records';
import useAction from './common/useAction';
import { useGarage, useOwnVehiclesQuery } from './garage';

const loadAccountStanding = async () => ({
  status: (await loadAccount()).status,
  waitingUntilMs: await waitingUntilMs(),
});

const useAccountQuery = defineQuery('account', loadAccountStanding, [
  'account',
]);
const useAccountCarsQuery = defineQuery('accountCars', listAccountCars, [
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

/** The account's cars, and which of them the owner picks within the plan. */
export function useCarPicker() {
  const listing = useAccountCarsQuery();
  const { data: own = [] } = useOwnVehiclesQuery();
  const allowance = allowanceFor(useGarage().entitlement);
  const [chosenIds, setChosenIds] = useState(null);
  const adding = useAction(addVehicles);

  const hasRoomFor = count => allowsVehicles(allowance, own.length + count);
  const cars = listing.data ?? [];
  const offered = cars.filter(car => !own.some(({ id }) => id === car.id));
  const picked = chosenIds
    ? offered.filter(({ id }) => chosenIds.includes(id))
    : offered.slice(0, hasRoomFor(1) ? 1 : 0);

  function toggle(car) {
    const others = picked.filter(other => other !== car);
    const several = picked.includes(car) ? others : [...others, car];
    setChosenIds((hasRoomFor(2) ? several : [car]).map(({ id }) => id));
  }

  return { listing, cars, offered, picked, hasRoomFor, toggle, adding };
}
