import { StyleSheet, View } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import ChoiceRow from '@/components/common/ChoiceRow';
import Notice from '@/components/common/Notice';
import { space } from '@/config/theme';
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
      <View style={styles.row}>
        <View style={styles.pane}>
          <TimerFace state={state} targetKmh={targetKmh} />
        </View>
        <View style={styles.pane}>
          <ChoiceRow
            label="Target speed"
            options={TARGET_OPTIONS}
            value={targetKmh}
            disabled={armed}
            onChange={timer.chooseTarget}
          />
          {/* Each has its own place, so that a double tap on one never lands on the other. */}
          <View style={styles.row}>
            <ActionButton
              icon="flag-checkered"
              disabled={armed}
              onPress={timer.arm}
              style={styles.arm}
            >
              Arm
            </ActionButton>
            <ActionButton
              mode="outlined"
              disabled={!armed}
              onPress={timer.disarm}
            >
              Cancel
            </ActionButton>
          </View>
          <Caption variant="bodyMedium">Use it on closed roads only.</Caption>
        </View>
      </View>
      {saveError && (
        <Notice tone="error" message={saveError}>
          <ActionButton mode="outlined" onPress={timer.saveAgain}>
            Save again
          </ActionButton>
        </Notice>
      )}
      {state.run && <RunResult run={state.run} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  // Side by side on the smallest phone in landscape, and stacked on the largest in portrait.
  pane: { flexGrow: 1, flexBasis: 250, gap: space.gap },
  arm: { flexGrow: 1 },
});
