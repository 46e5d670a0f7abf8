import { memo, useState } from 'react';
import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import Notice from '@/components/common/Notice';
import NoteInput from '@/components/forms/NoteInput';
import { useInspectionItem } from '@/hooks/inspection';
import { MAX_NOTE_LENGTH, NOTE_IS_FULL } from '@/models/inspection/inputs';
import ItemPhoto from './ItemPhoto';
import PhotoButton from './PhotoButton';
import StatusChoice from './StatusChoice';
import styles from './styles';

function ItemCard({ reportId, item, onLayout }) {
  const { colors } = useTheme();
  const { mark, writeNote, photo } = useInspectionItem(reportId, item);
  // What is typed stays here, so that a slow or failed save never takes it back.
  const [typedNote, setTypedNote] = useState(null);
  const note = typedNote ?? item.note;

  return (
    <Panel
      onLayout={onLayout}
      role="group"
      aria-label={`Item ${item.itemNo}`}
      style={
        item.status === 'fail' && { backgroundColor: colors.errorContainer }
      }
      contentStyle={styles.card}
    >
      <Text variant="bodyLarge">
        {item.itemNo}. {item.text}
      </Text>
      <StatusChoice
        label={item.text}
        status={item.status}
        onChange={mark.run}
      />
      <FailureNotice error={mark.error} />
      {note !== null && (
        <NoteInput
          label="Note"
          autoFocus={typedNote === ''}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={typed => {
            setTypedNote(typed);
            writeNote.run(typed);
          }}
        />
      )}
      {note?.length >= MAX_NOTE_LENGTH && (
        <Notice tone="warning" message={NOTE_IS_FULL} />
      )}
      {writeNote.error && (
        <Notice tone="error" message={writeNote.error}>
          <ActionButton mode="outlined" onPress={() => writeNote.run(note)}>
            Try again
          </ActionButton>
        </Notice>
      )}
      <ItemPhoto item={item} photo={photo} />
      <View style={styles.row}>
        {note === null && (
          <ActionButton
            mode="text"
            icon="note-edit-outline"
            onPress={() => setTypedNote('')}
          >
            Add note
          </ActionButton>
        )}
        <PhotoButton item={item} photo={photo} />
      </View>
    </Panel>
  );
}

export default memo(ItemCard);
