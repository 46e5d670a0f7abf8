import { useState } from 'react';
import {
  PointerType,
  useHoverGesture,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

/**
 * `left` is where the owner last tapped, dragged or hovered, in pixels, or null.
 * Only a sideways drag is taken, so the page still scrolls from anywhere.
 */
export default function useScrubbing() {
  const [left, setLeft] = useState(null);
  const follow = ({ x }) => setLeft(x);
  // Browsers report a finger as hovering too, and lifting it must keep the readout.
  const hoverAt = ({ pointerType }, x) => {
    if (pointerType !== PointerType.TOUCH) {
      setLeft(x);
    }
  };

  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-8, 8],
    onActivate: follow,
    onUpdate: follow,
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: 8,
    onActivate: follow,
  });
  const hover = useHoverGesture({
    disableReanimated: true,
    onUpdate: event => hoverAt(event, event.x),
    onFinalize: event => hoverAt(event, null),
  });

  return { left, gesture: useSimultaneousGestures(drag, tap, hover) };
}
