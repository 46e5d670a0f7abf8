import { StyleSheet } from 'react-native';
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

/** What the owner can do about having no speed, and the way into and out of the demo drive. */
export default function Offers({ status, demo, controlsVisible }) {
  const { scope } = useGarage();
  const waiting = status === 'searching' || status === 'locationOff';
  const browsing = controlsVisible && (demo.playing || scope.isDemo);
  return (
    <>
      {(waiting || browsing) && <DemoSwitch demo={demo} />}
      {status === 'locationOff' && (
        <Notice message="Turn on location in the phone’s settings." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: HUD_INKS.ground },
});
