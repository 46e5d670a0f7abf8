import { useLayoutEffect, useReducer, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import ClipVideo from '@/components/media/ClipVideo';
import { CAMERA_NAMES, FAULTS } from './words';

// Cameras seldom stop on the same frame, and so small a difference is not worth a remark.
const UNREMARKED_SHORTFALL_S = 0.9;

function JoinedVideo({ clip: { source, durationS }, join, rate, onFailure }) {
  const player = useRef(null);
  // Before the next tick, which would take a segment with no videos as finished.
  useLayoutEffect(
    () => join({ player: player.current, durationS, onStall: onFailure }),
    [join, durationS, onFailure],
  );
  return (
    <ClipVideo ref={player} source={source} rate={rate} onFailure={onFailure} />
  );
}

const hasEndedEarly = ({ durationS }, { segment, positionS }) =>
  segment.lengthS - durationS > UNREMARKED_SHORTFALL_S &&
  positionS - segment.fromS >= durationS;

const TileText = ({ style, children }) => (
  <Text
    variant="labelMedium"
    maxFontSizeMultiplier={1.3}
    style={[styles.words, style]}
  >
    {children}
  </Text>
);

/** One camera's picture for one segment, or the reason why there is none. */
export default function AngleTile({
  camera,
  playback,
  rate,
  enlarged,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const clip = playback.segment.clips[camera] ?? { fault: 'missing' };
  const [fault, fail] = useReducer(() => 'unplayable', clip.fault);
  const remark =
    FAULTS[fault] ?? (hasEndedEarly(clip, playback) && FAULTS.endedEarly);
  const name = CAMERA_NAMES[camera];

  return (
    <Pressable
      role="button"
      aria-label={remark ? `${name}, ${remark.label}` : `${name} camera`}
      aria-expanded={enlarged}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        { borderColor: pressed ? colors.primary : colors.background },
        style,
      ]}
    >
      <View style={styles.picture}>
        {!fault && (
          <JoinedVideo
            clip={clip}
            join={playback.join}
            rate={rate}
            onFailure={fail}
          />
        )}
        <TileText style={styles.name}>{name}</TileText>
        {remark && (
          <View style={styles.cover}>
            <TileText>{remark.label}</TileText>
          </View>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', borderWidth: 1 },
  picture: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: 'black',
    pointerEvents: 'none',
  },
  cover: {
    flex: 1,
    justifyContent: 'center',
    margin: -1,
    paddingTop: 12,
    backgroundColor: 'black',
  },
  words: { paddingHorizontal: 6, color: 'white', textAlign: 'center' },
  name: {
    position: 'absolute',
    zIndex: 1,
    paddingVertical: 2,
    borderBottomRightRadius: 6,
    backgroundColor: 'rgba(0, 0, 0, 0.65)',
  },
});
