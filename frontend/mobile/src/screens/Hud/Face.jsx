import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/config/theme';
import { DRIFT_PX, driftAt } from '@/models/hud/drift';
import Fading from './Fading';
import { DriveRow, StatusRow } from './FigureRows';
import Instrument from './Instrument';

const HINGE_CLEARANCE = 32;
const SMALL_FIGURES = { most: 4, leastWidth: 84 };
const STATUS_ROW_WIDTH = 330;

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
  const { width } = useWindowDimensions();
  const rowWidth = width - (shape === 'landscape' ? STATUS_ROW_WIDTH : 0);
  const count = Math.min(
    SMALL_FIGURES.most,
    Math.floor(rowWidth / SMALL_FIGURES.leastWidth),
  );
  // Without a half of their own, the controls take the figures' place.
  const figuresVisible = arranged.hinged || !controlsVisible;
  const status = <StatusRow figures={figures} theme={theme} />;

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
        <DriveRow
          figures={figures}
          count={count}
          gauge={feed.gauge}
          theme={theme}
          inPairs={shape === 'book'}
          style={arranged.drive}
        />
      </Fading>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, margin: DRIFT_PX, pointerEvents: 'none' },
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
  stripOnTop: { flexDirection: 'column-reverse' },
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
  landscape: {
    face: styles.stripOnTop,
    figures: styles.strip,
    drive: styles.stripEnd,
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
