import { listLaunchRuns, loadLaunchRun } from '@/services/launchRunService';
import { addEndpoints } from '../records';

export const { useLaunchRunsQuery, useLaunchRunQuery } = addEndpoints(
  ({ query }) => ({
    launchRuns: query(listLaunchRuns, ['launch_run']),
    launchRun: query(loadLaunchRun, ['launch_run']),
  }),
);
