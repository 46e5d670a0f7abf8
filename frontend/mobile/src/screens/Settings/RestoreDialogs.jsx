import { Text } from 'react-native-paper';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import { formatClock, formatDate } from '@/utils/time';
import Holdings, { holdsAnything } from './Holdings';
import ProgressSheet from './ProgressSheet';

function RestoreQuestion({ createdAtMs, holdings, replacing, answer }) {
  const made = `${formatDate(createdAtMs)} at ${formatClock(createdAtMs)}`;
  return (
    <ConfirmDialog
      visible
      destructive
      title="Replace your data?"
      message={`This backup of ${made} holds your settings and${holdsAnything(holdings) ? ' these records:' : ' no records.'}`}
      confirmLabel="Replace"
      onConfirm={() => answer(true)}
      onCancel={() => answer(false)}
    >
      <Holdings holdings={holdings} replacing={replacing} />
      <Text variant="bodyMedium">
        Every record, photo and setting on this phone is replaced, which cannot
        be undone. Your sign-in and plan stay.
      </Text>
    </ConfirmDialog>
  );
}

/** A running restore's progress, and its question. `replacing` holds the counts of what is stored now. */
export default function RestoreDialogs({
  restore: { question, progress },
  replacing,
}) {
  if (question) {
    return <RestoreQuestion {...question} replacing={replacing} />;
  }
  return progress && <ProgressSheet title="Restoring" progress={progress} />;
}
