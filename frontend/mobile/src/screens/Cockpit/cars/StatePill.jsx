import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { isFollowed } from '@/models/garage/following';
import { isOutdated } from '@/models/status/statusWords';
import { formatAge } from '@/utils/time';

const LOOKS = {
  online: { label: 'Online', icon: 'access-point' },
  asleep: { label: 'Asleep', icon: 'moon-waning-crescent' },
  offline: { label: 'Offline', icon: 'access-point-off' },
};
const UNCHECKED = { label: 'Not checked', icon: 'help-circle-outline' };
const UNFOLLOWED = { label: 'Not followed', icon: 'archive-outline' };

export default function StatePill({
  vehicle,
  state: stored,
  isReading,
  nowMs,
}) {
  const { colors } = useTheme();
  const state = isFollowed(vehicle) ? stored : null;
  const { label, icon } =
    LOOKS[state?.carState] ?? (isFollowed(vehicle) ? UNCHECKED : UNFOLLOWED);
  const age =
    isOutdated({ vehicle, state, nowMs }) &&
    formatAge(state.checkedAtMs, nowMs);
  const online = state?.carState === 'online' && !age;

  return (
    <View
      accessible
      role="status"
      aria-label={`Car state: ${label}${age ? `, ${age}` : ''}${isReading ? ', reading the car' : ''}`}
      style={[
        styles.pill,
        {
          backgroundColor: online
            ? colors.primaryContainer
            : colors.surfaceVariant,
        },
      ]}
    >
      {isReading ? (
        <ActivityIndicator aria-hidden size={16} color={colors.primary} />
      ) : (
        <Icon
          source={icon}
          size={16}
          color={online ? colors.primary : colors.onSurfaceVariant}
        />
      )}
      <View>
        <Text variant="labelLarge">{isReading ? 'Reading…' : label}</Text>
        {age && <Caption>{age}</Caption>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 24,
  },
});
