import Notice from '@/components/common/Notice';
import useNow from '@/hooks/common/useNow';
import { SECOND_MS } from '@/utils/time';

export default function WakeProgress({ startedAtMs }) {
  const waitedMs = Math.max(0, useNow(SECOND_MS) - startedAtMs);

  return (
    <Notice
      icon="alarm"
      title="Waking the car…"
      message={`${Math.round(waitedMs / SECOND_MS)} s so far. It can take a minute.`}
    />
  );
}
