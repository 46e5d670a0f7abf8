import { ownerDatabase as db } from '@/repositories/core/database';
import { loadOwnVehicles } from '@/services/garage/garageService';
import { saveReading } from '@/services/status/readingService';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { givenOwner, VIN } from '@test/fixtures';
import {
  csvOf,
  SECRET_TOKEN,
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

const METRIC = { distance: 'km', temperature: 'C' };
const FORMATS = {
  TeslaFi: readings => ({ 'TeslaFi.csv': teslaFiTable(readings) }),
  'Tessie in miles and PDT': readings => ({
    'tessie.csv': tessieTable(readings, {
      zone: 'PDT',
      offsetMs: -7 * HOUR_MS,
    }),
  }),
  'a Tessie set in km': readings => tessieSet(readings, { units: METRIC }),
};

const isoOf = ms => new Date(ms).toISOString();

test('a week in each format gives the distance, and within 2% the energy, of its readings one by one', async () => {
  const readings = loggedReadings(7);
  await givenOwner();
  for (const reading of readings.filter(
    ({ carState }) => carState === 'online',
  )) {
    await saveReading(reading);
  }
  const live = await firstCarsReport();
  expect(live.totals.kwh).toBeGreaterThan(50);

  for (const filesOf of Object.values(FORMATS)) {
    const { totals, trips, chargeSessions, snapshots } = await reportOfImport(
      filesOf(readings),
    );
    expect(totals.distanceKm).toBeCloseTo(live.totals.distanceKm, 2);
    expect(Math.abs(totals.kwh / live.totals.kwh - 1)).toBeLessThan(0.02);
    expect([trips.length, chargeSessions.length, snapshots.length]).toEqual(
      [live.trips, live.chargeSessions, live.snapshots].map(
        list => list.length,
      ),
    );
  }
});

test.each(Object.keys(FORMATS))(
  '%s is stored in km, °C and UTC',
  async format => {
    const { snapshots, trips, chargeSessions } = await reportOfImport(
      FORMATS[format](sampleReadings()),
    );

    expect(snapshots).toHaveLength(12);
    expect(snapshots[0]).toMatchObject({
      takenAt: expect.stringContaining('2025-05-16T11:50:'),
      odometerKm: expect.closeTo(12_000, 2),
      rangeKm: expect.closeTo(170, 1),
      socPct: 34,
      cabinC: expect.closeTo(21.5, 1),
      climateOn: false,
      locked: true,
      gear: 'P',
      lat: 48.125,
    });
    expect(trips).toMatchObject([
      { distanceKm: expect.closeTo(20, 2), source: 'readings' },
    ]);
    expect(chargeSessions).toMatchObject([{ kwh: 30, source: 'readings' }]);
  },
);

test('the car’s counter gives the battery’s capacity, and energy metered from the charger’s power does not', async () => {
  const capacityIn = async format =>
    (await reportOfImport(FORMATS[format](sampleReadings()))).latest
      .batteryCapKwhEst;

  expect(await capacityIn('TeslaFi')).toBeCloseTo(75, 0);
  expect(await capacityIn('a Tessie set in km')).toBeNull();
});

test('metered energy says that it is an estimate', async () => {
  const basisIn = async format =>
    (await reportOfImport(FORMATS[format](sampleReadings()))).chargeSessions[0]
      .basis;

  expect(await basisIn('TeslaFi')).toBe('counter');
  expect(await basisIn('a Tessie set in km')).toBe('power');
});

test('a set’s last parked position places a later charge, unless the car has moved unseen', async () => {
  const [headings, ...rows] = tessieSet(sampleReadings())['driving_states.csv'];
  const later = tessieSet(
    sampleReadings({
      startMs: SAMPLE_START_MS + 2 * HOUR_MS,
      odometerKm: 12_100,
    }),
  );
  async function latitudeWith(drivingRows) {
    const { snapshots } = await reportOfImport({
      'driving_states.csv': [headings, ...drivingRows],
      'charging_states.csv': later['charging_states.csv'],
    });
    return snapshots.find(({ chargingState }) => chargingState === 'Charging')
      .lat;
  }

  expect(await latitudeWith(rows)).toBeCloseTo(48.28, 2);
  expect(
    await latitudeWith([...rows, later['driving_states.csv'].at(-1)]),
  ).toBeNull();
});

test('two loggers of the same hour count it once', async () => {
  const { totals } = await reportOfImport({
    ...FORMATS.TeslaFi(sampleReadings()),
    ...tessieSet(sampleReadings({ startMs: SAMPLE_START_MS + 3 * MINUTE_MS })),
  });
  expect(totals).toMatchObject({ distanceKm: 20, kwh: 30 });
});

test('Tessie’s one file beside its set gives the car’s own count, and the set’s pressures', async () => {
  const readings = sampleReadings().map(reading => ({
    ...reading,
    chargerKw: reading.chargerKw * 1.1,
  }));
  const { totals, latest } = await reportOfImport({
    ...tessieSet(readings),
    'tessie.csv': tessieTable(readings.slice(1)),
  });

  expect(totals).toMatchObject({ distanceKm: 20, kwh: 30 });
  expect(latest.tirePsi.fl).toBeCloseTo(42, 1);
});

test('a tire file beside a log adds its pressures, and hides none of the log', async () => {
  const earlier = sampleReadings({ startMs: SAMPLE_START_MS - 10 * MINUTE_MS });
  const { totals, latest } = await reportOfImport({
    'tessie.csv': tessieTable(sampleReadings()),
    'tpms_pressure_fl.csv': tessieSet(earlier)['tpms_pressure_fl.csv'],
  });

  expect(totals).toMatchObject({ distanceKm: 20, kwh: 30 });
  expect(latest.tirePsi.fl).toBeCloseTo(42, 1);
});

test('two cars in one file become two cars, also where rows lack the VIN, and no token is kept', async () => {
  const otherVin = '5YJ3E1EA0PF731052';
  const [headings, ...own] = teslaFiTable(sampleReadings());
  const [, ...others] = teslaFiTable(
    sampleReadings({ vehicleId: otherVin, odometerKm: 80_000 }),
    { name: 'Blåbær' },
  );
  others.slice(30).forEach(row => (row[headings.indexOf('vin')] = ''));

  const { preview } = await importFiles({
    'TeslaFi.csv': csvOf([
      headings,
      ...own.flatMap((row, at) => [row, others[at]]),
    ]),
  });

  expect(await loadOwnVehicles()).toMatchObject([
    { id: VIN, displayName: 'Juniper', model: 'Model Y' },
    { id: otherVin, displayName: 'Blåbær', model: 'Model 3' },
  ]);
  expect(
    await db.query('SELECT COUNT(*) AS count FROM snapshot GROUP BY vehicleId'),
  ).toEqual([{ count: 12 }, { count: 12 }]);
  expect(JSON.stringify([preview, await everyRow()])).not.toContain(
    SECRET_TOKEN,
  );
});

describe('a charge through the hour that autumn repeats', () => {
  // New York turned its clocks back at 06:00 UTC.
  const changeAtMs = Date.UTC(2025, 10, 2, 6);
  const startMs = changeAtMs - 80 * MINUTE_MS;
  const readings = sampleReadings().map((reading, step) => ({
    ...reading,
    takenAtMs: startMs + step * 2 * MINUTE_MS,
    chargerKw: reading.chargerKw / 2,
  }));
  const [headings, ...rows] = teslaFiTable(readings, {
    writeTime: ms =>
      isoOf(ms - (ms < changeAtMs ? 4 : 5) * HOUR_MS).slice(0, 19),
  });
  const withoutIds = table => table.map(row => row.slice(1));

  test.each([
    ['as written', withoutIds([headings, ...rows])],
    ['newest first', withoutIds([headings, ...[...rows].reverse()])],
    [
      'sorted by its dates',
      [headings, ...[...rows].sort((a, b) => a[1].localeCompare(b[1]))],
    ],
  ])('keeps both passes in a file %s', async (_, table) => {
    const { snapshots, totals } = await reportOfImport(
      { 'TeslaFi.csv': table },
      { zone: 'America/New_York' },
    );

    expect(snapshots.map(({ takenAt }) => takenAt)).toEqual(
      Array.from({ length: 20 }, (__, at) =>
        isoOf(startMs + at * 6 * MINUTE_MS),
      ),
    );
    expect(totals).toMatchObject({ distanceKm: 20, kwh: 30 });
  });

  test('has no hole where the car woke only in the second pass', async () => {
    const { trips } = await reportOfImport(
      {
        'TeslaFi.csv': teslaFiTable(
          sampleReadings({ startMs: changeAtMs + 50 * MINUTE_MS }),
          { writeTime: ms => isoOf(ms - 5 * HOUR_MS).slice(0, 19) },
        ),
      },
      { zone: 'America/New_York' },
    );

    expect(trips).toMatchObject([
      {
        startAt: expect.stringContaining('T06:5'),
        endAt: expect.stringContaining('T07:1'),
      },
    ]);
  });

  test('is not mixed up in a zone that has no such hour', async () => {
    const after = teslaFiTable([readings.at(-1)], {
      writeTime: () => '2025-11-02 02:05:00',
    })[1];
    const { outcome } = await importFiles({
      'TeslaFi.csv': [headings, ...rows, after],
    });

    expect(outcome.mistimedCount).toBe(20);
    expect((await firstCarsReport()).totals).toMatchObject({
      distanceKm: 20,
      kwh: 30,
    });
  });
});
