import { useEffect } from 'react';
import { playHaptic } from '@/device/haptics';

/** One vibration each time that the car passes the warning speed. */
export default function useWarningCue({ hasPassedWarning }) {
  useEffect(() => {
    if (hasPassedWarning) {
      playHaptic('warning');
    }
  }, [hasPassedWarning]);
}
