import { useRef } from 'react';
import { isDark } from '@/models/hud/daylight';

/** 'day' or 'night': as chosen, or by the sun where the phone was last found, or else the car. */
export default function usePalette({ palette }, { roughPosition }, car, nowMs) {
  // Kept while the sensors rest, so that a return from another app is no flash of daylight.
  const lastFound = useRef(null);
  lastFound.current = roughPosition ?? lastFound.current;
  if (palette !== 'auto') {
    return palette;
  }
  const carPosition = car?.reading.lat === null ? null : car?.reading;
  return isDark(nowMs, lastFound.current ?? carPosition) ? 'night' : 'day';
}
