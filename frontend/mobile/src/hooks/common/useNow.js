import { useEffect, useReducer } from 'react';
import { clock } from '@/device/clock';
import { onForegroundChange } from '@/device/foreground';
import { SECOND_MS } from '@/utils/time';

/** The current time, with a render every `everyMs` and on return to the app. */
export default function useNow(everyMs = 15 * SECOND_MS) {
  const [, tick] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    const stopListening = onForegroundChange(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [everyMs]);

  return clock.now();
}
