import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import ChoiceRow from '@/components/common/ChoiceRow';
import Notice from '@/components/common/Notice';
import useScreenAwake from '@/hooks/common/useScreenAwake';
import { useLaunchTimer } from '@/hooks/launch';
import { TARGETS } from '@/models/launch/rules';
import RunResult from './RunResult';
import TimerFace from './TimerFace';

const TARGET_OPTIONS = TARGETS.map(({ kmh, label }) => ({ value: kmh, label }));

export default function Timer() {
  const timer = useLaunchTimer();
  const { state, armed, targetKmh, saveError } = timer;
  useScreenAwake();

  return (
    <>
      <ChoiceRow
        label="Target speed"
        options={TARGET_OPTIONS}
        value={targetKmh}
        disabled={armed}
        onChange={timer.chooseTarget}
      />
      <TimerFace state={state} targetKmh={targetKmh} />
      {saveError && (
        <Notice tone="error" message={saveError}>
          <ActionButton mode="outlined" onPress={timer.saveAgain}>
            Save again
          </ActionButton>
        </Notice>
      )}
      {armed ? (
        <ActionButton mode="outlined" onPress={timer.disarm}>
          Cancel
        </ActionButton>
      ) : (
        <ActionButton icon="flag-checkered" onPress={timer.arm}>
          Arm
        </ActionButton>
      )}
      <Caption variant="bodyMedium">Use it on closed roads only.</Caption>
      {state.run && <RunResult run={state.run} />}
    </>
  );
}
