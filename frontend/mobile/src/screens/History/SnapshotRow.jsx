import RecordRow from '@/components/common/RecordRow';
import { formatPercent } from '@/models/history/historyWords';
import { activityOf } from '@/models/history/snapshotWords';
import { rangeToShowKm } from '@/models/status/reading';
import { formatClock } from '@/utils/time';
import { formatDistance } from '@/utils/units';

export default function SnapshotRow({ snapshot, units, onPress }) {
  const { icon, label } = activityOf(snapshot);
  return (
    <RecordRow
      icon={icon}
      title={formatClock(snapshot.takenAtMs)}
      figure={`${formatPercent(snapshot.socPct)} · ${formatDistance(rangeToShowKm(snapshot), units)}`}
      notes={[label]}
      onPress={onPress}
    />
  );
}
