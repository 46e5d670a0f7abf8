import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text, useTheme } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import Sheet from '@/components/common/Sheet';
import useScreenAwake from '@/hooks/common/useScreenAwake';

/** Covers the app during long work. It keeps the display on, since a locked phone suspends the work. */
export default function ProgressSheet({
  title,
  progress: { step, fraction },
  onCancel,
}) {
  const { colors } = useTheme();
  useScreenAwake();

  return (
    <Sheet
      visible
      title={title}
      actions={
        onCancel && (
          <ActionButton mode="text" onPress={onCancel}>
            Cancel
          </ActionButton>
        )
      }
    >
      <Text variant="bodyMedium">
        {fraction === null
          ? `${step}…`
          : `${step}, ${Math.floor(fraction * 100)}%`}
      </Text>
      <View aria-hidden style={styles.bar}>
        <ProgressBar
          key={step}
          indeterminate={fraction === null}
          progress={fraction ?? 0}
          style={[styles.bar, { backgroundColor: colors.outlineVariant }]}
        />
      </View>
      <Caption>Keep the app open until this is done.</Caption>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
