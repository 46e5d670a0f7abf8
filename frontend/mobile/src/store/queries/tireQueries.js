import { loadOpenTireAlerts } from '@/services/tireAlertService';
import { loadTireTrend } from '@/services/tireTrendService';
import { addEndpoints } from '../records';

export const { useOpenTireAlertsQuery, useTireTrendQuery } = addEndpoints(
  ({ query }) => ({
    openTireAlerts: query(loadOpenTireAlerts, ['tire_alert']),
    tireTrend: query(loadTireTrend, ['snapshot', 'entitlement']),
  }),
);
