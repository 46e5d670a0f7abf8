import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import Notice from '@/components/common/Notice';
import { useGarage } from '@/hooks/garage';
import { describePlan } from '@/models/plan/planWords';

function Answer({ answer }) {
  const { entitlement } = useGarage();
  if (answer === null) {
    return <Notice message="Cancelled. Your plan is unchanged." />;
  }
  if (answer?.tier !== entitlement.tier) {
    return null;
  }
  return answer.tier === 'free' ? (
    <Notice message="There is no running purchase to restore." />
  ) : (
    <Notice
      icon="check-circle-outline"
      message={`Unlocked: ${describePlan(answer)}.`}
    />
  );
}

/** Places an order of `usePlans`, and shows the store's answer beneath itself. */
export default function OrderButton({ plans, order, ...rest }) {
  const { busy, error, answer } = plans.last;
  const isLast = plans.last.order === order;

  return (
    <>
      <ActionButton
        busy={busy && isLast}
        disabled={busy && !isLast}
        onPress={() => plans.order(order)}
        {...rest}
      />
      {isLast && <FailureNotice error={error} />}
      {isLast && <Answer answer={answer} />}
    </>
  );
}
