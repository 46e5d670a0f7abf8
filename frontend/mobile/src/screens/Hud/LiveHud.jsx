import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import EmptyState from '@/components/common/EmptyState';
import usePosture from '@/hooks/common/usePosture';
import useScreenAwake from '@/hooks/common/useScreenAwake';
import useHudFeed from '@/hooks/hud/useHudFeed';
import Controls from './Controls';
import Face from './Face';
import KeepDriveSheet from './KeepDriveSheet';
import Offers, { isWaiting } from './Offers';
import TouchSurface from './TouchSurface';
import useFadingControls from './useFadingControls';

function useShape() {
  const posture = usePosture();
  const { width, height } = useWindowDimensions();
  if (posture === 'tabletop' || posture === 'book') {
    return posture;
  }
  return width > height ? 'landscape' : 'portrait';
}

const LocationOff = () => (
  <View style={[styles.hud, styles.untouchable]}>
    <EmptyState
      icon="crosshairs-off"
      title="Location is off"
      message="Turn on location in the phone’s settings, and the speed will appear."
    />
  </View>
);

export default function LiveHud({ theme, choices, demo }) {
  const shape = useShape();
  const feed = useHudFeed(demo.playing, choices);
  const controls = useFadingControls();
  const [clearing, setClearing] = useState(null);
  const { status } = feed.readout;
  useScreenAwake();

  return (
    <View style={styles.hud}>
      <TouchSurface controls={controls} choices={choices} />
      {status === 'locationOff' ? (
        <LocationOff />
      ) : (
        <Face
          shape={shape}
          theme={theme}
          choices={choices}
          feed={feed}
          isDemo={demo.playing}
          controlsVisible={controls.visible}
          clearing={controls.visible || isWaiting(status) ? clearing : null}
        />
      )}
      <Controls
        shape={shape}
        controls={controls}
        choices={choices}
        onClearing={setClearing}
      >
        <Offers
          status={status}
          demo={demo}
          saveError={choices.saveError}
          controlsVisible={controls.visible}
        />
      </Controls>
      <KeepDriveSheet feed={feed} unit={choices.unit} />
    </View>
  );
}

const styles = StyleSheet.create({
  hud: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
