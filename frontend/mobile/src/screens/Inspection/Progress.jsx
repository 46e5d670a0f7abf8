import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';

export default function Progress({ tally: { checked, total, fail } }) {
  const { colors } = useTheme();
  return (
    <View style={styles.progress}>
      <Caption variant="bodyMedium">
        {checked} of {total} checked
        {fail > 0 && (
          <>
            {' · '}
            <Text variant="labelLarge" style={{ color: colors.error }}>
              {fail} failed
            </Text>
          </>
        )}
      </Caption>
      <View aria-hidden style={styles.bar}>
        <ProgressBar
          animatedValue={checked / total}
          style={[styles.bar, { backgroundColor: colors.outlineVariant }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  bar: { height: 6, borderRadius: 3 },
});
