import { useOpenTireAlertsQuery } from '@/store/queries/tireQueries';
import useGarage from './useGarage';

const NONE = [];

/** The shown car's open alerts, dismissed ones included. */
export default function useTireAlerts() {
  return useOpenTireAlertsQuery(useGarage().scope).currentData ?? NONE;
}
