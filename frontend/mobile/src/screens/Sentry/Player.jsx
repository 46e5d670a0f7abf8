import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ChoiceRow from '@/components/common/ChoiceRow';
import Page from '@/components/layout/Page';
import usePosture from '@/hooks/common/usePosture';
import AngleGrid from './AngleGrid';
import EventFacts from './EventFacts';
import Transport from './Transport';
import useClipPlayback from './useClipPlayback';

const RATES = [0.25, 0.5, 1, 2].map(value => ({ value, label: `${value}×` }));

const SIDE_CAMERAS = {
  fender: ['left', 'right'],
  pillar: ['leftPillar', 'rightPillar'],
};
const SIDES = [
  { value: 'fender', label: 'Side cameras' },
  { value: 'pillar', label: 'Pillar cameras' },
];

const CONTROLS_WIDTH = 320;
const NARROWEST_CONTROLS = 280;

/** The room for the pictures: beside the controls in a wide space, else above them and any hinge. */
function stageIn({ width, height }, posture, fillsScreen) {
  if (posture === 'tabletop') {
    return { width, height: height * 0.48 };
  }
  if (fillsScreen) {
    return {
      beside: true,
      width,
      height,
      hidesControls: width - (height * 4) / 3 < NARROWEST_CONTROLS,
    };
  }
  return width > 2 * CONTROLS_WIDTH && width > height * 1.3
    ? { beside: true, width: width - CONTROLS_WIDTH, height }
    : { width, height: height * 0.62 };
}

function useFullScreen(fullScreen) {
  const navigation = useNavigation();
  useEffect(() => {
    const hideBars = hidden => {
      navigation.setOptions({ headerShown: !hidden });
      navigation.getParent().setOptions({ hidesTabs: hidden });
    };
    if (fullScreen) {
      hideBars(true);
      return () => hideBars(false);
    }
  }, [fullScreen, navigation]);
}

export default function Player({ event }) {
  const { timeline } = event;
  const playback = useClipPlayback(timeline);
  const [rate, setRate] = useState(1);
  const [sides, setSides] = useState('fender');
  const [enlarged, setEnlarged] = useState(null);
  const window = useWindowDimensions();
  const [space, setSpace] = useState(window);
  const posture = usePosture();
  const fillsScreen =
    enlarged !== null && window.width > window.height && posture !== 'tabletop';
  useFullScreen(fillsScreen);
  const stage = stageIn(space, posture, fillsScreen);
  const hasPillars = timeline.segments.some(({ clips }) =>
    SIDE_CAMERAS.pillar.some(camera => clips[camera]),
  );

  return (
    <View
      style={[styles.player, stage.beside && styles.beside]}
      onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}
    >
      <AngleGrid
        cameras={['front', 'rear', ...SIDE_CAMERAS[sides]]}
        playback={playback}
        rate={rate}
        room={stage}
        enlarged={enlarged}
        alone={fillsScreen}
        onEnlarge={setEnlarged}
      />
      <Page style={stage.hidesControls && styles.hidden}>
        <Transport timeline={timeline} playback={playback} />
        <ChoiceRow
          label="Speed"
          options={RATES}
          value={rate}
          onChange={setRate}
        />
        {hasPillars && (
          <ChoiceRow
            label="Left and right angles"
            options={SIDES}
            value={sides}
            onChange={setSides}
          />
        )}
        <EventFacts event={event} segment={playback.segment} />
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
  beside: { flexDirection: 'row', justifyContent: 'center' },
  hidden: { display: 'none' },
});
