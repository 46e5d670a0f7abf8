import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

/** The title of a card that opens another screen. */
export default function CardHeading({ children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Text variant="titleMedium" style={styles.title}>
        {children}
      </Text>
      <Icon source="chevron-right" size={20} color={colors.onSurfaceVariant} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: -6 },
  title: { flex: 1 },
});
