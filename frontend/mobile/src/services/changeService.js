import { tablesChanged } from '@/repositories/database';
import { accountChanged } from './accountService';
import { entitlementChanged } from './billingService';
import { settingsChanged } from './settingsService';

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
