import { runPeriodically } from '@/device/backgroundFetch';
import { runBackgroundCheck } from '@/services/status/backgroundCheckService';

runPeriodically(runBackgroundCheck);
