// A month is text such as "2026-10", in the phone's time zone. Months compare as text does.
import dayjs from 'dayjs';
import { localFormat } from './time';

/** The month of a time in ms, or of a date such as "2026-10-25". */
export const monthOf = when => dayjs(when).format('YYYY-MM');

export const shiftMonth = (month, count) =>
  monthOf(dayjs(month).add(count, 'month'));

const formatMonthAndYear = localFormat({ month: 'long', year: 'numeric' });

export const formatMonth = month => formatMonthAndYear(dayjs(month).valueOf());

export const monthPeriod = month => ({
  fromMs: dayjs(month).valueOf(),
  untilMs: dayjs(shiftMonth(month, 1)).valueOf(),
});

export const ALL_TIME = { fromMs: -1, untilMs: Number.MAX_SAFE_INTEGER - 1 };
