import { useState } from 'react';
import { useAccountCarsQuery } from '@/hooks/account';
import { useGarage, useOwnVehiclesQuery } from '@/hooks/garage';
import { isFollowed } from '@/models/garage/following';
import { hasVin } from '@/models/garage/vin';
import { allowanceFor, allowsVehicles } from '@/models/plan/allowance';

const isAmong = (car, cars) => cars.some(({ id }) => id === car.id);

/** The account's cars, which of them the owner picks, and what adding those would mean for the stored cars. */
export default function useCarPicker() {
  const listing = useAccountCarsQuery();
  const { data: own = [] } = useOwnVehiclesQuery();
  const allowance = allowanceFor(useGarage().entitlement);
  const [chosenIds, setChosenIds] = useState(null);

  const followed = own.filter(isFollowed);
  const hasRoomFor = count =>
    allowsVehicles(allowance, followed.length + count);
  const cars = listing.data ?? [];
  const offered = cars.filter(car => !isAmong(car, followed));
  const picked = chosenIds
    ? offered.filter(({ id }) => chosenIds.includes(id))
    : offered.slice(0, hasRoomFor(1) ? 1 : 0);

  function toggle(car) {
    const others = picked.filter(other => other !== car);
    const several = picked.includes(car) ? others : [...others, car];
    setChosenIds((hasRoomFor(2) ? several : [car]).map(({ id }) => id));
  }

  return {
    listing,
    cars,
    offered,
    picked,
    hasRoomFor,
    toggle,
    displaced: picked.length === 0 || hasRoomFor(picked.length) ? [] : followed,
    newcomers: picked.filter(car => !isAmong(car, own)),
    withoutVin: own.filter(car => !hasVin(car)),
  };
}
