import { StyleSheet, View } from 'react-native';
import { HUD_INKS } from '@/components/drawings/hud/inks';
import useGarage from '@/hooks/useGarage';
import useNow from '@/hooks/useNow';
import { DRIFT_PX, driftAt } from '@/models/hud/drift';
import { CarFigures, DriveFigures } from './Figures';
import Instrument from './Instrument';

const HINGE_CLEARANCE = 32;

/** Everything that the driver reads. It mirrors, dims and drifts as one; the controls do not. */
export default function Face({ shape, controlsVisible, ...instrument }) {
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
  const car = (
    <CarFigures
      theme={theme}
      unit={choices.unit}
      nowMs={nowMs}
      isDemoCar={scope.isDemo}
    />
  );

  return (
    <View testID="hud-face" style={[styles.face, arranged.face, { transform }]}>
      {shape === 'portrait' && car}
      <Instrument
        {...instrument}
        ducked={controlsVisible && shape === 'landscape'}
      />
      <View style={arranged.figures}>
        {shape !== 'portrait' && car}
        <DriveFigures
          theme={theme}
          unit={choices.unit}
          nowMs={nowMs}
          drive={feed.readout.drive}
          style={arranged.drive}
        />
      </View>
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
  stripEnd: { flex: 1, maxWidth: 380 },
  hinged: { gap: HINGE_CLEARANCE },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: 440 },
  centred: { justifyContent: 'center' },
});

const ARRANGEMENTS = {
  portrait: {},
  landscape: { figures: styles.strip, drive: styles.stripEnd },
  tabletop: { face: styles.hinged, figures: [styles.half, styles.column] },
  book: {
    face: [styles.hinged, styles.sideBySide],
    figures: [styles.half, styles.centred],
  },
};
