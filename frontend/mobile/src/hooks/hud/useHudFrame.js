import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { watchReducedMotion } from '@/device/reducedMotion';
import useOnShow from '@/hooks/common/useOnShow';
import { nextFrame, restingFrame } from '@/models/hud/frame';
import { BLANK_GAUGE } from '@/models/hud/gauge';

/** A shared value that glides after the shared `gauge` on the UI thread, while the screen is on show. */
export default function useHudFrame(gauge) {
  const onShow = useOnShow();
  const frame = useSharedValue(restingFrame(BLANK_GAUGE));
  const reducedMotion = useSharedValue(false);

  useEffect(
    () => watchReducedMotion(reduced => reducedMotion.set(reduced)),
    [reducedMotion],
  );

  const advance = useCallback(
    ({ timeSincePreviousFrame }) => {
      'worklet';
      const elapsedMs = timeSincePreviousFrame ?? 0;
      frame.set(
        nextFrame(frame.get(), gauge.get(), elapsedMs, reducedMotion.get()),
      );
    },
    [frame, gauge, reducedMotion],
  );
  const loop = useFrameCallback(advance, false);
  useEffect(() => loop.setActive(onShow), [loop, onShow]);

  return frame;
}
