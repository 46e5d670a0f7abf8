import { sum } from 'd3-array';
import dayjs from 'dayjs';
import Mustache from 'mustache';
import { countOf } from '@/utils/text';
import { formatDate } from '@/utils/time';
import { STATUS_LABELS } from './checklist';
import { ITEM_ROW, REPORT_PAGE } from './reportTemplate';

const CHARACTERS_PER_LINE = 90;
// A row is kept on one page, unless that could leave much of the page before it empty.
const MOST_UNBROKEN_LINES = 10;

const printedLinesOf = note =>
  sum(
    (note ?? '').split('\n'),
    line => 1 + Math.floor(line.length / CHARACTERS_PER_LINE),
  );

function rowOf(item, photoUris) {
  const photoUri = photoUris.get(item.photoName);
  return {
    ...item,
    statusClass: item.status ?? 'unchecked',
    statusLabel: STATUS_LABELS[item.status] ?? 'Not checked',
    isLong: printedLinesOf(item.note) > MOST_UNBROKEN_LINES,
    photoUri,
    photoRemark: item.photoName && !photoUri && 'The photo’s file is missing.',
  };
}

// A failure's photo is printed once, in the summary.
const asListed = row =>
  row.status === 'fail' && row.photoUri
    ? { ...row, photoUri: null, photoRemark: 'Photo: see the failed items.' }
    : row;

/** The printed report. `photoUris` maps a photo's name to an address that the page can load. */
export function reportDocument(report, photoUris) {
  const day = dayjs(report.createdAtMs).format('YYYY-MM-DD');
  const fileName = ['Inspection', report.vinEnd, day].filter(Boolean).join('-');
  const rowsOf = items => items.map(item => rowOf(item, photoUris));
  const view = {
    ...report,
    fileName,
    date: formatDate(report.createdAtMs),
    failuresHeading:
      report.tally.fail > 0
        ? countOf(report.tally.fail, 'failed item')
        : 'No failed items',
    failures: rowsOf(report.failures),
    sections: report.sections.map(({ title, items }) => ({
      title,
      items: rowsOf(items).map(asListed),
    })),
  };
  return {
    fileName: fileName.replace(/[^\w-]/g, ''),
    title: 'Delivery inspection',
    html: Mustache.render(REPORT_PAGE, view, { itemRow: ITEM_ROW }),
  };
}
