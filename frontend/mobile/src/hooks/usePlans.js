import { useState } from 'react';
import { billing } from '@/services/billingService';
import { useProductsQuery } from '@/store/queries/planQueries';
import useAction from './useAction';

export const RESTORE = 'restore';

const place = order =>
  order === RESTORE ? billing.restore() : billing.purchase(order);

/**
 * An order is a product's id, or `RESTORE`. `last` is `{order, busy, error, answer}` for the latest one;
 * its answer is the entitlement, or null if cancelled.
 */
export default function usePlans() {
  const { run, ...progress } = useAction(place);
  const [last, setLast] = useState({});

  return {
    products: useProductsQuery(),
    last: { ...last, ...progress },
    async order(order) {
      setLast({ order });
      setLast({ order, answer: (await run(order)).value });
    },
  };
}
