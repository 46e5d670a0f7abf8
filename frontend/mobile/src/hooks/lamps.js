import { useCallback, useEffect, useState } from 'react';
import { scanForLamp } from '@/services/lamps/lampScanService';
import { logError } from '@/utils/errors';

/**
 * Scans from the moment the camera hands `start` its frame taker until `onFound` or unmounting.
 * `onFound` and `onFailure` must keep their identity, or the scan starts over.
 */
export function useLampScan({ onFound, onFailure }) {
  const [takeFrame, setTakeFrame] = useState(null);
  const [lookalikeIds, setLookalikeIds] = useState(null);

  useEffect(() => {
    if (!takeFrame) {
      return;
    }
    const scan = new AbortController();
    const { signal } = scan;
    scanForLamp(takeFrame, { signal, onUnsure: setLookalikeIds }).then(
      verdict => verdict && onFound(verdict),
      error => {
        if (!signal.aborted) {
          logError(error);
          onFailure();
        }
      },
    );
    return () => scan.abort();
  }, [takeFrame, onFound, onFailure]);

  const start = useCallback(taker => setTakeFrame(() => taker), []);
  return {
    start,
    isUnsure: lookalikeIds !== null,
    lookalikeIds: lookalikeIds ?? [],
  };
}
