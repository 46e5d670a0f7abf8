import { phoneState } from '../phoneState';

export const scheduler = phoneState('backgroundFetch', () => ({
  onEvent: null,
  onHeadlessEvent: null,
  finished: [],
}));

export default {
  NETWORK_TYPE_ANY: 1,
  async configure(options, onEvent) {
    scheduler.onEvent = onEvent;
  },
  registerHeadlessTask(task) {
    scheduler.onHeadlessEvent = task;
  },
  finish: taskId => scheduler.finished.push(taskId),
};
