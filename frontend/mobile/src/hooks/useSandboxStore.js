import { useEffect, useState } from 'react';
import { forgetPlan, sandboxStore } from '@/services/billingService';
import useAction from './useAction';

/** The sandbox's switches. An outcome lasts while its screen is open, so that none is left on unseen. */
export default function useSandboxStore() {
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
