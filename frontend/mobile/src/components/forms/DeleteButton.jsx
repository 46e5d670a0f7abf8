import { useState } from 'react';
import ActionButton from '@/components/common/ActionButton';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import FailureNotice from '@/components/common/FailureNotice';
import useAction from '@/hooks/common/useAction';

/** "Delete <noun>", which asks first. */
export default function DeleteButton({
  noun,
  message = 'This cannot be undone.',
  onDelete,
  onDeleted,
}) {
  const [asking, setAsking] = useState(false);
  const deletion = useAction(onDelete);

  async function confirm() {
    if ((await deletion.run()).ok) {
      setAsking(false);
      onDeleted();
    }
  }

  return (
    <>
      <ActionButton
        destructive
        mode="text"
        icon="trash-can-outline"
        onPress={() => setAsking(true)}
      >
        {`Delete ${noun}`}
      </ActionButton>
      <ConfirmDialog
        destructive
        visible={asking}
        title={`Delete this ${noun}?`}
        message={message}
        confirmLabel="Delete"
        busy={deletion.busy}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      >
        <FailureNotice error={deletion.error} />
      </ConfirmDialog>
    </>
  );
}
