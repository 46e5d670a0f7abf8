import { useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { BLANK_GAUGE, nextGauge } from '@/models/hud/gauge';
import { openDriveLog } from '@/services/driveLogService';
import { startSpeedFeed } from '@/services/speedFeedService';
import { SECOND_MS } from '@/utils/time';
import useGarage from './useGarage';
import useOnShow from './useOnShow';

// What the words on the screen must follow at once.
const gist = ({ status, speed, tooFast, unitLabel }) =>
  `${status} ${speed === null} ${tooFast} ${unitLabel}`;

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
  const [readout, setReadout] = useState({ ...BLANK_GAUGE, ...log.read() });
  const gauge = useSharedValue(BLANK_GAUGE);
  const latest = useRef({ gauge: BLANK_GAUGE }).current;
  latest.choices = choices;

  useEffect(() => {
    if (!onShow) {
      return undefined;
    }
    const publish = () => setReadout({ ...latest.gauge, ...log.read() });

    function show(next) {
      const isNews = gist(next) !== gist(latest.gauge);
      latest.gauge = next;
      gauge.set(next);
      if (isNews) {
        publish();
      }
    }

    const timer = setInterval(publish, SECOND_MS);
    const stopFeed = startSpeedFeed({ demo: isDemo }, sample => {
      log.add(sample);
      show(nextGauge(latest.gauge, sample, latest.choices));
    });
    return () => {
      clearInterval(timer);
      stopFeed();
      log.checkpoint();
      // The owner must not come back to an old speed.
      show({ ...BLANK_GAUGE, peakForce: latest.gauge.peakForce });
    };
  }, [gauge, isDemo, latest, log, onShow]);

  return { gauge, readout, log };
}
