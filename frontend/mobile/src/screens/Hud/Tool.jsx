import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { radius, TOUCH_TARGET } from '@/config/theme';

/** A HUD button: an icon over a short `caption`. With `checked` given, it is a switch. */
export default function Tool({
  icon,
  label,
  caption,
  checked,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const ink = checked ? colors.onPrimary : colors.onSurface;

  return (
    <TouchableRipple
      borderless
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[
        styles.tool,
        checked && { backgroundColor: colors.primary },
        style,
      ]}
    >
      <View style={styles.content}>
        <Icon source={icon} size={22} color={ink} />
        {caption && (
          <Text
            variant="labelSmall"
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            style={{ color: ink }}
          >
            {caption}
          </Text>
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tool: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  content: { alignItems: 'center', paddingVertical: 4 },
});
