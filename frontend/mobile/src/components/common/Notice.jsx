import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { radius, space } from '@/config/theme';

const TONES = {
  info: { ink: 'primary', fill: 'surfaceVariant', icon: 'information-outline' },
  warning: { ink: 'warning', fill: 'warningContainer', icon: 'alert-outline' },
  error: { ink: 'error', fill: 'errorContainer', icon: 'alert-circle-outline' },
};

/** A banner. Its children are its buttons. */
export default function Notice({
  tone = 'info',
  icon,
  title,
  message,
  children,
}) {
  const { colors } = useTheme();
  const look = TONES[tone];
  const ink = colors[look.ink];

  return (
    <View
      role={tone === 'info' ? 'status' : 'alert'}
      style={[styles.notice, { backgroundColor: colors[look.fill] }]}
    >
      <Icon source={icon ?? look.icon} size={20} color={ink} />
      <View style={styles.body}>
        {title ? (
          <Text variant="titleSmall" style={{ color: ink }}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="bodyMedium">{message}</Text> : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: space.page,
    paddingVertical: 12,
    borderRadius: radius.card,
  },
  body: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.gap,
    marginTop: space.gap,
  },
});
