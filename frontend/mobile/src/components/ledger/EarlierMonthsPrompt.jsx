import UpgradePrompt from '@/components/common/UpgradePrompt';

export default function EarlierMonthsPrompt() {
  return (
    <UpgradePrompt
      title="Earlier months are kept"
      message="The free plan shows the current month. Upgrade to see them all."
    />
  );
}
