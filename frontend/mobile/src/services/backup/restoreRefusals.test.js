import fs from 'node:fs';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { Platform } from 'react-native';
import { LIMITS, locateBackup } from '@/models/backup/archive';
import { MANIFEST_FILE } from '@/models/backup/manifest';
import {
  alterBackup,
  offerFile,
  ownerData,
  restoreFrom,
  takeBackup,
} from '@test/backups';
import { documentPicker } from '@test/natives/@react-native-documents/picker';
import { givenExpense, givenHistory } from '@test/ownerHistory';
import { restoreBackup } from './restoreService';

const JUNK = Buffer.from('junk');

let zip, backedUp, current;

beforeEach(async () => {
  await givenHistory();
  [zip, backedUp] = [await takeBackup(), await ownerData()];
  await givenExpense({ note: 'Since the backup' });
  current = await ownerData();
});

afterEach(() => jest.restoreAllMocks());

const renamed = rename =>
  Object.fromEntries(
    Object.entries(unzipSync(zip)).map(([file, bytes]) => [
      rename(file),
      bytes,
    ]),
  );
const withFiles = files => () => zipSync({ ...unzipSync(zip), ...files });
const withManifest = change => () =>
  alterBackup(zip, (_, manifest) => change(manifest));
const withSettings = changes => () =>
  alterBackup(zip, files => Object.assign(files['settings.json'], changes));

const withCell = (table, column, value) =>
  alterBackup(zip, (files, { tables }) => {
    const { columns, pages } = tables.find(({ name }) => name === table);
    files[pages[0].file][0][columns.indexOf(column)] = value;
  });

async function expectRefusal(bytes, message) {
  const confirm = jest.fn(() => true);
  await expect(restoreFrom(bytes, confirm)).rejects.toThrow(message);
  expect(confirm).not.toHaveBeenCalled();
  expect(await ownerData()).toEqual(current);
}

test.each([
  ['an empty file', () => '', 'not a zip'],
  ['a text file', () => 'date,amount\n'.repeat(50), 'not a zip'],
  ['a cut-off zip', () => zip.subarray(0, zip.length - 40), 'cut off'],
  [
    'another app’s zip',
    () => zipSync({ 'manifest.json': JUNK }),
    'no EV Telemetry backup',
  ],
  [
    'two backups',
    () => zipSync({ a: unzipSync(zip), b: unzipSync(zip) }),
    'more than one',
  ],
  [
    'a newer version, whatever its form',
    withFiles({ [MANIFEST_FILE]: Buffer.from('{"schemaVersion": 999}') }),
    'newer version',
  ],
  ...['../x', 'photos/../../x', '..\\x', '/x', 'C:\\x'].map(path => [
    `the path ${path}`,
    withFiles({ [path]: JUNK }),
    'leads out of its folder',
  ]),
  [
    'a listed photo outside the folder',
    withManifest(({ photos }) => (photos[0].file = 'photos/../x.png')),
    'list of contents',
  ],
  [
    'a file that unpacks to too much',
    () => withFiles({ big: new Uint8Array(LIMITS.fileBytes + 1) })(),
    '20 MB',
  ],
  [
    'a missing photo',
    () => zipSync(renamed(file => file.replace('scratch', 'other'))),
    'photos/scratch.png is missing',
  ],
  [
    'a changed photo',
    withFiles({ 'photos/scratch.png': JUNK }),
    'photos/scratch.png has changed',
  ],
  [
    'a changed page',
    withFiles({ 'records/trip-1.json': Buffer.from('[]') }),
    'records/trip-1.json has changed',
  ],
  [
    'a manifest that is no JSON',
    withFiles({ [MANIFEST_FILE]: JUNK }),
    'cannot be read',
  ],
  [
    'a manifest of null',
    withFiles({ [MANIFEST_FILE]: Buffer.from('null') }),
    'list of contents',
  ],
  [
    'a missing table',
    withManifest(({ tables }) => tables.pop()),
    'list of contents',
  ],
  [
    'an unknown table',
    withManifest(({ tables }) => (tables[0].name = 'sqlite_master')),
    'list of contents',
  ],
  [
    'an unknown column',
    withManifest(({ tables }) => (tables[0].columns[1] = 'x) SELECT 1; --')),
    'unknown column',
  ],
  [
    'a missing page',
    withManifest(({ tables }) => tables[1].pages.pop()),
    'missing or doubled',
  ],
  [
    'a short row',
    () => alterBackup(zip, files => files['records/trip-1.json'][0].pop()),
    'not a list of rows',
  ],
  [
    'settings too long to store',
    withSettings({ hud: { themeId: 'x'.repeat(1e5) } }),
    'settings are not valid',
  ],
  [
    'a name too long to store',
    () => withCell('vehicle', 'displayName', 'x'.repeat(1e5)),
    'no valid displayName',
  ],
  ['no units', withSettings({ units: null }), 'settings are not valid'],
  [
    'a sign for a currency',
    withSettings({ currency: '€' }),
    'settings are not valid',
  ],
  [
    'HUD choices of null',
    withSettings({ hud: null }),
    'settings are not valid',
  ],
  [
    'half a comparison',
    withSettings({ statement: { currency: 'USD' } }),
    'settings are not valid',
  ],
])('refuses %s before it asks, and changes nothing', (_, make, message) =>
  expectRefusal(make(), message),
);

test.each([
  ['vehicle', 'id', '7SAYGDEE0RF482913/wake_up'],
  ['vehicle', 'isDemo', 1],
  ['vehicle', 'displayName', null],
  ['vehicle', 'displayName', { a: 1 }],
  ['snapshot', 'rangeKm', 'far'],
  ['snapshot', 'takenAtMs', 9e15],
  ['latest_reading', 'reading', '{"cut":'],
  ['latest_reading', 'reading', '{}'],
  ['latest_reading', 'reading', 'null'],
  ['car_state', 'carState', 'flying'],
  ['tire_alert', 'tirePsi', '{}'],
  ['trip', 'startLat', 91],
  ['charge_session', 'currency', null],
  ['expense', 'currency', 'dollars'],
  ['expense', 'date', '2026-02-30'],
  ['expense', 'category', 'snacks'],
  ['ledger_mark', 'counter', '7'],
  ['inspection_item', 'photoName', '../owner.db'],
])('refuses a row of %s whose %s is %j', (table, column, value) =>
  expectRefusal(
    withCell(table, column, value),
    `row 1 of records/${table}-1.json has no valid ${column}`,
  ),
);

test('refuses a row that breaks a constraint of the schema', () =>
  expectRefusal(
    withCell('inspection_item', 'itemNo', 137),
    'a row of its inspection_item table is not valid',
  ));

test('refuses a file past the size limit without copying it', async () => {
  offerFile(zip);
  fs.truncateSync(documentPicker.file, LIMITS.totalBytes + 1);
  const copying = jest.spyOn(fs, 'copyFileSync');

  await expect(restoreBackup(jest.fn(), jest.fn())).rejects.toThrow(
    'the limit is 2 GB',
  );
  expect(copying).not.toHaveBeenCalled();
});

test.each([
  [20_000, { size: 1 }, '20,000 files'],
  [101, { size: LIMITS.fileBytes }, '2 GB'],
  [1, { size: 1, isEncrypted: true }, 'has a password'],
])('refuses a list of %d entries of %j', (length, entry, message) => {
  const entries = Array.from({ length }, (_, index) => ({
    ...entry,
    path: `file-${index}`,
  }));
  expect(() =>
    locateBackup([{ path: MANIFEST_FILE, size: 1 }, ...entries]),
  ).toThrow(message);
});

test('a flipped bit is refused or harmless, and never alters a record', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(999), fc.nat(7), async (thousandths, bit) => {
      await givenExpense();
      const before = await ownerData();
      const bytes = Buffer.from(zip);
      // eslint-disable-next-line no-bitwise
      bytes[Math.floor((thousandths / 1000) * zip.length)] ^= 2 ** bit;

      const restored = await restoreFrom(bytes).catch(() => false);
      expect(await ownerData()).toEqual(restored ? backedUp : before);
    }),
    { seed: 5, numRuns: 40, unbiased: true },
  ));

describe.each(['ios', 'android'])(
  'on %s, a backup opens after being zipped again',
  platform => {
    test.each([
      [
        'by the Finder',
        () => ({
          'Säkerhet 2': {
            ...unzipSync(zip),
            '.DS_Store': JUNK,
            'photos/.DS_Store': JUNK,
          },
          '__MACOSX/Säkerhet 2': renamed(file =>
            file.replace(/[^/]+$/, '._$&'),
          ),
        }),
      ],
      [
        'by Explorer, in two folders',
        () => ({
          backup: { backup: { ...unzipSync(zip), 'photos/Thumbs.db': JUNK } },
        }),
      ],
      [
        'by PowerShell, with backslashes',
        () => renamed(file => `backup/${file}`.replaceAll('/', '\\')),
      ],
      [
        'with its manifest saved by Notepad',
        () => {
          const files = unzipSync(zip);
          const text = `\uFEFF${Buffer.from(files[MANIFEST_FILE])}`;
          return {
            ...files,
            [MANIFEST_FILE]: Buffer.from(text.replaceAll('\n', '\r\n')),
          };
        },
      ],
    ])('%s', async (_, files) => {
      jest.replaceProperty(Platform, 'OS', platform);
      await restoreFrom(zipSync(files()));
      expect(await ownerData()).toEqual(backedUp);
    });
  },
);
