import { Text } from 'react-native-paper';
import ActionButton from './ActionButton';
import Sheet from './Sheet';

export default function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  busy,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Sheet
      visible={visible}
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <ActionButton mode="text" onPress={onCancel}>
            {cancelLabel}
          </ActionButton>
          <ActionButton
            destructive={destructive}
            busy={busy}
            onPress={onConfirm}
          >
            {confirmLabel}
          </ActionButton>
        </>
      }
    >
      <Text variant="bodyMedium">{message}</Text>
      {children}
    </Sheet>
  );
}
