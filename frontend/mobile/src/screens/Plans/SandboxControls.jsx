import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import ChoiceRow from '@/components/common/ChoiceRow';
import FailureNotice from '@/components/common/FailureNotice';
import GroupHeading from '@/components/common/GroupHeading';
import { useSandboxStore } from '@/hooks/plan';

const OUTCOMES = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'fail', label: 'Fail' },
  { value: 'stall', label: 'Time out' },
];

export default function SandboxControls({ hasPlan }) {
  const { outcome, setOutcome, forget } = useSandboxStore();
  return (
    <>
      <GroupHeading>Sandbox</GroupHeading>
      <Caption variant="bodyMedium">
        Choose how the next purchase ends. Subscriptions do not renew here.
      </Caption>
      <ChoiceRow
        label="How the next purchase ends"
        options={OUTCOMES}
        value={outcome}
        onChange={setOutcome}
      />
      {hasPlan && (
        <ActionButton mode="text" onPress={forget.run}>
          Forget my plan, as on a new phone
        </ActionButton>
      )}
      <FailureNotice error={forget.error} />
    </>
  );
}
