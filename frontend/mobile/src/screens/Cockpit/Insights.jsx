import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';

export default function Insights({ insights }) {
  const { colors } = useTheme();
  if (insights.length === 0) {
    return null;
  }
  return (
    <Panel contentStyle={styles.content}>
      {insights.map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <Icon source={icon} size={20} color={colors.primary} />
          <Text variant="bodyMedium" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  text: { flex: 1 },
});
