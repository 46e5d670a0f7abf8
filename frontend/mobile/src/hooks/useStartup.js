import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { entitlementAt } from '@/models/plan/allowance';
import { onStoredChange } from '@/services/changeService';
import { resumeRestore } from '@/services/restoreSettleService';
import { useGarageQuery } from '@/store/queries/garageQueries';
import { storedChanged } from '@/store/records';
import useNow from './useNow';

/** Opens storage and keeps the screens in step with it. Screens mount once this query has data. */
export default function useStartup() {
  const dispatch = useDispatch();
  const garage = useGarageQuery();
  const nowMs = useNow();

  useEffect(
    () => onStoredChange(names => dispatch(storedChanged(names))),
    [dispatch],
  );

  useEffect(() => {
    resumeRestore();
  }, []);

  const entitlement = garage.data?.entitlement;
  const planLapsed =
    entitlement && entitlementAt(entitlement, nowMs) !== entitlement;
  useEffect(() => {
    if (planLapsed) {
      dispatch(storedChanged(['entitlement']));
    }
  }, [dispatch, planLapsed]);

  return garage;
}
