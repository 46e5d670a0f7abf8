import {
  chooseVehicle,
  connectVehicles,
  loadGarage,
  loadOwnVehicles,
  removeVehicle,
  stopFollowing,
  updateVehicle,
} from '@/services/garage/garageService';
import { chooseWrap } from '@/services/garage/wrapService';
import { defineQuery } from '@/store/records';
import useAction from './common/useAction';

export const useGarageQuery = defineQuery('garage', loadGarage, [
  'vehicle',
  'settings',
  'entitlement',
]);
export const useOwnVehiclesQuery = defineQuery('ownVehicles', loadOwnVehicles, [
  'vehicle',
]);

const onlyData = { selectFromResult: ({ data }) => ({ data }) };

/** `{vehicle, vehicles, followed, lockedIds, pickDue, scope, settings, entitlement, allowance}`. With no car, `vehicle` is null. */
export function useGarage() {
  return useGarageQuery(undefined, onlyData).data;
}

/** `{vehicleId, isDemo}` of the shown car. */
export const useScope = () => useGarage().scope;

export const useChooseVehicle = () => useAction(chooseVehicle);
export const useStopFollowing = () => useAction(stopFollowing);
export const useConnectVehicles = () => useAction(connectVehicles);

/** One of the owner's cars, also while the demo shows. The query's data is null if there is no such car. */
export function useOwnVehicle(id) {
  const car = { id, isDemo: false };
  return {
    query: useOwnVehiclesQuery(undefined, {
      selectFromResult: ({ currentData: cars, error }) => ({
        currentData: cars && (cars.find(own => own.id === id) ?? null),
        error,
      }),
    }),
    rename: displayName => updateVehicle({ ...car, displayName }),
    remove: () => removeVehicle(car),
  };
}

/** The action that puts a wrap, by id, on the shown car. */
export function useWrapChoice() {
  const scope = useScope();
  return useAction(wrapId => chooseWrap(scope, wrapId));
}
