import { tablesChanged } from '@/repositories/core/database';
import { accountChanged } from '@/services/account/accountService';
import { entitlementChanged } from '@/services/plan/billingService';
import { settingsChanged } from '@/services/settings/settingsService';

/** Tells `listener` what stored things changed: table names, 'settings', 'entitlement' or 'account'. */
export function onStoredChange(listener) {
  const stops = [
    tablesChanged.listen(listener),
    settingsChanged.listen(() => listener(['settings'])),
    entitlementChanged.listen(() => listener(['entitlement'])),
    accountChanged.listen(() => listener(['account'])),
  ];
  return () => stops.forEach(stop => stop());
}
