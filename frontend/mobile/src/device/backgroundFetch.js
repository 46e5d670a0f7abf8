import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { logError } from '@/utils/errors';
import { isForeground, onForegroundChange } from './foreground';

const SCHEDULE = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Has the system run `work` about every 15 minutes, on Android also after the app has been closed. */
export function runPeriodically(work) {
  const finish = taskId => BackgroundFetch.finish(taskId);
  const run = taskId =>
    work()
      .catch(logError)
      .then(() => finish(taskId));
  // Rejects when the owner has turned background refresh off, which is theirs to choose.
  const configure = () =>
    BackgroundFetch.configure(SCHEDULE, run, finish).catch(logError);

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );
  // Configuring cancels the job that Android started the app for. iOS hands a run only to an app that has configured.
  if (isForeground() || Platform.OS === 'ios') {
    configure();
  } else {
    const stopListening = onForegroundChange(inFront => {
      if (inFront) {
        stopListening();
        configure();
      }
    });
  }
}
