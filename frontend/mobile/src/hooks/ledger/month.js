import { useState } from 'react';
import useNow from '@/hooks/common/useNow';
import { monthOf, shiftMonth } from '@/utils/month';
import { MINUTE_MS } from '@/utils/time';

/** The month on show, which starts as the current one. */
export function useMonth() {
  const [offset, setOffset] = useState(0);
  return {
    month: shiftMonth(monthOf(useNow(MINUTE_MS)), offset),
    isCurrent: offset === 0,
    step: count => setOffset(Math.min(0, offset + count)),
  };
}
