import fs from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { disk } from 'react-native-blob-util';
import { shareSheet } from 'react-native-share';
import { newTrip } from '@/models/ledger/trips/trip';
import { ownerDatabase as db } from '@/repositories/core/database';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { enterDemo } from '@/services/demo/demoService';
import { removeVehicle } from '@/services/garage/garageService';
import { forgetPlan } from '@/services/plan/billingService';
import { saveSettings } from '@/services/settings/settingsService';
import { DAY_MS, MINUTE_MS } from '@/utils/time';
import { lastSharedPaths, restoreFrom, takeBackup } from '@test/backups';
import { aReading, givenOwner, givenPaidPlan, VIN } from '@test/fixtures';
import { givenExpense, givenHistory, HISTORY_END_MS } from '@test/ownerHistory';
import { exportCsv } from './csvExportService';

async function exportedTexts() {
  await exportCsv(() => {});
  return Object.fromEntries(
    lastSharedPaths().map(file => [
      path.basename(file, '.csv'),
      fs.readFileSync(file, 'utf8'),
    ]),
  );
}

const rowsIn = text =>
  Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;
const exported = async name => rowsIn((await exportedTexts())[name]);

const aTrip = (start, distanceKm) =>
  newTrip({
    id: start,
    vehicleId: VIN,
    startAtMs: Date.parse(start),
    endAtMs: Date.parse(start) + MINUTE_MS,
    distanceKm,
    source: 'manual',
  });

test('shares one file for each entity', async () => {
  await givenHistory();
  const texts = await exportedTexts();

  expect(shareSheet.opened[0].type).toBe('text/csv');
  expect(
    Object.fromEntries(
      Object.entries(texts).map(([name, text]) => [name, rowsIn(text).length]),
    ),
  ).toEqual({
    vehicles: 1,
    snapshots: 3,
    tire_alerts: 2,
    trips: 1,
    charge_sessions: 1,
    geofences: 1,
    expenses: 1,
    launch_runs: 1,
    inspections: 136,
    statement_settings: 1,
  });
  expect(rowsIn(texts.charge_sessions)[0]).toMatchObject({
    car: 'Juniper',
    vin: VIN,
    energy_kwh: '20',
    cost: '3',
    currency: 'USD',
    site_type: 'home',
  });
  expect(rowsIn(texts.inspections)[19]).toMatchObject({
    car: 'White Model Y',
    item_no: '20',
    status: 'fail',
    note: 'Scratch',
  });
});

test('writes UTF-8 that Excel recognizes, and quotes what needs it', async () => {
  await givenOwner({ displayName: 'Blåbær ⚡' });
  await givenExpense({ id: 'e1', note: 'Two "winter", one\nspare' });
  await givenExpense({
    id: 'e2',
    note: 'a;=b',
    amountMinor: 1500,
    currency: 'JPY',
  });

  expect((await exportedTexts()).expenses.split('\r\n')).toEqual([
    '\uFEFFcar,vin,date,category,amount,currency,note,id',
    `Blåbær ⚡,${VIN},2026-03-02,service,123.45,USD,"Two ""winter"", one\nspare",e1`,
    `Blåbær ⚡,${VIN},2026-03-02,service,1500,JPY,"a;=b",e2`,
    '',
  ]);
});

test.each([
  '=1+1',
  '+49 30 1234',
  '-5',
  '@SUM(A1)',
  '\t=1',
  ' =1',
  '=1+1\nsecond line',
])('the text %j stays text', async note => {
  await givenOwner({ displayName: note });
  await givenExpense({ note });
  expect((await exported('expenses'))[0]).toMatchObject({
    car: `'${note}`,
    note: `'${note}`,
  });
});

test('negative numbers stay numbers, and what is unknown stays empty', async () => {
  await givenHistory();
  expect((await exported('snapshots'))[0]).toMatchObject({
    taken_utc: '2026-03-02T12:00:00.000Z',
    outside_c: '-7.5',
    latitude_deg: '-33.8688',
    locked: '',
    sentry_on: 'false',
    charger_kw: '',
  });
});

test('2.9 bar is 42.1 psi after storage, backup, restore and export', async () => {
  await givenHistory();
  const zip = await takeBackup();
  await db.erase();
  await restoreFrom(zip);
  expect((await exported('snapshots'))[0].front_left_psi).toBe('42.1');
});

test.each([
  ['bar', { front_left_bar: '2.9' }],
  ['kPa', { front_left_kpa: '290' }],
])(
  'headings and values follow the owner’s units, with %s',
  async (pressure, tire) => {
    await givenHistory();
    await saveSettings({
      units: { distance: 'mi', temperature: 'F', pressure },
    });
    expect((await exported('snapshots'))[0]).toMatchObject({
      range_mi: '211.888',
      outside_f: '18.5',
      ...tire,
    });
  },
);

test('the free plan exports every trip, also across a change of the clocks, but none that others cover', async () => {
  await givenOwner();
  const starts = [
    '2019-01-01T00:00:00.000Z',
    '2026-09-30T23:30:00.000Z',
    '2026-10-25T00:30:00.000Z',
    '2026-10-25T01:30:00.000Z',
  ];
  await db.commit(() =>
    tripRepository.saveAll([
      aTrip('2026-10-02T00:00Z', 0),
      ...starts.map(start => aTrip(start, 12)).reverse(),
    ]),
  );

  expect((await exported('trips')).map(trip => trip.start_utc)).toEqual(starts);
});

test('after a plan lapses, and while the demo shows, it holds each snapshot of each own car once', async () => {
  const vins = ['5YJ3E1EA0PF731052', VIN];
  await givenPaidPlan();
  const readings = [];
  for (const id of vins) {
    await givenOwner({ id });
    readings.push(
      ...Array.from({ length: 1250 }, (_, day) =>
        aReading(HISTORY_END_MS + (day - 1250) * DAY_MS, { vehicleId: id }),
      ),
    );
  }
  await db.commit(() => snapshotRepository.saveAll(readings));
  await forgetPlan();
  await enterDemo();
  const texts = await exportedTexts();

  expect(
    rowsIn(texts.snapshots).map(row => [row.vin, Date.parse(row.taken_utc)]),
  ).toEqual(readings.map(reading => [reading.vehicleId, reading.takenAtMs]));
  expect(Object.values(texts).join()).not.toContain('DEMO');
});

test('a full disk shares no part of an export', async () => {
  await givenHistory();
  disk.full = true;
  await expect(exportedTexts()).rejects.toThrow(
    'Nothing was exported. This phone’s storage is full',
  );
  expect(shareSheet.opened).toEqual([]);
});

test('deleting a car also deletes the exports and backups that were kept for sharing', async () => {
  await givenHistory();
  await exportCsv(() => {});
  const shared = lastSharedPaths();
  await takeBackup();
  shared.push(...lastSharedPaths());
  expect(shared.filter(fs.existsSync)).toEqual(shared);

  await removeVehicle({ id: VIN, isDemo: false });
  expect(shared.filter(fs.existsSync)).toEqual([]);
});
