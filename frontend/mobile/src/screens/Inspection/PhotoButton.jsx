import { useState } from 'react';
import ActionButton from '@/components/common/ActionButton';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import Sheet from '@/components/common/Sheet';

export default function PhotoButton({ item, photo: { attach, remove } }) {
  const [choosing, setChoosing] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const close = () => setChoosing(false);
  const attachFrom = source => () => {
    close();
    attach.run(source);
  };

  return (
    <>
      <ActionButton
        mode="text"
        icon="camera-outline"
        busy={attach.busy}
        onPress={() => setChoosing(true)}
      >
        {item.photoName ? 'Change photo' : 'Add photo'}
      </ActionButton>
      <Sheet
        visible={choosing}
        title={`Photo for item ${item.itemNo}`}
        onDismiss={close}
        actions={
          <ActionButton mode="text" onPress={close}>
            Cancel
          </ActionButton>
        }
      >
        <ActionButton icon="camera-outline" onPress={attachFrom('camera')}>
          Take photo
        </ActionButton>
        <ActionButton
          mode="outlined"
          icon="image-outline"
          onPress={attachFrom('library')}
        >
          Choose from library
        </ActionButton>
        {item.photoName ? (
          <ActionButton
            mode="outlined"
            destructive
            icon="delete-outline"
            onPress={() => {
              close();
              setDeleting(true);
            }}
          >
            Delete photo
          </ActionButton>
        ) : null}
      </Sheet>
      <ConfirmDialog
        destructive
        visible={deleting}
        title="Delete this photo?"
        message="This cannot be undone."
        confirmLabel="Delete"
        onConfirm={() => {
          setDeleting(false);
          remove.run();
        }}
        onCancel={() => setDeleting(false)}
      />
    </>
  );
}
