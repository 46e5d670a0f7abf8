import { Platform } from 'react-native';

export const describeSystem = () => `${Platform.OS} ${Platform.Version}`;

/** `record` gives a promise. A fatal error waits for it, as React Native's own handler ends the app. */
export function onUncaughtError(record) {
  const handleAsUsual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    record(error).then(() => handleAsUsual(error, isFatal)),
  );
  // React Native tracks rejections only in debug builds, where it shows them itself.
  if (!__DEV__) {
    globalThis.HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (id, error) => record(error),
    });
  }
}
