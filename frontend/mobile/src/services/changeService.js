import { tablesChanged } from '@/repositories/database';
import { entitlementChanged } from './billingService';
import { settingsChanged } from './settingsService';

/** Tells `listener` what stored things changed: table names, 'settings' or 'entitlement'. */
export function onStoredChange(listener) {
  const stops = [
    tablesChanged.listen(listener),
    settingsChanged.listen(() => listener(['settings'])),
    entitlementChanged.listen(() => listener(['entitlement'])),
  ];
  return () => stops.forEach(stop => stop());
}
