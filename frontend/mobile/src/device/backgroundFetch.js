import BackgroundFetch from 'react-native-background-fetch';
import { logError } from '@/utils/errors';

/** Has the system run `work` about every 15 minutes, on Android also after the app has been closed. */
export function runPeriodically(work) {
  const finish = taskId => BackgroundFetch.finish(taskId);
  const run = taskId => work().finally(() => finish(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: 15,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    run,
    finish,
    // Rejects when the owner has turned background refresh off, which is theirs to choose.
  ).catch(logError);
}
