import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { isOutdated } from '@/models/status/statusWords';
import { formatAge } from '@/utils/time';

const LOOKS = {
  online: { label: 'Online', icon: 'access-point' },
  asleep: { label: 'Asleep', icon: 'moon-waning-crescent' },
  offline: { label: 'Offline', icon: 'access-point-off' },
};
const UNCHECKED = { label: 'Not checked', icon: 'help-circle-outline' };

export default function StatePill({ vehicle, state, nowMs }) {
  const { colors } = useTheme();
  const { label, icon } = LOOKS[state?.carState] ?? UNCHECKED;
  const age =
    isOutdated({ vehicle, state, nowMs }) &&
    formatAge(state.checkedAtMs, nowMs);
  const online = state?.carState === 'online' && !age;

  return (
    <View
      accessible
      role="status"
      aria-label={`Car state: ${label}${age ? `, ${age}` : ''}`}
      style={[
        styles.pill,
        {
          backgroundColor: online
            ? colors.primaryContainer
            : colors.surfaceVariant,
        },
      ]}
    >
      <Icon
        source={icon}
        size={16}
        color={online ? colors.primary : colors.onSurfaceVariant}
      />
      <View>
        <Text variant="labelLarge">{label}</Text>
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
