import { shuffler } from 'd3-array';
import dayjs from 'dayjs';
import { describeSkipped } from '@/models/import/importWords';
import { seededRandom } from '@/utils/random';
import { DAY_MS } from '@/utils/time';
import {
  csvOf,
  SECRET_TOKEN,
  teslaFiTable,
  tessieSet,
  tessieTable,
} from '@test/imports/exportFiles';
import {
  firstCarsReport,
  importFiles,
  reportOfImport,
} from '@test/imports/importing';
import { loggedReadings } from '@test/imports/loggedDays';
import { sampleReadings } from '@test/imports/sampleHour';
import { draftImport } from './fileReadService';

const table = teslaFiTable(sampleReadings());
const [headings, ...rows] = table;

const spelled = pattern => ms =>
  dayjs(new Date(ms).toISOString().slice(0, 19)).format(pattern);
const dated = (writeTime, startMs) =>
  teslaFiTable(sampleReadings({ startMs }), { writeTime });
const mapCells = change => table.map(row => row.map(change));
const inLocale = locale => cell =>
  typeof cell === 'number'
    ? cell.toLocaleString(locale, { maximumFractionDigits: 8 })
    : cell;

const RESAVED = {
  'semicolons and decimal commas': csvOf(mapCells(inLocale('de')), {
    delimiter: ';',
  }),
  'tabs and spaced thousands': csvOf(mapCells(inLocale('fr')), {
    delimiter: '\t',
  }),
  'quoted thousands': csvOf(mapCells(inLocale('en')), { quotes: true }),
  'a quoted last column': csvOf(
    table.map(row => [...row.slice(2), ...row.slice(0, 2)]),
    { quotes: true },
  ),
  'a byte order mark and bare returns': `\uFEFF${csvOf(table, { newline: '\r' })}`,
  'a title and empty rows': [
    ['My car; May'],
    [],
    headings,
    [],
    ...rows,
    ['', ''],
  ],
  'capitals and padding': mapCells(cell => ` ${cell} `.toUpperCase()),
  'columns in reverse': table.map(row => [...row].reverse()),
  'rows in any order': [
    headings,
    ...shuffler(seededRandom(1).next)([...rows]),
  ].map(row => row.slice(1)),
  'two overlapping files joined': [
    ...table.slice(0, 40),
    ...table.map(row => [...row].reverse()),
  ],
  'serial dates': dated(ms => ms / DAY_MS + 25_569),
  ...Object.fromEntries(
    [
      'M/D/YYYY h:mm:ss A',
      'M/D/YYYY H:mm',
      'DD/MM/YY HH:mm',
      'DD.MM.YYYY HH:mm',
      'YYYY/MM/DD HH:mm:ss',
      'D-MMM-YY HH:mm',
      'MMMM D, YYYY, h:mm\u202fa',
      'YYYY-MM-DDTHH:mm:ss.SSS[Z]',
    ].map(pattern => [`dates as ${pattern}`, dated(spelled(pattern))]),
  ),
};

test.each(Object.keys(RESAVED))(
  'a file with %s gives the same result',
  async form => {
    const expected = await reportOfImport({ 'log.csv': table });

    expect(expected.totals).toMatchObject({ distanceKm: 20, kwh: 30 });
    expect(await reportOfImport({ 'log.csv': RESAVED[form] })).toEqual(
      expected,
    );
  },
);

test('so does a Tessie file with semicolons and decimal commas', async () => {
  const tessie = tessieTable(sampleReadings({ outsideC: -30 }));
  const resaved = tessie.map(row => row.map(inLocale('sv')));

  expect(
    await reportOfImport({ 'log.csv': csvOf(resaved, { delimiter: ';' }) }),
  ).toMatchObject({
    latest: { outsideC: -30 },
    totals: { distanceKm: 20, kwh: 30 },
  });
});

test('pressures with a comma and three decimals are not thousands', async () => {
  const { latest } = await reportOfImport({
    'tires.csv':
      'Timestamp (AEST);Rear Left Tire Pressure (Bar)\n16.05.2025 12:00;2,925',
  });

  expect(latest).toMatchObject({
    takenAt: '2025-05-16T02:00:00.000Z',
    tirePsi: { rl: expect.closeTo(42.4, 1) },
  });
});

describe('dates that read both ways', () => {
  const noonMs = Date.UTC(2025, 3, 5, 12);
  const dayFirst = spelled('DD/MM/YYYY HH:mm');
  const firstDay = async () =>
    (await firstCarsReport()).snapshots[0].takenAt.slice(0, 10);

  test.each([
    ['dayFirst', '2025-04-05'],
    ['monthFirst', '2025-05-04'],
  ])('are a question, and %s gives %s', async (dateOrder, day) => {
    const { preview } = await importFiles(
      { 'log.csv': dated(dayFirst, noonMs) },
      { dateOrder },
    );

    expect(preview.unclearDay.date).toBe('05/04/2025');
    expect(await firstDay()).toBe(day);
  });

  test.each([
    ['its name', 'TeslaFi42025.csv', noonMs],
    ['a passing midnight', 'log.csv', Date.UTC(2025, 3, 5, 23, 30)],
  ])('are settled by %s', async (_, name, startMs) => {
    const { preview } = await importFiles({ [name]: dated(dayFirst, startMs) });

    expect(preview.unclearDay).toBeUndefined();
    expect(await firstDay()).toBe('2025-04-05');
  });
});

test('bad rows are named with their file and line, and the rest are imported', async () => {
  const lines = csvOf(table).split('\r\n');
  const withCell = (line, name, cell) =>
    (lines[line - 1] = rows[line - 2]
      .with(headings.indexOf(name), cell)
      .join());
  withCell(6, 'odometer', '12 apples');
  withCell(8, 'Date', '2025-02-30 10:00:00');
  withCell(10, 'Date', '2099-05-16 10:00:00');
  withCell(12, 'Date', SECRET_TOKEN);
  withCell(14, 'display_name', '"Juniper');
  withCell(16, 'display_name', 'Juniper, the car');
  lines[60] = lines[60].slice(0, lines[60].indexOf('7468') + 2);

  const { preview } = await importFiles({ 'may.csv': lines.join('\r\n') });

  expect(describeSkipped(preview.skipped)).toEqual([
    'may.csv, line 6: odometer “12 apples” is not a number.',
    'may.csv, line 8: Date “2025-02-30” is not a day from 2008 to today.',
    'may.csv, line 10: Date “2099-05-16” is not a day from 2008 to today.',
    'may.csv, line 12: Date is not a date and time.',
    'may.csv, line 14: It has 4 cells under 28 headings.',
    'may.csv, line 16: It has 29 cells under 28 headings.',
    'may.csv, line 61: It has 26 cells under 28 headings.',
  ]);
  expect((await firstCarsReport()).totals).toMatchObject({
    distanceKm: 20,
    kwh: 30,
  });
});

test('lines are counted across chunks and cells of several lines', async () => {
  const long = teslaFiTable(loggedReadings(3), { wide: true });
  long[1][100] = 'two\r\nlines';
  long[4000][1] = 'noon';

  const { preview } = await importFiles({ 'log.csv': long });

  const [{ emptyRowCount, badRows }] = preview.skipped;
  expect(badRows.named).toMatchObject([{ line: 4002 }]);
  expect(preview.cars[0].readingCount + emptyRowCount).toBe(3 * 24 * 60 - 1);
});

test('a cell of several lines may lie across two chunks, beside a stray quotation mark', async () => {
  const note = 'a line, and\r\n'.repeat(1000);
  const noted = csvOf(table.map((row, at) => [at ? note : 'Notes', ...row]));

  const { preview } = await importFiles({ 'log.csv': `${noted}"cut, off` });

  expect(preview.cars[0].readingCount).toBe(60);
  expect(preview.skipped[0].badRows).toMatchObject({
    count: 1,
    named: [{ line: 2 + 60 * 1001 }],
  });
});

test.each(['(3.5)', '3.5-', '\u22123,5'])('%s is below zero', async cell => {
  const { latest } = await reportOfImport({
    'climate.csv': `Timestamp (UTC);Outside Temp (°C)\n2025-05-16 12:00;${cell}`,
  });

  expect(latest.outsideC).toBe(-3.5);
});

test('a file that cannot be used says why, and holds up no other', async () => {
  const [tessieHeadings, ...tessieRows] = tessieTable(sampleReadings());
  const { preview } = await importFiles({
    'empty.csv': '',
    'headings.csv': [headings],
    'export.zip': Buffer.from('PK\x03\x04\0\0'),
    'battery_states.csv': tessieSet(sampleReadings())['battery_states.csv'],
    'leagues.csv': [
      tessieHeadings.map(name => name.replace('(mi)', '(leagues)')),
      ...tessieRows,
    ],
    'log.csv': table,
  });

  expect(describeSkipped(preview.skipped)).toEqual([
    expect.stringMatching(/^empty.csv: It lacks the headings/),
    'headings.csv: It has no rows.',
    expect.stringMatching(/^export.zip: It is not a CSV file/),
    'battery_states.csv: It holds nothing that the app keeps.',
    expect.stringMatching(
      /^leagues.csv: The heading “Battery Range” needs a unit/,
    ),
  ]);
  expect((await firstCarsReport()).snapshots).toHaveLength(12);
});

test('more than the limit is refused before anything is read', async () => {
  const open = jest.fn();
  const files = (count, sizeBytes) =>
    Array(count).fill({ name: 'log.csv', sizeBytes, open });

  await expect(draftImport(() => {}, files(2, 2.6e9))).rejects.toThrow(
    'at most 5 GB',
  );
  await expect(draftImport(() => {}, files(501, 1))).rejects.toThrow(
    'at most 500 files',
  );
  expect(open).not.toHaveBeenCalled();
});
