import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import Caption from './Caption';

/** A row of a menu. `trailing` replaces the chevron, and children go beneath. */
export default function LinkRow({
  icon,
  title,
  description,
  trailing,
  children,
  ...rest
}) {
  const { colors } = useTheme();
  return (
    <Panel {...rest}>
      <View style={styles.row}>
        {icon && <Icon source={icon} size={24} color={colors.primary} />}
        <View style={styles.words}>
          <Text variant="titleMedium">{title}</Text>
          {description ? (
            <Caption variant="bodyMedium">{description}</Caption>
          ) : null}
        </View>
        {trailing ?? (
          <Icon
            source="chevron-right"
            size={20}
            color={colors.onSurfaceVariant}
          />
        )}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1 },
});
