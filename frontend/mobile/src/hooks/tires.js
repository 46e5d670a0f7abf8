import {
  dismissTireAlerts,
  loadOpenTireAlerts,
} from '@/services/tires/tireAlertService';
import { loadTireTrend } from '@/services/tires/tireTrendService';
import { defineQuery } from '@/store/records';
import useAction from './common/useAction';
import { useScope } from './garage';

const useOpenTireAlertsQuery = defineQuery(
  'openTireAlerts',
  loadOpenTireAlerts,
  ['tire_alert'],
);
const useTireTrendQuery = defineQuery('tireTrend', loadTireTrend, [
  'snapshot',
  'entitlement',
]);

export const useTireTrend = () => useTireTrendQuery(useScope());

const NONE = [];

/** The shown car's open alerts, dismissed ones included. */
export function useTireAlerts() {
  return useOpenTireAlertsQuery(useScope()).currentData ?? NONE;
}

/** The action that dismisses some of the shown car's alerts. A demo car's cannot be. */
export function useTireDismissal() {
  const scope = useScope();
  const action = useAction(alerts => dismissTireAlerts(scope, alerts));
  return { ...action, possible: !scope.isDemo };
}
