import { runPeriodically } from '@/device/backgroundFetch';
import { runBackgroundCheck } from '@/services/status/backgroundCheckService';
import { publishGlance } from './publishing';

// The system may stop the app as soon as the run ends, so the run waits for the publishing.
export const schedulePeriodicRefresh = () =>
  runPeriodically(() => runBackgroundCheck().finally(publishGlance));
