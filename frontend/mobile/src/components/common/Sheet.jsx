import { useLayoutEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { screenChanged } from '@/components/layout/DoubleTapGuard';
import { space } from '@/config/theme';

/** The app's dialog: a title, content that scrolls, and buttons that wrap. */
export default function Sheet({
  visible,
  title,
  onDismiss,
  actions,
  children,
}) {
  useLayoutEffect(() => {
    if (visible) {
      screenChanged.emit();
      return screenChanged.emit;
    }
  }, [visible]);

  if (!visible) {
    return null;
  }
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    maxHeight: '90%',
  },
  content: { gap: space.gap, paddingHorizontal: space.section },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.gap,
    padding: space.page,
  },
});
