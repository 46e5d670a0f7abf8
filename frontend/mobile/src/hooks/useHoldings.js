import { useHoldingsQuery } from '@/store/queries/holdingsQueries';

/** How many cars, snapshots, trips and so on the owner has, also while the demo shows. */
export default function useHoldings() {
  return useHoldingsQuery();
}
