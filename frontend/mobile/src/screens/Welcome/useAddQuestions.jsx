import { useState } from 'react';
import { Text } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import Sheet from '@/components/common/Sheet';
import { describeVehicle } from '@/models/garage/vin';
import { joined } from '@/utils/text';

function ReplaceQuestion({ car, displaced, onAnswer }) {
  const names = joined(displaced.map(({ displayName }) => displayName));
  return (
    <ConfirmDialog
      visible
      title={`Follow ${car.displayName} instead?`}
      message={`The free plan follows one car, so the app stops following ${names}. No records are deleted.`}
      confirmLabel="Follow instead"
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
    />
  );
}

/** Answers true, false, or null if dismissed. */
function SameCarQuestion({ car, imported, onAnswer }) {
  return (
    <Sheet
      visible
      title="Is this the same car?"
      onDismiss={() => onAnswer(null)}
      actions={
        <>
          <ActionButton mode="text" onPress={() => onAnswer(false)}>
            Another car
          </ActionButton>
          <ActionButton onPress={() => onAnswer(true)}>Same car</ActionButton>
        </>
      }
    >
      <Text variant="bodyMedium">
        {`You imported the history of “${imported.displayName}”. If that is ${car.displayName} (${describeVehicle(car)}), the two become one car for good.`}
      </Text>
    </Sheet>
  );
}

/** `askAbout` puts each `question` that adding cars raises, and resolves to the options for it, or null if called off. */
export default function useAddQuestions() {
  const [question, setQuestion] = useState(null);

  const ask = (Question, props) =>
    new Promise(onAnswer =>
      setQuestion(<Question {...props} onAnswer={onAnswer} />),
    ).finally(() => setQuestion(null));

  async function askAbout(picked, { displaced, newcomers, withoutVin }) {
    const replacing = displaced.length > 0;
    if (
      replacing &&
      !(await ask(ReplaceQuestion, { car: picked[0], displaced }))
    ) {
      return null;
    }
    const importedAs = {};
    for (const imported of withoutVin) {
      for (const car of newcomers.filter(({ id }) => !importedAs[id])) {
        const same = await ask(SameCarQuestion, { car, imported });
        if (same === null) {
          return null;
        }
        if (same) {
          importedAs[car.id] = imported.id;
          break;
        }
      }
    }
    return { replacing, importedAs };
  }

  return { question, askAbout };
}
