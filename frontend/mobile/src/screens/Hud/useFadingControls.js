import { useEffect, useState } from 'react';
import { SECOND_MS } from '@/utils/time';

const SHOWN_MS = 6 * SECOND_MS;

/** Controls that show for a while after each touch, or for good once a screen reader has asked for them. */
export default function useFadingControls() {
  // A new object each touch, so that each restarts the wait.
  const [lastTouch, setLastTouch] = useState({});
  const [pinned, setPinned] = useState(false);

  useEffect(() => {
    const timer = setTimeout(setLastTouch, SHOWN_MS, null);
    return () => clearTimeout(timer);
  }, [lastTouch]);

  return {
    visible: pinned || lastTouch !== null,
    reveal: () => setLastTouch({}),
    toggle: () => setLastTouch(lastTouch ? null : {}),
    pin: () => setPinned(true),
  };
}
