import { runPeriodically } from '@/device/backgroundFetch.web';
import { runBackgroundCheck } from '@/services/status/backgroundCheckService';

runPeriodically(runBackgroundCheck);
