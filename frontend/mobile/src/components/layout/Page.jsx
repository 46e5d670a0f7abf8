import { ScrollView, StyleSheet } from 'react-native';
import { COLUMN_MAX_WIDTH, space } from '@/config/theme';

/** A screen's scrolling column, centred on wide displays and clear of the keyboard. */
export default function Page({ contentStyle, children, ...rest }) {
  return (
    <ScrollView
      tabIndex={0}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, contentStyle]}
      {...rest}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_MAX_WIDTH,
    gap: space.gap,
    padding: space.page,
  },
});
