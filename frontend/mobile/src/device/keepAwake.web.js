import { logError } from '@/utils/errors';

export function holdScreenAwake() {
  // A browser refuses the lock in power saving mode. The display then dims as usual.
  const lock = navigator.wakeLock.request('screen').catch(logError);
  return () => {
    lock.then(held => held?.release());
  };
}
