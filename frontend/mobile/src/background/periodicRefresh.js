import { runPeriodically } from '@/device/backgroundFetch';
import { checkStateInBackground } from '@/services/stateCheckService';

export const schedulePeriodicRefresh = () =>
  runPeriodically(checkStateInBackground);
