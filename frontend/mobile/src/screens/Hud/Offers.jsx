import { StyleSheet, View } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import Notice from '@/components/common/Notice';
import { HUD_INKS } from '@/components/drawings/hud/inks';
import useGarage from '@/hooks/useGarage';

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

const Advice = props => (
  <View style={styles.advice}>
    <Notice {...props} />
  </View>
);

/** What the owner can do about having no speed, and the way into and out of the demo drive. */
export default function Offers({ status, demo, saveError, controlsVisible }) {
  const { scope } = useGarage();
  const waiting = status === 'searching' || status === 'locationOff';
  const browsing = demo.playing || scope.isDemo || status === 'lost';
  return (
    <>
      {(waiting || (browsing && controlsVisible)) && <DemoSwitch demo={demo} />}
      {status === 'locationOff' && (
        <Advice message="Turn on location in the phone’s settings." />
      )}
      {saveError && controlsVisible && (
        <Advice tone="error" title="Choice not saved" message={saveError} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: HUD_INKS.ground },
  advice: { width: 230 },
});
