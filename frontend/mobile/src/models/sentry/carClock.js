import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { DAY_AND_MONTH, utcFormat } from '@/utils/time';

// The car writes its local time with no zone. It is held and shown as if it were UTC,
// so that the phone's own zone and summer time never shift it.
dayjs.extend(utc);

const STAMP = /(\d{4}-\d\d-\d\d)[_T](\d\d)[-:](\d\d)(?:[-:](\d\d))?/;

/** The time in a name or in `event.json`, or null. The oldest names have no seconds. */
export function readStamp(text) {
  const [, date, hour, minute, second = '00'] = STAMP.exec(text) ?? [];
  return (date && Date.parse(`${date}T${hour}:${minute}:${second}Z`)) || null;
}

export const formatCarDay = utcFormat({
  ...DAY_AND_MONTH,
  weekday: 'short',
  year: 'numeric',
});
export const formatCarMinute = utcFormat({ timeStyle: 'short' });
export const formatCarSecond = utcFormat({ timeStyle: 'medium' });
