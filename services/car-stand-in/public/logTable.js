import { nameOf } from './carCards.js';

const SHOWN_ROWS = 200;
const DISTURBING_CALLS = ['data', 'wake'];

const log = document.getElementById('log');
const tally = document.getElementById('tally');

const cell = (textContent, className = '') =>
  Object.assign(document.createElement('td'), { textContent, className });

function tableRow({ atMs, kind, vin, status }, cars) {
  const car = cars.find(candidate => candidate.vin === vin);
  const row = document.createElement('tr');
  row.append(
    cell(new Date(atMs).toLocaleTimeString([], { hourCycle: 'h23' })),
    cell(kind, DISTURBING_CALLS.includes(kind) ? 'disturbs' : ''),
    cell(status ?? 'none', status >= 400 ? 'failed' : ''),
    cell(car ? nameOf(car) : '–'),
  );
  return row;
}

function tallyOf(rows) {
  const count = kind =>
    `${rows.filter(row => row.kind === kind).length} ${kind}`;
  return rows.length === 0
    ? 'None yet. Connect a car in the app and its requests appear here.'
    : `${['state', ...DISTURBING_CALLS].map(count).join(' · ')}. Only data and wake calls keep a car from sleeping.`;
}

export function showLog(rows, cars) {
  const shown = log.querySelector('tbody');
  const latest = document.createElement('tbody');
  latest.append(
    ...rows
      .slice(-SHOWN_ROWS)
      .reverse()
      .map(row => tableRow(row, cars)),
  );
  if (!latest.isEqualNode(shown)) {
    shown.replaceWith(latest);
  }
  log.hidden = rows.length === 0;
  tally.textContent = tallyOf(rows);
}
