import { useState } from 'react';
import { useScope } from '@/hooks/garage';
import { useStoredStatus } from '@/hooks/status';
import { useTireAlerts } from '@/hooks/tires';
import { extendRangeUse, NO_RANGE_USE } from '@/models/hud/figures/rangeUse';

function useRangeUse(reading, underWay) {
  const [seen, setSeen] = useState({ reading, underWay, use: NO_RANGE_USE });
  if (seen.reading !== reading || seen.underWay !== underWay) {
    const use = underWay
      ? extendRangeUse(seen.use, seen.reading, reading)
      : NO_RANGE_USE;
    setSeen({ reading, underWay, use });
  }
  return seen.use;
}

/** What the readings already taken say of the shown car on this drive, or null. It makes no request. */
export default function useHudCar(drive) {
  const { isDemo } = useScope();
  const reading = useStoredStatus().currentData?.reading;
  const tireAlerts = useTireAlerts();
  const rangeUse = useRangeUse(reading, drive.startAtMs !== null);
  return reading ? { isDemo, reading, rangeUse, tireAlerts } : null;
}
