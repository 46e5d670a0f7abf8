import { isForeground, onForegroundChange } from '@/device/foreground';
import { FAULTS } from '@/models/status/faults';
import { CHECK_EVERY_MS } from '@/models/status/readPolicy';

/**
 * While the app is in front, runs `onArrive` once and then `visit` about every minute.
 * `visit` resolves to the kind of fault that it met, if any. Returns the function that stops.
 */
export function keepWatch({ onArrive, visit }) {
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
      const kind = stopped ? null : await visit();
      if (!stopped) {
        timer = setTimeout(round, FAULTS[kind]?.retryMs ?? CHECK_EVERY_MS);
      }
    }
    onArrive().then(round);
  }

  follow(isForeground());
  const stopListening = onForegroundChange(follow);
  return () => {
    stopListening();
    stopRounds();
  };
}
