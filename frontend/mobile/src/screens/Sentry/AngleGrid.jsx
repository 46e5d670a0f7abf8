import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AngleTile from './AngleTile';

const frame = (...shares) => {
  const [left, top, width, height] = shares.map(share => `${share * 100}%`);
  return { left, top, width, height };
};

/** Two by two, or the enlarged angle over a strip of the other three. Tiles only move, so no video reloads. */
function frameOf(slot, enlarged) {
  if (enlarged === null) {
    return frame((slot % 2) / 2, Math.floor(slot / 2) / 2, 1 / 2, 1 / 2);
  }
  const place = slot < enlarged ? slot : slot - 1;
  return slot === enlarged
    ? frame(0, 0, 1, 3 / 4)
    : frame(place / 3, 3 / 4, 1 / 3, 1 / 4);
}

export default function AngleGrid({ cameras, playback, rate, room }) {
  const [enlarged, setEnlarged] = useState(null);
  const aspectRatio = enlarged === null ? 4 / 3 : 1;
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
          onPress={() => setEnlarged(slot === enlarged ? null : slot)}
          style={frameOf(slot, enlarged)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center' },
});
