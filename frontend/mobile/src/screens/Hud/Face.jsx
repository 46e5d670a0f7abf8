import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HUD_INKS } from '@/components/drawings/hud/inks';
import { space } from '@/config/theme';
import useNow from '@/hooks/common/useNow';
import { useGarage } from '@/hooks/garage';
import { DRIFT_PX, driftAt } from '@/models/hud/drift';
import Fading from './Fading';
import { CarFigures, DriveFigures } from './Figures';
import Instrument from './Instrument';

const HINGE_CLEARANCE = 32;
const ROOMY_FROM = 600;

/** Everything that the driver reads. It mirrors, dims and drifts as one; the controls do not. */
export default function Face({
  shape,
  controlsVisible,
  clearing,
  ...instrument
}) {
  const { theme, choices, feed } = instrument;
  const { scope } = useGarage();
  const nowMs = useNow();
  const drift = driftAt(nowMs);
  const transform = [
    { translateX: drift.x },
    { translateY: drift.y },
    { scaleX: choices.mirrored ? -1 : 1 },
  ];
  const arranged = ARRANGEMENTS[shape];
  const { width, height } = useWindowDimensions();
  const figures = {
    theme,
    unit: choices.unit,
    nowMs,
    large: Math.min(width, height) >= ROOMY_FROM,
    inPairs: shape === 'book',
  };
  // Without a half of their own, the controls take the figures' place.
  const figuresVisible = arranged.hinged || !controlsVisible;
  const car = <CarFigures {...figures} isDemoCar={scope.isDemo} />;

  return (
    <View
      testID="hud-face"
      style={[
        styles.face,
        arranged.face,
        choices.mirrored && arranged.mirrored,
        { transform },
      ]}
    >
      {shape === 'portrait' && <Fading visible={figuresVisible}>{car}</Fading>}
      <Instrument
        {...instrument}
        clearing={arranged.hinged ? null : clearing}
      />
      <Fading visible={figuresVisible} style={arranged.figures}>
        {shape !== 'portrait' && car}
        <DriveFigures {...figures} feed={feed} style={arranged.drive} />
      </Fading>
      {choices.brightness < 1 && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.shade,
            { opacity: 1 - choices.brightness },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, margin: DRIFT_PX, pointerEvents: 'none' },
  shade: { backgroundColor: HUD_INKS.ground },
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
  stripEnd: { flex: 1, maxWidth: 480 },
  hinged: { gap: HINGE_CLEARANCE },
  sideBySide: { flexDirection: 'row' },
  // Undoes the mirror's swap of the halves, which would put the speed under the controls.
  swapped: { flexDirection: 'row-reverse' },
  half: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: 640 },
  centred: { justifyContent: 'center', gap: space.gap },
});

const ARRANGEMENTS = {
  portrait: {},
  landscape: { figures: styles.strip, drive: styles.stripEnd },
  tabletop: {
    hinged: true,
    face: styles.hinged,
    figures: [styles.half, styles.column],
  },
  book: {
    hinged: true,
    mirrored: styles.swapped,
    face: [styles.hinged, styles.sideBySide],
    figures: [styles.half, styles.centred],
  },
};
