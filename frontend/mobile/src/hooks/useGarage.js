import { useGarageQuery } from '@/store/queries/garageQueries';

const onlyData = { selectFromResult: ({ data }) => ({ data }) };

/** `{vehicle, vehicles, scope, settings, entitlement, allowance}`. With no car, `vehicle` is null. */
export default function useGarage() {
  return useGarageQuery(undefined, onlyData).data;
}
