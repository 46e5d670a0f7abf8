import { useState } from 'react';
import Notice from '@/components/common/Notice';
import useNow from '@/hooks/common/useNow';
import { SECOND_MS } from '@/utils/time';

export default function WakeProgress() {
  const nowMs = useNow(SECOND_MS);
  const [startedAtMs] = useState(nowMs);
  const seconds = Math.round((nowMs - startedAtMs) / SECOND_MS);

  return (
    <Notice
      icon="alarm"
      title="Waking the car…"
      message={`${seconds} s so far. It can take a minute.`}
    />
  );
}
