import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import Sheet from '@/components/common/Sheet';
import Page from '@/components/layout/Page';
import { space } from '@/config/theme';
import useAction from '@/hooks/common/useAction';
import { changesIn } from '@/hooks/common/useRecordForm';
import DeleteButton from './DeleteButton';
import ReadOnlyNotice from './ReadOnlyNotice';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  no: 'Keep editing',
  yes: 'Discard',
};

function Question({ title, message, no, yes, onAnswer }) {
  return (
    <Sheet
      visible
      title={title}
      onDismiss={() => onAnswer(null)}
      actions={
        <>
          <ActionButton mode="text" onPress={() => onAnswer(false)}>
            {no}
          </ActionButton>
          <ActionButton onPress={() => onAnswer(true)}>{yes}</ActionButton>
        </>
      }
    >
      <Text variant="bodyMedium">{message}</Text>
    </Sheet>
  );
}

/**
 * A screen for a `useRecordForm`: it saves, goes back, and asks before it loses what was typed.
 *
 * `onSave({values, changes, ask})` gets the clean values and those of them that the owner changed, and returns false
 * to stay. `ask({title, message, no, yes})` resolves to true, false, or null if dismissed.
 * `deletion` holds the props of a `DeleteButton`.
 */
export default function FormPage({ form, noun, onSave, deletion, children }) {
  const navigation = useNavigation();
  const saving = useAction(onSave);
  const [question, setQuestion] = useState(null);
  const finished = useRef(false);
  const { isDirty, isSubmitting, disabled, errors } = form.formState;

  async function ask(words) {
    Keyboard.dismiss();
    const answer = await new Promise(onAnswer =>
      setQuestion({ ...words, onAnswer }),
    );
    setQuestion(null);
    return answer;
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (finished.current || (await ask(DISCARD))) {
      navigation.dispatch(data.action);
    }
  });

  function finish() {
    finished.current = true;
    navigation.goBack();
  }

  const submit = form.handleSubmit(async values => {
    const changes = changesIn(form, values);
    const { ok, value } = await saving.run({ values, changes, ask });
    if (ok && value !== false) {
      finish();
    }
  });

  return (
    <Page>
      {disabled && <ReadOnlyNotice />}
      {children}
      <FailureNotice
        error={
          Object.keys(errors).length > 0
            ? 'Check the marked fields.'
            : saving.error
        }
      />
      {!disabled && (
        <ActionButton busy={isSubmitting} onPress={submit} style={styles.save}>
          {`Save ${noun}`}
        </ActionButton>
      )}
      {!disabled && deletion && (
        <DeleteButton noun={noun} onDeleted={finish} {...deletion} />
      )}
      {question && <Question {...question} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  save: { marginTop: space.gap },
});
