import { useState } from 'react';
import useNow from '@/hooks/common/useNow';
import { monthOf, shiftMonth } from '@/utils/month';
import { MINUTE_MS } from '@/utils/time';

const isMonth = text => /^\d{4}-(0[1-9]|1[0-2])$/.test(text);

/** The month on show, which starts as `first` or else the current one. */
export function useMonth(first) {
  const current = monthOf(useNow(MINUTE_MS));
  const ifEarlier = month => (isMonth(month) && month < current ? month : null);
  const [earlier, setEarlier] = useState(ifEarlier(first));
  const month = earlier ?? current;
  return {
    month,
    isCurrent: earlier === null,
    step: count => setEarlier(ifEarlier(shiftMonth(month, count))),
  };
}
