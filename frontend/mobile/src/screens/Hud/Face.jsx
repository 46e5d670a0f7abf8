import { StyleSheet, View } from 'react-native';
import { space } from '@/config/theme';
import { DRIFT_PX, driftAt } from '@/models/hud/drift';
import Fading from './Fading';
import { DriveRow, StatusRow } from './FigureRows';
import Instrument from './Instrument';
import { isWaiting } from './Offers';

const HINGE_CLEARANCE = 32;

/** Everything that the driver reads. It mirrors and drifts as one; the controls do not. */
export default function Face({
  shape,
  controlsVisible,
  clearing,
  nowMs,
  ...instrument
}) {
  const { theme, choices, feed, figures } = instrument;
  const drift = driftAt(nowMs);
  const transform = [
    { translateX: drift.x },
    { translateY: drift.y },
    { scaleX: choices.mirrored ? -1 : 1 },
  ];
  const arranged = ARRANGEMENTS[shape];
  // Without a half of their own, the controls take the figures' place.
  const figuresVisible = arranged.hinged || !controlsVisible;
  const isOfferInTheWay = shape === 'landscape' && isWaiting(feed.readout);
  const status = <StatusRow figures={figures} theme={theme} shape={shape} />;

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
      {shape === 'portrait' && (
        <Fading visible={figuresVisible}>{status}</Fading>
      )}
      <Instrument
        {...instrument}
        clearing={arranged.hinged ? null : clearing}
      />
      <Fading visible={figuresVisible} style={arranged.figures}>
        {shape !== 'portrait' && status}
        {!isOfferInTheWay && (
          <DriveRow
            figures={figures}
            gauge={feed.gauge}
            theme={theme}
            shape={shape}
          />
        )}
      </Fading>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, margin: DRIFT_PX, pointerEvents: 'none' },
  // As high with the clock alone as with labels, so that the instrument keeps its size.
  strip: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: 56,
  },
  stripOnTop: { flexDirection: 'column-reverse' },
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
  landscape: {
    face: styles.stripOnTop,
    figures: styles.strip,
  },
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
