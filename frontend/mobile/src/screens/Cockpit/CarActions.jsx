import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import Notice from '@/components/common/Notice';
import { space } from '@/config/theme';
import WakeProgress from './WakeProgress';

export default function CarActions({ live, state, onRefresh, onWake }) {
  const navigation = useNavigation();
  const resting = state !== null && state.carState !== 'online';
  const disabledUnless = action =>
    !live.canAsk || (live.busy !== null && live.busy !== action);

  return (
    <View style={styles.actions}>
      {live.busy === 'wake' && <WakeProgress />}
      {live.foundResting && resting && (
        <Notice
          icon="moon-waning-crescent"
          message="The car is not awake, so it was left alone."
        />
      )}
      <View style={styles.row}>
        <ActionButton
          onPress={() => navigation.navigate('Hud')}
          compact
          style={styles.button}
        >
          Speed HUD
        </ActionButton>
        <ActionButton
          mode="outlined"
          busy={live.busy === 'refresh'}
          disabled={disabledUnless('refresh')}
          onPress={onRefresh}
          compact
          style={styles.button}
        >
          Refresh
        </ActionButton>
        {resting && (
          <ActionButton
            mode="outlined"
            disabled={disabledUnless(null)}
            onPress={onWake}
            compact
            style={styles.button}
          >
            Wake car
          </ActionButton>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.gap },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1 },
});
