import { pairs } from 'd3-array';
import { DAY_MS } from '@/utils/time';
import { monthInName } from '../formats/teslaFi';
import { DATE_ORDERS } from './writtenTime';

function runsDayByDay(daysMs) {
  const steps = pairs([...new Set(daysMs)].sort((a, b) => a - b));
  return steps.length > 0 && steps.every(([a, b]) => b - a === DAY_MS);
}

/**
 * Whether a file writes the month or the day first, or null if only the owner can tell.
 * `days` are its dates as `readDate` gives them, and `misfits` the rows that are no date in each order.
 */
export function settleDateOrder({ name, format, misfits }, days) {
  if (days.every(day => day.monthFirst === day.dayFirst)) {
    return DATE_ORDERS[0];
  }
  const fewest = Math.min(...DATE_ORDERS.map(order => misfits[order].count));
  const clues = [
    order => misfits[order].count === fewest,
    order =>
      days.every(
        day => new Date(day[order]).getUTCMonth() + 1 === monthInName(name),
      ),
    order => format !== 'bills' && runsDayByDay(days.map(day => day[order])),
  ];
  return (
    clues
      .map(fits => DATE_ORDERS.filter(fits))
      .find(orders => orders.length === 1)?.[0] ?? null
  );
}
