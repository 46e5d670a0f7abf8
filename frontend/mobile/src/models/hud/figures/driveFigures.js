import { averageMps, drivenMs } from '@/models/hud/drive';
import { speedIn } from '@/models/hud/speedUnits';
import { formatNumber, UNKNOWN } from '@/utils/text';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';
import { distanceFigure } from '@/utils/units';

/** "18 s", "18 min", "1:05 h". */
function elapsed(ms) {
  const whole = spanMs => String(Math.floor(ms / spanMs) % 60);
  if (ms < MINUTE_MS) {
    return { value: whole(SECOND_MS), unit: 's' };
  }
  return ms < HOUR_MS
    ? { value: whole(MINUTE_MS), unit: 'min' }
    : {
        value: `${whole(HOUR_MS)}:${whole(MINUTE_MS).padStart(2, '0')}`,
        unit: 'h',
      };
}

export function topFigure({ top }) {
  'worklet';
  return top > 0 ? String(top) : UNKNOWN;
}

/** The figures that need no car, by id. */
export function driveFigures(readout, unit) {
  const { drive } = readout;
  const meanMps = averageMps(drive);
  return {
    distance: {
      value: distanceFigure(drive.distanceM / 1000, unit, 1),
      unit: unit.distance,
      label: 'driven',
    },
    time: { ...elapsed(drivenMs(drive)), label: 'driving' },
    average: {
      value: meanMps ? formatNumber(speedIn(unit, meanMps)) : UNKNOWN,
      label: 'average',
    },
    top: { value: topFigure(readout), label: 'top' },
  };
}
