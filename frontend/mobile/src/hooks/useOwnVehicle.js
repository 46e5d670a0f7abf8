import { removeVehicle, updateVehicle } from '@/services/garageService';
import { useOwnVehiclesQuery } from '@/store/queries/garageQueries';

/** The owner's cars, also while the demo shows. */
export default function useOwnVehicles() {
  return {
    query: useOwnVehiclesQuery(),
    rename: ({ id, isDemo }, displayName) =>
      updateVehicle({ id, isDemo, displayName }),
    remove: removeVehicle,
  };
}
