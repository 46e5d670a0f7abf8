import { useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import useOnShow from '@/hooks/common/useOnShow';
import { useGarage } from '@/hooks/garage';
import { BLANK_GAUGE, nextGauge } from '@/models/hud/gauge';
import { openDriveLog } from '@/services/hud/driveLogService';
import { createSpeedFeed } from '@/services/hud/speedFeedService';
import { SECOND_MS } from '@/utils/time';

// The part of a readout that cannot wait for the next second.
const gistOf = ({
  status,
  speed,
  tooFast,
  hasPassedWarning,
  unitLabel,
  holdsTrip,
}) =>
  [
    status,
    speed === null,
    tooFast,
    hasPassedWarning,
    unitLabel,
    holdsTrip,
  ].join();

/**
 * Runs the sensors while the screen is on show. Every sample goes to the shared value `gauge`;
 * React sees only `readout`, a copy with the drive so far, once a second.
 */
export default function useHudFeed(isDemo, choices) {
  const onShow = useOnShow();
  const { scope } = useGarage();
  const [log] = useState(() =>
    openDriveLog(isDemo || scope.isDemo ? null : scope.vehicleId),
  );
  const [startSpeedFeed] = useState(createSpeedFeed);
  const [readout, setReadout] = useState({ ...BLANK_GAUGE, ...log.read() });
  const gauge = useSharedValue(BLANK_GAUGE);
  const latest = useRef({ gauge: BLANK_GAUGE, readout }).current;
  latest.choices = choices;

  useEffect(() => {
    if (!onShow) {
      return undefined;
    }

    function show(next) {
      const gist = gistOf(latest.readout);
      latest.gauge = next;
      latest.readout = { ...next, ...log.read() };
      gauge.set(next);
      if (gistOf(latest.readout) !== gist) {
        setReadout(latest.readout);
      }
    }

    const timer = setInterval(() => setReadout(latest.readout), SECOND_MS);
    const stopFeed = startSpeedFeed({ demo: isDemo }, sample => {
      log.add(sample);
      const { topMps } = log.read().drive;
      show(nextGauge(latest.gauge, sample, latest.choices, topMps));
    });
    return () => {
      clearInterval(timer);
      stopFeed();
      log.checkpoint();
      // The owner must not come back to an old speed.
      const { top, peakForce } = latest.gauge;
      show({ ...BLANK_GAUGE, top, peakForce });
    };
  }, [gauge, isDemo, latest, log, onShow, startSpeedFeed]);

  return { gauge, readout, log };
}
