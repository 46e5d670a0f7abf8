import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '@/config/theme';
import Caption from './Caption';

/** A label with its value opposite, as on a receipt. */
export default function FactLine({ label, value, strong }) {
  const Label = strong ? Text : Caption;
  const variant = strong ? 'titleMedium' : 'bodyMedium';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      style={styles.line}
    >
      <Label variant={variant} style={styles.label}>
        {label}
      </Label>
      <Text variant={variant} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.page },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
