import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FactLine from '@/components/common/FactLine';
import UpgradePrompt from '@/components/common/UpgradePrompt';
import { formatMoney } from '@/utils/money';
import { about, countOf, formatNumber } from '@/utils/text';
import { describeLeftOut } from './statementWords';

function formatPayback(months, isEstimate) {
  if (months === null) {
    return 'No payback';
  }
  const years = months > 24 ? ` (${formatNumber(months / 12, 1)} years)` : '';
  return about(isEstimate, countOf(Math.ceil(months), 'month') + years);
}

/** `payback` is null on a plan without it. */
export default function Payback({
  payback,
  comparison: { premiumMinor, currency },
  isEstimate,
  onEdit,
}) {
  if (!payback) {
    return (
      <UpgradePrompt
        title="Payback"
        message="Upgrade to see when your savings repay the car’s price premium."
      />
    );
  }
  if (payback.needsPrice) {
    return (
      <Panel title="Payback">
        <Caption variant="bodyMedium">
          Some charging has no price yet. Set your price away from home to see
          the payback.
        </Caption>
      </Panel>
    );
  }
  const leftOut = describeLeftOut(payback);
  return (
    <Panel title="Payback">
      {premiumMinor === null ? (
        <ActionButton mode="outlined" onPress={onEdit}>
          Enter the price premium
        </ActionButton>
      ) : (
        <>
          <Text variant="titleLarge">
            {formatPayback(payback.months, isEstimate)}
          </Text>
          <FactLine
            label="Price premium"
            value={formatMoney(premiumMinor, currency)}
          />
        </>
      )}
      <FactLine
        label={
          payback.recordedMonths > 1
            ? `Saved in ${formatNumber(payback.recordedMonths, 1)} months`
            : 'Saved in the first month'
        }
        value={formatMoney(payback.savingsMinor, currency)}
      />
      <FactLine
        label="Monthly average"
        value={formatMoney(payback.monthlyMinor, currency)}
      />
      {leftOut && <Caption>{leftOut}</Caption>}
    </Panel>
  );
}
