import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { entitlementAt } from '@/models/plan/allowance';
import { onStoredChange } from '@/services/storage/changeService';
import { prepareStorage } from '@/services/storage/startupService';
import { defineQuery, storedChanged } from '@/store/records';
import useNow from './common/useNow';
import { useFreshDemo } from './demo';
import { useGarageQuery } from './garage';

const useStorageQuery = defineQuery('storage', prepareStorage, []);

function usePlanLapse(entitlement) {
  const dispatch = useDispatch();
  const nowMs = useNow();
  const lapsed =
    entitlement && entitlementAt(entitlement, nowMs) !== entitlement;
  useEffect(() => {
    if (lapsed) {
      dispatch(storedChanged(['entitlement']));
    }
  }, [dispatch, lapsed]);
}

/** Opens storage and keeps the screens in step with it. Screens mount once this query has data. */
export function useStartup() {
  const dispatch = useDispatch();
  const storage = useStorageQuery();
  const garage = useGarageQuery(undefined, { skip: !storage.isSuccess });

  useEffect(
    () => onStoredChange(names => dispatch(storedChanged(names))),
    [dispatch],
  );
  useFreshDemo(garage.data?.settings);
  usePlanLapse(garage.data?.entitlement);

  return storage.isSuccess ? garage : storage;
}
