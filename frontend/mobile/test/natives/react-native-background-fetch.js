import { Platform } from 'react-native';
import { phoneState } from '../phoneState';

/** `running` holds the ids of the jobs that the system has started and the app has not finished. */
export const scheduler = phoneState('backgroundFetch', () => ({
  onEvent: null,
  onHeadlessEvent: null,
  configurations: 0,
  running: new Set(),
  cancelled: [],
  finished: [],
}));

/** Plays the system starting a closed app for a job. Android has a headless task for it, and iOS the configured callback. */
export function startColdRun(taskId, loadApp) {
  scheduler.running.add(taskId);
  loadApp();
  return Platform.OS === 'android'
    ? scheduler.onHeadlessEvent({ taskId, timeout: false })
    : scheduler.onEvent(taskId);
}

export default {
  NETWORK_TYPE_ANY: 1,
  async configure(options, onEvent, onTimeout) {
    if (typeof onEvent !== 'function' || typeof onTimeout !== 'function') {
      throw new Error('BackgroundFetch requires both callbacks');
    }
    if (Platform.OS === 'android') {
      scheduler.cancelled.push(...scheduler.running);
      scheduler.running.clear();
    }
    scheduler.configurations++;
    scheduler.onEvent = onEvent;
  },
  registerHeadlessTask(task) {
    scheduler.onHeadlessEvent = task;
  },
  finish(taskId) {
    scheduler.running.delete(taskId);
    scheduler.finished.push(taskId);
  },
};
