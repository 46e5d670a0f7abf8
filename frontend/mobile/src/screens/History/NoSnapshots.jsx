import EmptyState from '@/components/common/EmptyState';

export default function NoSnapshots() {
  return (
    <EmptyState
      icon="chart-timeline-variant"
      title="No data yet; open the app while the car is awake."
      message="Each reading is kept on this phone and builds your history."
    />
  );
}
