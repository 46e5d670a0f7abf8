import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from 'react-native-paper';
import { TOUCH_TARGET } from '@/config/theme';

/** A heading between arrows, which call `step` with -1 or 1. `unit` is what a step is, such as "month". */
export default function Stepper({ title, unit, isFirst, isLast, step }) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={`Previous ${unit}`}
        disabled={isFirst}
        onPress={() => step(-1)}
        style={styles.button}
      />
      <Text
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="titleMedium"
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={`Next ${unit}`}
        disabled={isLast}
        onPress={() => step(1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textAlign: 'center' },
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0 },
});
