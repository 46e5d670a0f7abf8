export const describeSystem = () => navigator.userAgent;

export function onUncaughtError(record) {
  addEventListener('error', ({ error, message }) => record(error ?? message));
  addEventListener('unhandledrejection', ({ reason }) => record(reason));
}
