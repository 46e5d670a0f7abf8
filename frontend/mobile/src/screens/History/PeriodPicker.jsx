import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { space, TOUCH_TARGET } from '@/config/theme';
import { PERIODS } from '@/models/history/periods';

/** Segments in one track: five of `ChoiceRow`'s buttons would not fit across a phone. */
export default function PeriodPicker({ period, onChange }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label="Period"
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {Object.entries(PERIODS).map(([id, { label }]) => (
        <TouchableRipple
          key={id}
          role="radio"
          aria-checked={id === period}
          borderless
          onPress={() => onChange(id)}
          style={[
            styles.segment,
            id === period && { backgroundColor: colors.primary },
          ]}
        >
          <Text
            variant="labelLarge"
            style={id === period && { color: colors.onPrimary }}
          >
            {label}
          </Text>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TOUCH_TARGET / 2,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.gap - 1,
    borderRadius: TOUCH_TARGET / 2,
  },
});
