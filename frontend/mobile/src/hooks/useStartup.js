import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { onForegroundChange } from '@/device/foreground';
import { entitlementAt } from '@/models/plan/allowance';
import { onStoredChange } from '@/services/changeService';
import { freshenDemo } from '@/services/demoService';
import { useGarageQuery, useStorageQuery } from '@/store/queries/garageQueries';
import { storedChanged } from '@/store/records';
import useNow from './useNow';

function useFreshDemo({ demoVehicleId, currency } = {}) {
  useEffect(() => {
    if (demoVehicleId) {
      freshenDemo();
      return onForegroundChange(active => active && freshenDemo());
    }
  }, [demoVehicleId, currency]);
}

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
export default function useStartup() {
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
