import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { space } from '@/config/theme';
import { withoutOrphan } from '@/utils/text';

/** A short statement behind its icon. */
export default function IconLine({
  icon,
  iconColor,
  color,
  variant = 'bodyMedium',
  children,
}) {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Icon source={icon} size={20} color={iconColor ?? colors.primary} />
      <Text
        variant={variant}
        style={[styles.text, { color: color ?? colors.onSurface }]}
      >
        {withoutOrphan(children)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.gap },
  text: { flexShrink: 1, lineHeight: 20 },
});
