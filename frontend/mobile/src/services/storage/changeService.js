import { damagedKeysChanged } from '@/device/keyValue';
import { tablesChanged } from '@/repositories/core/database';
import { accountChanged } from '@/services/account/accountService';
import { logChanged } from '@/services/log/logService';
import { entitlementChanged } from '@/services/plan/billingService';
import { settingsChanged } from '@/services/settings/settingsService';

/** Tells `listener` what stored things changed: tables and other values, by name. */
export function onStoredChange(listener) {
  const stops = [
    tablesChanged.listen(listener),
    settingsChanged.listen(() => listener(['settings'])),
    entitlementChanged.listen(() => listener(['entitlement'])),
    accountChanged.listen(() => listener(['account'])),
    damagedKeysChanged.listen(() => listener(['damagedKeys'])),
    logChanged.listen(() => listener(['log'])),
  ];
  return () => stops.forEach(stop => stop());
}
