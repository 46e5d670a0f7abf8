import { StyleSheet } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { radius, TOUCH_TARGET } from '@/config/theme';

/** One of a radio group's choices, lit when `chosen`. */
export default function Option({ label, chosen, onPress, style }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={() => onPress()}
      style={[
        styles.option,
        style,
        chosen && { backgroundColor: colors.primary },
      ]}
    >
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={1.2}
        style={[styles.label, chosen && { color: colors.onPrimary }]}
      >
        {label}
      </Text>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  label: { textAlign: 'center' },
});
