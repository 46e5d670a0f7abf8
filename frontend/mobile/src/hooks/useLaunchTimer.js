import { useEffect, useState } from 'react';
import { isOver } from '@/models/launch/launchTimer';
import { TARGETS } from '@/models/launch/rules';
import { saveLaunchRun } from '@/services/launchRunService';
import { armLaunchTimer } from '@/services/launchTimerService';
import useAction from './useAction';
import useGarage from './useGarage';
import useOnShow from './useOnShow';

const IDLE = { phase: 'idle' };
const JUST_ARMED = { phase: 'waiting', reason: 'noGps' };
const LEFT = { phase: 'cancelled', reason: 'left' };

/** The timer's `state` and controls. A finished run is saved at once. */
export default function useLaunchTimer() {
  const { units } = useGarage().settings;
  const onShow = useOnShow();
  const [state, setState] = useState(IDLE);
  const [targetKmh, chooseTarget] = useState(
    TARGETS.find(({ distance }) => distance === units.distance).kmh,
  );
  const { run: save, error: saveError } = useAction(saveLaunchRun);
  const armed = state !== IDLE && !isOver(state);

  useEffect(() => {
    if (armed && !onShow) {
      setState(LEFT);
    }
    return armed && onShow ? armLaunchTimer(targetKmh, setState) : undefined;
  }, [armed, onShow, targetKmh]);

  useEffect(() => {
    if (state.run) {
      save(state.run);
    }
  }, [save, state.run]);

  return {
    state,
    armed,
    targetKmh,
    chooseTarget,
    arm: () => setState(JUST_ARMED),
    disarm: () => setState(IDLE),
    saveError: state.run ? saveError : null,
    saveAgain: () => save(state.run),
  };
}
