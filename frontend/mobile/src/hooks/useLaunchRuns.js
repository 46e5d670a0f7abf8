import { deleteLaunchRun } from '@/services/launchRunService';
import {
  useLaunchRunQuery,
  useLaunchRunsQuery,
} from '@/store/queries/launchQueries';

export const useLaunchRuns = () => useLaunchRunsQuery();

export const useLaunchRun = id => ({
  query: useLaunchRunQuery(id),
  remove: () => deleteLaunchRun(id),
});
