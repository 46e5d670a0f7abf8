import { ownerDatabase as db } from '@/repositories/core/database';
import {
  addVehicles,
  loadGarage,
  loadOwnVehicles,
} from '@/services/garage/garageService';
import { deleteSession } from '@/services/ledger/chargeLogService';
import { editTrip } from '@/services/ledger/tripService';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS } from '@/utils/time';
import { givenOwner, ownerScope, VIN } from '@test/fixtures';
import {
  teslaFiTable,
  tessieSet,
  tessieTable,
} from '@test/imports/exportFiles';
import {
  everyRow,
  firstCarsReport,
  importFiles,
  reportOfImport,
} from '@test/imports/importing';
import { loggedReadings } from '@test/imports/loggedDays';
import { SAMPLE_START_MS, sampleReadings } from '@test/imports/sampleHour';
import { notifications } from '@test/natives/@notifee/react-native';
import { loadLastImport, undoLastImport } from './undoService';

const days = loggedReadings(6);
const logOf = readings => ({ 'TeslaFi.csv': teslaFiTable(readings) });
const daysFrom = (first, count) =>
  days.slice(first * 1440, (first + count) * 1440);
const undo = () => undoLastImport(() => {});

async function readLive(readings) {
  for (const reading of readings) {
    await saveReading(reading);
  }
}

/** An owner who has seen those days at a few glances, some of them during a charge. */
async function givenGlances() {
  await db.erase();
  await givenOwner();
  await readLive(
    days
      .filter(({ carState }) => carState === 'online')
      .filter((_, at) => at % 97 === 50)
      .map(reading => ({ ...reading, takenAtMs: reading.takenAtMs + 20_000 })),
  );
}

function expectSameLedger(report, expected) {
  expect(report.totals.distanceKm).toBeCloseTo(expected.totals.distanceKm, 2);
  expect(report.totals.kwh).toBeCloseTo(expected.totals.kwh, 1);
  expect([report.trips.length, report.chargeSessions.length]).toEqual([
    expected.trips.length,
    expected.chargeSessions.length,
  ]);
}

test('history before, between and over what is stored counts once, and the latest reading never goes back', async () => {
  const whole = await reportOfImport(logOf(days));

  const { latest } = await reportOfImport(logOf(daysFrom(5, 1)));
  for (const [first, count] of [
    [0, 1],
    [2, 1],
    [1, 2],
    [0, 6],
  ]) {
    await importFiles(logOf(daysFrom(first, count)));
  }

  const pieced = await firstCarsReport();
  expectSameLedger(pieced, whole);
  expect(pieced.latest).toEqual(latest);
});

test.each([
  ['a log', logOf],
  ['a set with no counter', tessieSet],
])(
  '%s replaces the estimates from a few glances, and keeps snapshots 5 minutes apart',
  async (_, filesOf) => {
    const alone = await reportOfImport(filesOf(days));
    await givenGlances();

    await importFiles(filesOf(days));

    const report = await firstCarsReport();
    const times = report.snapshots.map(({ takenAt }) => Date.parse(takenAt));
    expectSameLedger(report, alone);
    expect(Math.min(...times.slice(1).map((ms, at) => ms - times[at]))).toBe(
      300_000,
    );
  },
);

test('importing on both sides of stored history, and undoing that, leaves its trips and charges as they were', async () => {
  const hourOfDay = day =>
    sampleReadings({
      startMs: SAMPLE_START_MS + day * DAY_MS,
      odometerKm: 12_000 + 20 * day,
    }).map(reading => ({ ...reading, chargerKw: reading.chargerKw * 1.2 }));
  const figuresOf = ({ trips, chargeSessions }) =>
    [...trips, ...chargeSessions].map(({ startAt, endAt, kwh }) =>
      [startAt, endAt, kwh].join(),
    );
  const before = figuresOf(await reportOfImport(tessieSet(hourOfDay(1))));

  await importFiles(tessieSet([...hourOfDay(0), ...hourOfDay(2)]));

  const around = await firstCarsReport();
  expect(around.totals.distanceKm).toBe(60);
  expect(figuresOf(around)).toEqual(expect.arrayContaining(before));
  await undo();
  expect(figuresOf(await firstCarsReport())).toEqual(before);
});

test('the same file twice changes nothing, and leaves the first import to be undone', async () => {
  await importFiles({ 'tessie.csv': tessieTable(sampleReadings()) });
  const stored = await everyRow();

  const { outcome } = await importFiles({
    'tessie.csv': tessieTable(sampleReadings()),
  });

  expect(outcome.isNew).toBe(false);
  expect(await everyRow()).toEqual(stored);
  await undo();
  expect(await everyRow()).toEqual([]);
});

test('an edit and a deletion outlast an import over them', async () => {
  const readings = sampleReadings();
  await givenOwner();
  await readLive([readings[0], readings[24], readings[55]]);
  const { id: tripId } = await db.first('SELECT id FROM trip');
  await editTrip(ownerScope, tripId, { distanceKm: 22 });
  await deleteSession(
    ownerScope,
    (await db.first('SELECT id FROM charge_session')).id,
  );

  await importFiles(logOf(readings));

  const { totals, snapshots } = await firstCarsReport();
  expect(snapshots.length).toBeGreaterThan(3);
  expect(totals).toMatchObject({ distanceKm: 22, kwh: 0 });
});

test('an old leak shows in the snapshots and notifies nobody', async () => {
  const { snapshots, tireAlerts } = await reportOfImport(
    tessieSet(sampleReadings({ tirePsi: { fl: 30, fr: 42, rl: 42, rr: 42 } })),
  );

  expect(snapshots.at(-1).tirePsi.fl).toBeCloseTo(30, 1);
  expect([tireAlerts, notifications.shown]).toEqual([[], []]);
});

test('the log of another car is refused', async () => {
  await givenGlances();
  const stored = await everyRow();
  const other = sampleReadings({
    startMs: days[3000].takenAtMs,
    odometerKm: 90_000,
  });

  await expect(
    importFiles({ 'tessie.csv': tessieTable(other) }),
  ).rejects.toThrow(
    'Nothing was imported. The odometer in these files does not fit what is stored for Juniper.',
  );
  expect(await everyRow()).toEqual(stored);
});

test('a car made from files is not followed until it is linked, and is then the same car', async () => {
  await importFiles({ 'tessie.csv': tessieTable(sampleReadings()) });
  const { vehicle, followed } = await loadGarage();
  expect([vehicle.displayName, followed]).toEqual(['My Tesla', []]);

  await addVehicles([{ id: VIN, displayName: 'Juniper', model: 'Model Y' }], {
    importedAs: { [VIN]: vehicle.id },
  });

  expect((await firstCarsReport()).totals).toMatchObject({
    distanceKm: 20,
    kwh: 30,
  });
  await undo();
  expect(await loadOwnVehicles()).toMatchObject([{ id: VIN }]);
  expect(await firstCarsReport()).toMatchObject({
    latest: null,
    snapshots: [],
    trips: [],
    chargeSessions: [],
  });
});

describe('undoing', () => {
  test('brings back what the glances had shown', async () => {
    await givenGlances();
    const before = await firstCarsReport();
    await importFiles(logOf(days));

    await undo();

    const after = await firstCarsReport();
    expectSameLedger(after, before);
    expect([after.latest, after.snapshots]).toEqual([
      before.latest,
      before.snapshots,
    ]);
    expect(await loadLastImport()).toEqual([]);
  });

  test('keeps what was read and edited since', async () => {
    await importFiles(logOf(sampleReadings()));
    await editTrip(ownerScope, (await db.first('SELECT id FROM trip')).id, {
      distanceKm: 22,
    });
    const later = sampleReadings({
      startMs: SAMPLE_START_MS + DAY_MS,
      odometerKm: 12_020,
    });
    await readLive(later);

    await undo();

    const { latest, snapshots, totals } = await firstCarsReport();
    expect(Date.parse(latest.takenAt)).toBe(later.at(-1).takenAtMs);
    expect(snapshots).toHaveLength(12);
    expect(totals).toMatchObject({ distanceKm: 42, kwh: 30 });
  });
});
