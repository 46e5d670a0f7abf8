import UpgradePrompt from '@/components/common/UpgradePrompt';
import { useGarage } from '@/hooks/garage';

export default function OlderHistoryPrompt() {
  const { historyDays } = useGarage().allowance;
  return (
    historyDays !== null && (
      <UpgradePrompt
        title={`The free plan shows ${historyDays} days`}
        message="Older snapshots stay on this phone. Upgrade to see them all."
      />
    )
  );
}
