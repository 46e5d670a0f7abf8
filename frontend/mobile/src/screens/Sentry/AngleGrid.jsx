import { StyleSheet, View } from 'react-native';
import AngleTile from './AngleTile';

const frame = (...shares) => {
  const [left, top, width, height] = shares.map(share => `${share * 100}%`);
  return { left, top, width, height };
};

const THIRDS = [0, 1 / 3, 2 / 3];

// Every tile is 4:3, like the picture in it.
const TWO_BY_TWO = {
  aspectRatio: 4 / 3,
  frames: [0, 1 / 2].flatMap(top =>
    [0, 1 / 2].map(left => frame(left, top, 1 / 2, 1 / 2)),
  ),
};
const STRIP_BELOW = {
  aspectRatio: 1,
  large: frame(0, 0, 1, 3 / 4),
  small: THIRDS.map(left => frame(left, 3 / 4, 1 / 3, 1 / 4)),
};
// The other three play on underneath, and so stay in step.
const ALONE = {
  ...STRIP_BELOW,
  aspectRatio: 4 / 3,
  large: { ...frame(0, 0, 1, 1), zIndex: 1 },
};

function layoutFor(enlarged, alone) {
  if (enlarged === null) {
    return TWO_BY_TWO;
  }
  const { aspectRatio, large, small } = alone ? ALONE : STRIP_BELOW;
  return {
    aspectRatio,
    frames: [...small.slice(0, enlarged), large, ...small.slice(enlarged)],
  };
}

/** Four angles, any of which a tap enlarges. Tiles only move, so no video reloads. */
export default function AngleGrid({
  cameras,
  playback,
  rate,
  room,
  enlarged,
  alone,
  onEnlarge,
}) {
  const { aspectRatio, frames } = layoutFor(enlarged, alone);
  const width = Math.min(room.width, room.height * aspectRatio);

  return (
    <View style={[styles.grid, { width, aspectRatio }]}>
      {cameras.map((camera, slot) => (
        <AngleTile
          key={`${playback.segment.startMs}-${camera}`}
          camera={camera}
          playback={playback}
          rate={rate}
          enlarged={slot === enlarged}
          onPress={() => onEnlarge(slot === enlarged ? null : slot)}
          style={frames[slot]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center' },
});
