import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import Notice from '@/components/common/Notice';
import { isFollowed } from '@/models/garage/following';
import { describeDelay, isResting } from '@/models/status/statusWords';
import WakeProgress from './WakeProgress';

const Action = ({ main, ...button }) => (
  <ActionButton
    compact
    mode={main ? 'contained' : 'outlined'}
    style={styles.button}
    {...button}
  />
);

function Progress({ live, status }) {
  if (live.isReading) {
    return null;
  }
  if (live.busy === 'wake') {
    return <WakeProgress startedAtMs={live.wakeStartedAtMs} />;
  }
  if (live.foundResting && isResting(status.state)) {
    return (
      <Notice
        icon="moon-waning-crescent"
        message="The car is not awake, so it was left alone."
      />
    );
  }
  const delay = live.canAsk && describeDelay(status);
  return delay ? <Notice icon="timer-sand" message={delay} /> : null;
}

/** With no reading to trust, the main action is the one that gets a new one. Otherwise it is the HUD. */
export default function CarActions({ live, status, onRefresh, onWake }) {
  const { navigate } = useNavigation();
  const { vehicle, reading, outlook, state } = status;
  const resting = isResting(state);
  const readingWanted =
    (!reading || outlook.mayHaveChanged) &&
    (resting ? live.canWake : live.canAsk);

  if (!isFollowed(vehicle)) {
    return (
      <View style={styles.row}>
        <Action onPress={() => navigate('Hud')}>Speed HUD</Action>
        <Action main onPress={() => navigate('Connect')}>
          Connect car
        </Action>
      </View>
    );
  }

  return (
    <>
      <View style={styles.row}>
        <Action main={!readingWanted} onPress={() => navigate('Hud')}>
          Speed HUD
        </Action>
        <Action
          main={readingWanted && !resting}
          busy={live.busy === 'refresh'}
          disabled={!live.canAsk || live.busy === 'wake'}
          onPress={onRefresh}
        >
          Refresh
        </Action>
        {resting && (
          <Action
            main={readingWanted}
            disabled={!live.canWake || live.busy !== null}
            onPress={onWake}
          >
            Wake car
          </Action>
        )}
      </View>
      <Progress live={live} status={status} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1 },
});
