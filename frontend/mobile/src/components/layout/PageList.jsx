import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { COLUMN_MAX_WIDTH, space } from '@/config/theme';

const Gap = () => <View style={styles.gap} />;

/** `Page` for long lists: a FlashList with `header`, `footer` and `empty` elements. */
export default function PageList({ header, footer, empty, ...rest }) {
  return (
    <View style={styles.column}>
      <FlashList
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        // Left on, a record added at the top would arrive out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          header ? <View style={styles.header}>{header}</View> : null
        }
        ListFooterComponent={
          footer ? <View style={styles.footer}>{footer}</View> : null
        }
        ListEmptyComponent={empty}
        {...rest}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_MAX_WIDTH,
  },
  content: { padding: space.page },
  gap: { height: space.gap },
  header: { gap: space.gap, paddingBottom: space.gap },
  footer: { gap: space.gap, paddingTop: space.gap },
});
