import { useEffect, useMemo, useSyncExternalStore } from 'react';
import useOnShow from '@/hooks/common/useOnShow';
import { createPlayback, TICK_MS } from '@/models/sentry/playback';

/** The state and controls of a timeline's playback. It pauses when the screen goes out of sight. */
export default function useClipPlayback(timeline) {
  const { subscribe, current, tick, pause, ...controls } = useMemo(
    () => createPlayback(timeline),
    [timeline],
  );
  const onShow = useOnShow();

  useEffect(() => {
    if (!onShow) {
      return undefined;
    }
    const timer = setInterval(tick, TICK_MS);
    return () => {
      clearInterval(timer);
      pause();
    };
  }, [onShow, tick, pause]);

  return { ...useSyncExternalStore(subscribe, current), ...controls, pause };
}
