import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { space, TOUCH_TARGET } from '@/config/theme';

function colorsFor(mode, tint, colors) {
  return {
    contained: { fill: tint, edge: tint, ink: colors.onPrimary },
    outlined: { edge: colors.outline, ink: tint },
    text: { edge: 'transparent', ink: tint },
  }[mode];
}

/** The app's button. Paper's own is 40 px high and cuts off its label at large text sizes. */
export default function ActionButton({
  mode = 'contained',
  icon,
  compact,
  destructive,
  busy,
  disabled,
  onPress,
  style,
  children,
  ...rest
}) {
  const { colors } = useTheme();
  const { fill, edge, ink } = colorsFor(
    mode,
    destructive ? colors.error : colors.primary,
    colors,
  );
  const inactive = Boolean(disabled || busy);

  return (
    <TouchableRipple
      role="button"
      aria-label={typeof children === 'string' ? children : undefined}
      borderless
      disabled={inactive}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      <View style={[styles.content, compact && styles.compact]}>
        {busy && <ActivityIndicator aria-hidden color={ink} />}
        {icon && !busy && <Icon source={icon} size={18} color={ink} />}
        <Text variant="labelLarge" style={[styles.label, { color: ink }]}>
          {children}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.gap,
  },
  compact: { paddingHorizontal: space.gap },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: 0.4 },
});
