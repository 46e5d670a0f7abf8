import { removeVehicle, updateVehicle } from '@/services/garageService';
import { useOwnVehiclesQuery } from '@/store/queries/garageQueries';

/** One of the owner's cars, also while the demo shows. The query's data is null if there is no such car. */
export default function useOwnVehicle(id) {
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
