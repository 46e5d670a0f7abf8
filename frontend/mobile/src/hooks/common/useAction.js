import { useCallback, useState } from 'react';
import { explain } from '@/utils/errors';

const IDLE = { busy: false, error: null };

/**
 * Runs a service call for a button. `run` never throws: it resolves to `{ok, value}`,
 * and a failure's message stays in `error` for the screen to show.
 */
export default function useAction(perform) {
  const [progress, setProgress] = useState(IDLE);

  const run = useCallback(
    async (...values) => {
      setProgress({ busy: true, error: null });
      try {
        const value = await perform(...values);
        setProgress(IDLE);
        return { ok: true, value };
      } catch (error) {
        setProgress({ busy: false, error: explain(error) });
        return { ok: false };
      }
    },
    [perform],
  );

  return { ...progress, run };
}
