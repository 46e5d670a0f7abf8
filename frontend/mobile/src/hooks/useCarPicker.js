import { useState } from 'react';
import { allowanceFor, allowsVehicles } from '@/models/plan/allowance';
import { addVehicles } from '@/services/garageService';
import { useOwnVehiclesQuery } from '@/store/queries/garageQueries';
import { useAccountCarsQuery } from '@/store/queries/statusQueries';
import useAction from './useAction';
import useGarage from './useGarage';

/** The account's cars, and which of them the owner picks within the plan. */
export default function useCarPicker() {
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
