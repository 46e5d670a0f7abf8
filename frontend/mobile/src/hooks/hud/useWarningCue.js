import { useEffect, useState } from 'react';
import { playHaptic } from '@/device/haptics';

/**
 * One vibration each time that the car passes the warning speed. Returns a number that goes up when the chime
 * is due: then, and when it is switched on, so that the owner can set the volume.
 */
export default function useWarningCue({ hasPassedWarning }, { chimes }) {
  useEffect(() => {
    if (hasPassedWarning) {
      playHaptic('warning');
    }
  }, [hasPassedWarning]);

  const [seen, setSeen] = useState({ hasPassedWarning, chimes, count: 0 });
  if (seen.hasPassedWarning !== hasPassedWarning || seen.chimes !== chimes) {
    const isDue = chimes && (hasPassedWarning || !seen.chimes);
    setSeen({ hasPassedWarning, chimes, count: seen.count + Number(isDue) });
  }
  return seen.count;
}
