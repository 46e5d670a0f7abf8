import { useEffect, useState } from 'react';
import {
  billing,
  forgetPlan,
  sandboxStore,
} from '@/services/plan/billingService';
import { defineQuery } from '@/store/records';
import useAction from './common/useAction';

const useProductsQuery = defineQuery('products', billing.getProducts, [
  'entitlement',
]);

export const RESTORE = 'restore';

const place = order =>
  order === RESTORE ? billing.restore() : billing.purchase(order);

/**
 * An order is a product's id, or `RESTORE`. `last` is `{order, busy, error, answer}` for the latest one;
 * its answer is the entitlement, or null if cancelled.
 */
export function usePlans() {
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

/** The sandbox's switches. An outcome lasts while its screen is open, so that none is left on unseen. */
export function useSandboxStore() {
  const [outcome, setOutcome] = useState(sandboxStore.outcome);

  useEffect(() => {
    const before = sandboxStore.outcome;
    sandboxStore.outcome = outcome;
    return () => {
      sandboxStore.outcome = before;
    };
  }, [outcome]);

  return { outcome, setOutcome, forget: useAction(forgetPlan) };
}
