import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FactLine from '@/components/common/FactLine';
import UpgradePrompt from '@/components/common/UpgradePrompt';
import { formatMoney } from '@/utils/money';
import { countOf, formatNumber } from '@/utils/text';
import { describeOmissions } from './statementWords';

function formatPayback(months) {
  if (months === null) {
    return 'No payback';
  }
  const years = months > 24 ? ` (${formatNumber(months / 12, 1)} years)` : '';
  return countOf(Math.ceil(months), 'month') + years;
}

/** `payback` is null on a plan without it. */
export default function Payback({
  payback,
  comparison: { premiumMinor, currency },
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
  const omissions = describeOmissions(payback);
  return (
    <Panel title="Payback">
      {premiumMinor === null ? (
        <ActionButton mode="outlined" onPress={onEdit}>
          Enter the price premium
        </ActionButton>
      ) : (
        <>
          <Text variant="titleLarge">{formatPayback(payback.months)}</Text>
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
      {omissions ? <Caption>{omissions}</Caption> : null}
    </Panel>
  );
}
