import { ownerDatabase as db } from '@/repositories/core/database';
import {
  editSession,
  loadStationRanking,
} from '@/services/ledger/chargeLogService';
import { givenPaidPlan, ownerScope, VIN } from '@test/fixtures';
import { billsTable, csvOf, teslaFiTable } from '@test/imports/exportFiles';
import {
  everyRow,
  firstCarsReport,
  importFiles,
  reportOfImport,
} from '@test/imports/importing';
import { sampleReadings } from '@test/imports/sampleHour';
import { undoLastImport } from './undoService';

const munich = {
  at: '2025-05-16T14:15:20+02:00',
  vin: VIN,
  site: 'München, Germany',
};
const ulm = { at: '2025-04-20T09:00:00+02:00', vin: VIN, site: 'Ulm, Germany' };
const FEES = [
  { ...munich, quantity: '31.8170 kwh', total: '12.73' },
  {
    ...munich,
    quantity: '4 min',
    total: '2.00',
    description: 'PARKING : PAYMENT',
  },
  {
    ...ulm,
    quantity: '20.0000 kwh',
    total: 'N/A',
    description: 'CHARGING : NO_CHARGE',
  },
];
const BILLS = { 'bills.csv': billsTable(FEES) };
const LOG = { 'TeslaFi.csv': teslaFiTable(sampleReadings()) };
const EUROS = { currency: 'EUR' };

const SESSIONS = [
  {
    startAt: '2025-04-20T07:00:00.000Z',
    stationName: 'Ulm, Germany',
    kwh: 20,
    cost: 0,
  },
  {
    stationName: 'München, Germany',
    kwh: 31.817,
    cost: 14.73,
    currency: 'EUR',
  },
];

test.each([
  ['after', [LOG, BILLS]],
  ['before', [BILLS, LOG]],
  ['with', [{ ...BILLS, ...LOG }]],
])(
  'bills imported %s the log take over the session that they match, or add one',
  async (_, imports) => {
    await givenPaidPlan();
    for (const files of imports) {
      await importFiles(files, EUROS);
    }

    expect((await firstCarsReport()).chargeSessions).toMatchObject(SESSIONS);
    expect(JSON.stringify(await loadStationRanking(ownerScope))).toMatch(
      /Ulm.*München/,
    );
    expect((await everyRow()).join()).not.toMatch(/The Owner|INVOICE/);
  },
);

test('bills that a spreadsheet saved again are the same bills, alone or beside the original', async () => {
  const resaved = csvOf(
    billsTable(
      FEES.map(fee => ({
        ...fee,
        at: fee.at.replace(/(....)-(..)-(..)T(.....).*/, '$3.$2.$1 $4'),
        quantity: fee.quantity.replace('.', ',').toUpperCase(),
        total: fee.total.replace(/\.(..)/, ',$1 €'),
      })),
    ),
    { delimiter: ';' },
  );
  const answers = { ...EUROS, zone: 'Europe/Berlin' };

  expect(
    (await reportOfImport({ 'again.csv': resaved }, answers)).chargeSessions,
  ).toMatchObject(SESSIONS);
  expect((await importFiles(BILLS, EUROS)).outcome.isNew).toBe(false);
  expect(
    (await reportOfImport({ ...BILLS, 'again.csv': resaved }, answers))
      .chargeSessions,
  ).toMatchObject(SESSIONS);
});

test('a refund lowers the cost and adds no energy', async () => {
  const refund = {
    ...munich,
    quantity: '10.0000 kwh',
    total: '-4.00',
    description: 'CHARGING : CREDIT',
  };
  const { chargeSessions } = await reportOfImport({
    'bills.csv': billsTable([FEES[0], refund]),
  });

  expect(chargeSessions).toMatchObject([{ kwh: 31.817, cost: 8.73 }]);
});

test('a parking fee with a time of its own is part of the stop before it', async () => {
  const parking = { ...FEES[1], at: '2025-05-16T14:50:00+02:00' };
  const { chargeSessions } = await reportOfImport({
    ...LOG,
    'bills.csv': billsTable([parking, FEES[0]]),
  });

  expect(chargeSessions).toMatchObject([{ kwh: 31.817, cost: 14.73 }]);
});

test('two bills by the minute for one session count its energy once', async () => {
  const { totals } = await reportOfImport({
    ...LOG,
    'bills.csv': billsTable(
      ['14:15', '14:30'].map(time => ({
        ...munich,
        at: `2025-05-16T${time}:00+02:00`,
        quantity: '15 min',
        total: '4.50',
      })),
    ),
  });

  expect(totals).toMatchObject({ kwh: 30, cost: 9 });
});

test('a bill by the minute takes its session’s energy, and one that has no session is reported', async () => {
  const byTheMinute = [munich, ulm].map(stop => ({
    ...stop,
    quantity: '30 min',
    total: '9.00',
  }));
  const { outcome } = await importFiles({
    ...LOG,
    'bills.csv': billsTable(byTheMinute),
  });

  expect((await firstCarsReport()).chargeSessions).toMatchObject([
    { kwh: 30, cost: 9 },
  ]);
  expect(outcome.unmatchedBillCount).toBe(1);
});

test('undoing bills gives the session back to the car', async () => {
  const before = await reportOfImport(LOG);
  await importFiles(BILLS);

  await undoLastImport(() => {});

  expect(await firstCarsReport()).toEqual(before);
});

test('undoing keeps a bill whose cost the owner has corrected', async () => {
  await importFiles(BILLS);
  const { id } = await db.first('SELECT id FROM charge_session WHERE kwh = 20');
  const values = { cost: 5, currency: 'USD' };
  await editSession(ownerScope, id, { values, changes: values });

  await undoLastImport(() => {});

  expect((await firstCarsReport()).chargeSessions).toMatchObject([
    { kwh: 20, cost: 5 },
  ]);
});
