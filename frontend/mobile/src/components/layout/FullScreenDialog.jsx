import { StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

export default function FullScreenDialog({
  label,
  backgroundColor,
  onDismiss,
  children,
}) {
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        style={styles.cover}
        contentContainerStyle={[styles.fill, { backgroundColor }]}
      >
        <SafeAreaView role="dialog" aria-label={label} style={styles.fill}>
          {children}
        </SafeAreaView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // Paper leaves margins for the system's bars, through which the screen beneath would show.
  cover: { marginTop: 0, marginBottom: 0 },
  fill: { flex: 1 },
});
