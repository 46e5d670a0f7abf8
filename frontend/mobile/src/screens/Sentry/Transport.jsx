import { StyleSheet, View } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import SeekBar from '@/components/media/SeekBar';
import { space, TOUCH_TARGET } from '@/config/theme';
import { formatCarSecond } from '@/models/sentry/carClock';
import { SECOND_MS } from '@/utils/time';
import { formatPosition } from './words';

const SKIP_S = 10;
const LEAD_IN_S = 5;

const MAIN_BUTTON = {
  playing: { icon: 'pause', accessibilityLabel: 'Pause' },
  paused: { icon: 'play', accessibilityLabel: 'Play' },
  ended: { icon: 'replay', accessibilityLabel: 'Play again' },
};

export default function Transport({
  timeline: { totalS, triggerS },
  playback,
}) {
  const { colors } = useTheme();
  const { segment, positionS, status, play, pause, seek } = playback;
  const progress = `${formatPosition(positionS)} of ${formatPosition(totalS)}`;
  const carMs = segment.startMs + (positionS - segment.fromS) * SECOND_MS;

  return (
    <View>
      <View style={styles.times}>
        <Caption style={styles.figures}>{progress}</Caption>
        <Caption style={styles.figures}>
          {`Car’s clock ${formatCarSecond(carMs)}`}
        </Caption>
      </View>
      <SeekBar
        label="Position"
        text={progress}
        positionS={positionS}
        totalS={totalS}
        onSeek={seek}
      />
      <View style={styles.buttons}>
        <IconButton
          icon="rewind-10"
          accessibilityLabel={`Back ${SKIP_S} seconds`}
          onPress={() => seek(positionS - SKIP_S)}
          style={styles.button}
        />
        <IconButton
          {...MAIN_BUTTON[status]}
          iconColor={colors.onPrimary}
          containerColor={colors.primary}
          onPress={status === 'playing' ? pause : play}
          style={styles.button}
        />
        <IconButton
          icon="fast-forward-10"
          accessibilityLabel={`Forward ${SKIP_S} seconds`}
          onPress={() => seek(positionS + SKIP_S)}
          style={styles.button}
        />
      </View>
      {triggerS !== null && (
        <ActionButton
          mode="outlined"
          icon="target"
          style={styles.jump}
          onPress={() => seek(triggerS - LEAD_IN_S)}
        >
          {`Jump to the event at ${formatPosition(triggerS)}`}
        </ActionButton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.gap,
  },
  figures: { fontVariant: ['tabular-nums'] },
  jump: { marginTop: space.gap },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.section,
  },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: 0,
    borderRadius: TOUCH_TARGET / 2,
  },
});
