import { isForeground, onForegroundChange } from '@/device/foreground';
import { API_ERRORS } from '@/models/status/apiErrors';
import { CHECK_EVERY_MS } from '@/models/status/readPolicy';
import { logError } from '@/utils/errors';

/**
 * Each time that the app comes to the front, runs `onOpen`, and then `poll` about every minute while it stays there.
 * `poll` resolves to the kind of error that it met, if any. Returns the function that stops.
 */
export function startPolling({ onOpen, poll }) {
  let stopTimer = () => {};

  function restart(inFront) {
    stopTimer();
    if (!inFront) {
      return;
    }
    let timer = null;
    let stopped = false;
    stopTimer = () => {
      stopped = true;
      clearTimeout(timer);
    };
    function pollLater(errorKind) {
      if (!stopped) {
        timer = setTimeout(
          async () => pollLater(await poll()),
          API_ERRORS[errorKind]?.retryMs ?? CHECK_EVERY_MS,
        );
      }
    }
    onOpen().catch(logError).then(pollLater);
  }

  restart(isForeground());
  const stopListening = onForegroundChange(restart);
  return () => {
    stopListening();
    stopTimer();
  };
}
