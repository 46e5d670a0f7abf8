import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { damagedKeys, forgetDamagedKeys } from '@/device/keyValue';
import { entitlementAt } from '@/models/plan/allowance';
import { onStoredChange } from '@/services/storage/changeService';
import {
  adoptDatabase,
  onDamageFound,
  startAfresh,
} from '@/services/storage/recoveryService';
import { prepareStorage } from '@/services/storage/startupService';
import { defineQuery, storedChanged } from '@/store/records';
import { logError } from '@/utils/errors';
import useAction from './common/useAction';
import useNow from './common/useNow';
import { useFreshDemo } from './demo';
import { useGarageQuery } from './garage';

const useStorageQuery = defineQuery('storage', prepareStorage, []);
const useDamagedKeysQuery = defineQuery('damagedKeys', damagedKeys, [
  'damagedKeys',
]);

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

/**
 * Opens storage and keeps the screens in step with it. Screens mount once `query` has data.
 * `trouble` is 'damaged' or 'lost' while the owner has to decide about their records. They can `carryOn` if enough is readable.
 */
export function useStartup() {
  const dispatch = useDispatch();
  const [damaged, setDamaged] = useState(false);
  const [tolerated, setTolerated] = useState(false);
  useEffect(() => onDamageFound(() => setDamaged(true)), []);

  const storage = useStorageQuery();
  const garage = useGarageQuery(undefined, { skip: !storage.isSuccess });

  useEffect(
    () => onStoredChange(names => dispatch(storedChanged(names))),
    [dispatch],
  );
  useFreshDemo(garage.data?.settings);
  usePlanLapse(garage.data?.entitlement);

  const query = storage.isSuccess ? garage : storage;
  const lost = storage.error?.kind === 'lost';
  return {
    query,
    trouble: (lost && 'lost') || (damaged && !tolerated && 'damaged') || null,
    carryOn: query.isSuccess ? () => setTolerated(true) : null,
    async onRecovered() {
      await adoptDatabase().catch(logError);
      await storage.refetch();
      setDamaged(false);
    },
  };
}

export const useFreshStart = () => useAction(startAfresh);

/** The names of the stored values that could not be read, and were put back to their defaults. */
export const useDamagedValues = () => ({
  names: useDamagedKeysQuery().data ?? [],
  acknowledge: useAction(forgetDamagedKeys).run,
});
