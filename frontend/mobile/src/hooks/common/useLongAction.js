import { useCallback, useState } from 'react';
import useAction from './useAction';

/** A `useAction` over `perform(onProgress, ...values)`, with its latest `progress`: `{step, fraction}` or null. */
export default function useLongAction(perform) {
  const [progress, setProgress] = useState(null);
  const action = useAction(
    useCallback(
      (...values) =>
        perform(setProgress, ...values).finally(() => setProgress(null)),
      [perform],
    ),
  );
  return { ...action, progress };
}
