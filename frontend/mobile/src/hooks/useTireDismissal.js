import { dismissTireAlerts } from '@/services/tireAlertService';
import useAction from './useAction';
import useGarage from './useGarage';

/** The action that dismisses some of the shown car's alerts. A demo car's cannot be. */
export default function useTireDismissal() {
  const { scope } = useGarage();
  const action = useAction(alerts => dismissTireAlerts(scope, alerts));
  return { ...action, possible: !scope.isDemo };
}
