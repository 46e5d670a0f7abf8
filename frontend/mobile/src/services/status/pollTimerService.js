import { isForeground, onForegroundChange } from '@/device/foreground';
import { API_ERRORS } from '@/models/status/apiErrors';
import { CHECK_EVERY_MS } from '@/models/status/readPolicy';

/**
 * While the app is in front, runs `onOpen` once and then `poll` about every minute.
 * `poll` resolves to the kind of error that it met, if any. Returns the function that stops.
 */
export function startPolling({ onOpen, poll }) {
  let stopRounds = () => {};

  function follow(inFront) {
    stopRounds();
    if (!inFront) {
      return;
    }
    let timer = null;
    let stopped = false;
    stopRounds = () => {
      stopped = true;
      clearTimeout(timer);
    };
    async function round() {
      const kind = stopped ? null : await poll();
      if (!stopped) {
        timer = setTimeout(round, API_ERRORS[kind]?.retryMs ?? CHECK_EVERY_MS);
      }
    }
    onOpen().then(round);
  }

  follow(isForeground());
  const stopListening = onForegroundChange(follow);
  return () => {
    stopListening();
    stopRounds();
  };
}
