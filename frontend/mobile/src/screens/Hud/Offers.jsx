import { StyleSheet, View } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import Notice from '@/components/common/Notice';
import { GROUND } from '@/components/drawings/hud/inks';
import { useGarage } from '@/hooks/garage';

export function DemoSwitch({ demo: { playing, toggle } }) {
  return (
    <ActionButton
      mode="outlined"
      icon={playing ? 'stop' : 'play'}
      onPress={toggle}
      style={styles.button}
    >
      {playing ? 'End demo drive' : 'Play demo drive'}
    </ActionButton>
  );
}

/** While there is nothing to show yet, the demo drive stays on offer after the controls fade. */
export const isWaiting = ({ status, drive }) =>
  drive.startAtMs === null &&
  (status === 'searching' || status === 'locationOff');

/** The way into and out of the demo drive, and word of a choice that could not be stored. */
export default function Offers({ readout, demo, saveError, controlsVisible }) {
  const { scope } = useGarage();
  // The demo would end a real drive.
  const browsing =
    demo.playing ||
    (readout.drive.startAtMs === null &&
      (scope.isDemo || readout.status === 'lost'));
  return (
    <>
      {(isWaiting(readout) || (browsing && controlsVisible)) && (
        <DemoSwitch demo={demo} />
      )}
      {saveError && controlsVisible && (
        <View style={styles.failure}>
          <Notice tone="error" title="Choice not saved" message={saveError} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: GROUND },
  failure: { width: 230 },
});
