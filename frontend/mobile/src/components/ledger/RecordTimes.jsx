import { Text } from 'react-native-paper';
import useNow from '@/hooks/common/useNow';
import { describeTimes, isEstimate } from '@/models/ledger/trips/origin';
import { formatDuration } from '@/utils/time';

/** When a trip or session was and, unless its times are only a window, how long it took. */
export default function RecordTimes({ record }) {
  const times = describeTimes(record, useNow());
  return (
    <Text variant="titleMedium">
      {isEstimate(record)
        ? times
        : `${times} · ${formatDuration(record.endAtMs - record.startAtMs)}`}
    </Text>
  );
}
