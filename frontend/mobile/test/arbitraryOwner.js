import fc from 'fast-check';
import { photoStore } from '@/device/photoStore';
import { cursorOf, enterReading, openBook } from '@/models/ledger/fold';
import { mergeLatest } from '@/models/status/latestReading';
import { perWheel, WHEELS } from '@/models/status/reading';
import { BACKED_UP_TABLES } from '@/models/storage/tables';
import { ownerDatabase as db } from '@/repositories/core/database';
import { saveSettings } from '@/services/settings/settingsService';
import { aReading, rowWrites, VIN } from './fixtures';

const anyOf = fc.constantFrom;
const json = arbitrary => arbitrary.map(value => JSON.stringify(value));
const between = (min, max) => fc.double({ min, max, noNaN: true });

const text = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  anyOf('', '007', 'null', '=1+1', "'); DROP TABLE trip; --", 'a,"b"\r\nc'),
);
const time = fc.integer({ min: 0, max: Date.UTC(2300, 0) });
const currency = anyOf('USD', 'JPY', 'KWD');
const pressures = fc.record(perWheel(() => fc.option(between(1, 60))));
const observation = fc.record({
  atMs: time,
  countedKwh: between(0, 100),
  ...Object.fromEntries(
    ['odometerKm', 'rangeKm', 'lat', 'lng'].map(name => [
      name,
      fc.option(between(0, 90)),
    ]),
  ),
});

function chargingCursorAt(atMs) {
  const book = openBook({ vehicleId: VIN, geofences: [] });
  enterReading(book, aReading(atMs));
  return cursorOf(book).charging;
}

const BY_TYPE = {
  TEXT: text,
  INTEGER: fc.integer({ min: 0, max: 2 ** 40 }),
  REAL: between(-1e6, 1e6),
};

// Matched against "table.column".
const BY_NAME = [
  [/^vehicle\.id$|\.vehicleId$/, anyOf(VIN, '5YJ3E1EA0PF731052')],
  [/\.isDemo$/, anyOf(0)],
  [/(\.at|At|since)Ms$/, time],
  [/(lat|lng)$/i, between(-90, 90)],
  // The first release stored whatever number the car sent.
  [/\.(chargerKw|odometerKm|recordedKm)$/, anyOf(11, 1e16, 2 ** 64 - 1)],
  [/\.currency$/, currency],
  [/\.carState$/, anyOf('online', 'asleep', 'offline')],
  [
    /\.(reading|replacedReading)$/,
    json(
      fc
        .tuple(time, pressures)
        .map(([atMs, tirePsi]) =>
          mergeLatest(
            mergeLatest(null, aReading(0)),
            aReading(atMs, { tirePsi }),
          ),
        ),
    ),
  ],
  [/^car_request\.kind$/, anyOf('state', 'data', 'wake')],
  [/\.kind$/, anyOf('slowLeak', 'low')],
  [/\.wheel$/, anyOf(...WHEELS)],
  [/tirePsi$/i, json(pressures)],
  [/\.source$/, anyOf('readings', 'gap', 'manual')],
  [/\.(siteType|type)$/, anyOf('home', 'public')],
  // The running totals take a name's first spelling, which would depend on the order of the rows.
  [/\.(geofenceId|stationName)$/, text.map(name => name.toLowerCase())],
  [/^new_range\.rangeKm$/, between(160, 1120)],
  [/\.radiusM$/, fc.integer({ min: 50, max: 1000 })],
  [/\.date$/, time.map(ms => new Date(ms).toISOString().slice(0, 10))],
  [/\.category$/, anyOf('charging', 'tires', 'other')],
  [/^ledger_mark\.(odometer|counter)$/, json(observation)],
  [/^ledger_mark\.charging$/, json(time.map(chargingCursorAt))],
  [/\.recorded\w+Ms$/, time],
  [/\.basis$/, anyOf('counter', 'partial', 'balance')],
  [/\.placedBy$/, anyOf('owner', 'guess')],
  [
    /\.samples$/,
    json(
      fc.array(fc.record({ atS: between(0, 30), speedKmh: between(0, 100) })),
    ),
  ],
  [/\.periods$/, json(fc.array(fc.record({ fromMs: time, untilMs: time })))],
  [/\.billFingerprints$/, json(fc.array(text))],
  [/\.snapshotTimes$/, json(fc.array(time))],
  [
    /\.points$/,
    json(
      fc.array(
        fc.tuple(
          fc.nat(),
          between(-90, 90),
          between(-180, 180),
          fc.option(fc.nat(250)),
        ),
      ),
    ),
  ],
  [/\.itemNo$/, fc.integer({ min: 1, max: 136 })],
  [/\.status$/, anyOf('pass', 'fail', 'na')],
  [/\.photoName$/, anyOf('a.jpg', 'b.png')],
];

const BOTH_OR_NEITHER = {
  tire_alert: ['resolvedAtMs', 'resolvedTirePsi'],
  charge_session: ['costMinor', 'currency'],
};

function rowsOf({ name: table, columns }) {
  const cells = Object.entries(columns).map(([name, { sqlType, required }]) => {
    const value =
      BY_NAME.find(([pattern]) => pattern.test(`${table}.${name}`))?.[1] ??
      BY_TYPE[sqlType];
    // A cursor without `charging` is of version 1, and a restore would balance its history.
    return [name, required || name === 'charging' ? value : fc.option(value)];
  });
  const [one, other] = BOTH_OR_NEITHER[table] ?? [];
  return fc.array(
    fc
      .record(Object.fromEntries(cells))
      .filter(row => (row[one] === null) === (row[other] === null)),
    { maxLength: 4 },
  );
}

/** Any owner's `{tables, photos, settings}`. The rows follow the schema, so a new column is covered at once. */
export const arbitraryOwner = () =>
  fc.record({
    tables: fc.tuple(...BACKED_UP_TABLES.map(rowsOf)),
    photos: fc.dictionary(
      anyOf('a.jpg', 'b.png', 'c.jpg'),
      fc.uint8Array({ maxLength: 300 }),
    ),
    settings: fc.record({
      units: fc.record({
        distance: anyOf('km', 'mi'),
        temperature: anyOf('C', 'F'),
        pressure: anyOf('psi', 'bar', 'kPa'),
      }),
      currency,
      hud: anyOf({}, { themeId: 'scope', warnAboveKmh: 112.65408 }),
      statement: fc.oneof(
        anyOf({}),
        fc.record({
          gasPricePerL: between(0.1, 9),
          compareLPer100km: between(1, 50),
          premiumMinor: fc.option(fc.nat()),
          currency,
        }),
      ),
      activeVehicleId: anyOf(null, VIN),
      vehiclePinned: fc.boolean(),
      withoutCar: anyOf(true),
    }),
  });

/** Puts an `arbitraryOwner`'s data in place of whatever the phone holds. */
export async function becomeOwner({ tables, photos, settings }) {
  await db.erase();
  await db.commit(() =>
    tables.flatMap((rows, index) => rowWrites(BACKED_UP_TABLES[index], rows)),
  );
  await Promise.all((await photoStore.list()).map(photoStore.remove));
  for (const [name, bytes] of Object.entries(photos)) {
    await photoStore.write(name, Buffer.from(bytes).toString('base64'));
  }
  await saveSettings(settings);
}
