import { useState } from 'react';
import ActionButton from '@/components/common/ActionButton';
import Sheet from '@/components/common/Sheet';

export default function PhotoButton({ item, photo: { attach, remove } }) {
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  const closeAndRun = (action, source) => () => {
    close();
    action.run(source);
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
        <ActionButton
          icon="camera-outline"
          onPress={closeAndRun(attach, 'camera')}
        >
          Take photo
        </ActionButton>
        <ActionButton
          mode="outlined"
          icon="image-outline"
          onPress={closeAndRun(attach, 'library')}
        >
          Choose from library
        </ActionButton>
        {item.photoName ? (
          <ActionButton
            mode="outlined"
            destructive
            icon="delete-outline"
            onPress={closeAndRun(remove)}
          >
            Delete photo
          </ActionButton>
        ) : null}
      </Sheet>
    </>
  );
}
