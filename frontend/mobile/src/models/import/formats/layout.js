import { readHeading } from '../csv/cells';
import { billsLayout } from './teslaBills';
import { teslaFiLayout } from './teslaFi';
import { tessieLayout } from './tessie';

/**
 * What a row of headings says about the rows below it, or null if `cells` are not headings of a known format.
 * - `format`: 'teslaFi', 'tessie', 'tessieSet' (one file of a set) or 'bills'
 * - `time`, `sequence` and those in `car`: headings, as `{index, name}`
 * - `zone`: the zone of its times, if the headings give it
 * - `columns`: the headings of the values that are kept, each with its `field` and `kind`
 * - `problem`: why the rows cannot be read, if so
 */
export function layoutOf(cells) {
  if (cells.length < 2 || !cells.some(cell => /date|time/i.test(cell))) {
    return null;
  }
  const headings = cells.map(readHeading);
  const find = wanted => headings.find(({ key }) => key === wanted);
  const layout = billsLayout(find) || teslaFiLayout(find) || tessieLayout(find);
  return layout ? { car: {}, ...layout, width: cells.length } : null;
}
