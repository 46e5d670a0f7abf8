import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { space } from '@/config/theme';
import Caption from './Caption';

/** Says why there is nothing to show. Its children are the buttons that lead on. */
export default function EmptyState({ icon, title, message, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.empty}>
      <Icon source={icon} size={48} color={colors.secondary} />
      <Text variant="titleMedium" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Caption variant="bodyMedium" style={styles.words}>
          {message}
        </Caption>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    padding: space.section,
  },
  words: { maxWidth: 360, textAlign: 'center' },
  actions: { minWidth: 180, gap: space.gap, marginTop: space.gap },
});
