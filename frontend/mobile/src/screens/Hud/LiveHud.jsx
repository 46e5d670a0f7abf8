import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { LocationOff } from '@/components/common/LocationGate';
import Chime from '@/components/media/Chime';
import useNow from '@/hooks/common/useNow';
import usePosture from '@/hooks/common/usePosture';
import useScreenAwake from '@/hooks/common/useScreenAwake';
import useHudCar from '@/hooks/hud/useHudCar';
import useHudFeed from '@/hooks/hud/useHudFeed';
import useWarningCue from '@/hooks/hud/useWarningCue';
import { arrangeFigures } from '@/models/hud/figures/arrange';
import { demoCarOn } from '@/models/hud/figures/demoCar';
import HudRecap from '@/screens/Recap/HudRecap';
import { CloseHeader } from './CloseTool';
import Controls from './Controls';
import Face from './Face';
import Offers, { DemoSwitch, isWaiting } from './Offers';
import TouchSurface from './TouchSurface';
import useFadingControls from './useFadingControls';
import useHudTheme from './useHudTheme';
import usePalette from './usePalette';

function useShape() {
  const posture = usePosture();
  const { width, height } = useWindowDimensions();
  if (posture === 'tabletop' || posture === 'book') {
    return posture;
  }
  return width > height ? 'landscape' : 'portrait';
}

function FaceWithControls({ demo, ...face }) {
  const { choices, feed } = face;
  const shape = useShape();
  const controls = useFadingControls();
  // In landscape the demo's offer stands in a corner, clear of the instrument.
  const makesRoom =
    controls.visible || (isWaiting(feed.readout) && shape !== 'landscape');
  const [clearing, setClearing] = useState(null);
  return (
    <>
      <TouchSurface controls={controls} choices={choices} gauge={feed.gauge} />
      <Face
        {...face}
        shape={shape}
        isDemo={demo.playing}
        controlsVisible={controls.visible}
        clearing={makesRoom ? clearing : null}
      />
      <Controls
        shape={shape}
        controls={controls}
        choices={choices}
        onClearing={setClearing}
      >
        <Offers
          readout={feed.readout}
          demo={demo}
          saveError={choices.saveError}
          controlsVisible={controls.visible}
        />
      </Controls>
    </>
  );
}

export default function LiveHud({ choices, demo }) {
  const feed = useHudFeed(demo.playing, choices);
  const { readout } = feed;
  const nowMs = useNow();
  const ownCar = useHudCar(readout.drive);
  const car = demo.playing ? demoCarOn(readout.drive, nowMs) : ownCar;
  const palette = usePalette(choices, readout, car, nowMs);
  const { theme, paperTheme } = useHudTheme(choices.themeId, palette);
  const chimeCount = useWarningCue(readout, choices);
  useScreenAwake();

  return (
    <View style={styles.hud}>
      <ThemeProvider theme={paperTheme}>
        {readout.status === 'locationOff' ? (
          <LocationOff
            feature="The HUD"
            header={<CloseHeader />}
            otherActions={isWaiting(readout) && <DemoSwitch demo={demo} />}
          />
        ) : (
          <FaceWithControls
            theme={theme}
            choices={choices}
            feed={feed}
            figures={arrangeFigures(readout, car, choices, nowMs)}
            nowMs={nowMs}
            demo={demo}
          />
        )}
      </ThemeProvider>
      {chimeCount > 0 && <Chime key={chimeCount} />}
      <HudRecap feed={feed} unit={choices.unit} />
    </View>
  );
}

const styles = StyleSheet.create({
  hud: { flex: 1 },
});
