import { useEffect, useState } from 'react';
import { isOver } from '@/models/launch/launchTimer';
import { TARGETS } from '@/models/launch/rules';
import {
  deleteLaunchRun,
  listLaunchRuns,
  loadLaunchRun,
  saveLaunchRun,
} from '@/services/launch/launchRunService';
import { armLaunchTimer } from '@/services/launch/launchTimerService';
import { defineQuery } from '@/store/records';
import useAction from './common/useAction';
import useOnShow from './common/useOnShow';
import { useGarage } from './garage';

const useLaunchRunQuery = defineQuery('launchRun', loadLaunchRun, [
  'launch_run',
]);

export const useLaunchRuns = defineQuery('launchRuns', listLaunchRuns, [
  'launch_run',
]);

export const useLaunchRun = id => ({
  query: useLaunchRunQuery(id),
  remove: () => deleteLaunchRun(id),
});

const IDLE = { phase: 'idle' };
const JUST_ARMED = { phase: 'waiting', reason: 'noGps' };
const LEFT = { phase: 'cancelled', reason: 'left' };

/** The timer's `state` and controls. A finished run is saved at once. */
export function useLaunchTimer() {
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

  // The result goes when its run leaves the list.
  const isListed = useLaunchRuns().data?.some(({ id }) => id === state.run?.id);
  useEffect(() => {
    if (isListed) {
      return () => setState(shown => (shown === state ? IDLE : shown));
    }
  }, [isListed, state]);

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
