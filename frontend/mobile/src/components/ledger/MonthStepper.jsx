import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from 'react-native-paper';
import { TOUCH_TARGET } from '@/config/theme';
import { formatMonth } from '@/utils/month';

/** Takes the result of `useMonth`. */
export default function MonthStepper({ month, isCurrent, step }) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel="Previous month"
        onPress={() => step(-1)}
        style={styles.button}
      />
      <Text
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="titleMedium"
        style={styles.month}
      >
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-right"
        accessibilityLabel="Next month"
        disabled={isCurrent}
        onPress={() => step(1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textAlign: 'center' },
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0 },
});
