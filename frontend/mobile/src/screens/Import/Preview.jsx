import { useMemo, useState } from 'react';
import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import Notice from '@/components/common/Notice';
import Page from '@/components/layout/Page';
import { previewOf } from '@/models/import/preview';
import CarPanel from './CarPanel';
import Questions from './Questions';
import SkippedPanel from './SkippedPanel';

function missingAnswer({ cars, unclearDay }, { carIds, dateOrder }) {
  const ids = Object.values(carIds);
  if (ids.includes(null)) {
    return 'Answer each “Which car is this?” first.';
  }
  if (!ids.some(Boolean)) {
    return 'Every car is left out. Choose one to import.';
  }
  if (cars.some(car => car.lacksSetFiles && carIds[car.key])) {
    return 'Start over, and choose the whole set.';
  }
  return unclearDay && !dateOrder
    ? 'Choose how the dates are written first.'
    : null;
}

export default function Preview({ draft, error, busy, onImport, onCancel }) {
  const [answers, setAnswers] = useState(draft.answers);
  const [tried, setTried] = useState(false);
  const preview = useMemo(() => previewOf(draft, answers), [draft, answers]);
  const answer = changes => setAnswers({ ...answers, ...changes });
  const missing = missingAnswer(preview, answers);
  const hasRows = preview.cars.length > 0;

  function submit() {
    setTried(true);
    if (!missing) {
      onImport(answers);
    }
  }

  return (
    <Page>
      {!hasRows && <Notice tone="warning" title="Nothing to import" />}
      {preview.cars.map(car => (
        <CarPanel
          key={car.key}
          car={car}
          chosenId={answers.carIds[car.key]}
          canLeaveOut={preview.cars.length > 1}
          onChoose={id =>
            answer({ carIds: { ...answers.carIds, [car.key]: id } })
          }
        />
      ))}
      <Questions preview={preview} answers={answers} onAnswer={answer} />
      <SkippedPanel files={preview.skipped} />
      {tried && <FailureNotice error={missing ?? error} />}
      {hasRows && (
        <ActionButton busy={busy} onPress={submit}>
          Import
        </ActionButton>
      )}
      <ActionButton mode="outlined" disabled={busy} onPress={onCancel}>
        Start over
      </ActionButton>
    </Page>
  );
}
