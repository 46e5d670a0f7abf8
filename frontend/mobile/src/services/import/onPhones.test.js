import fs from 'node:fs';
import { Platform } from 'react-native';
import { cachePath, keptPath } from '@/device/files';
import { SECOND_MS } from '@/utils/time';
import { teslaFiTable, tessieSet } from '@test/imports/exportFiles';
import {
  firstCarsReport,
  importFiles,
  reportOfImport,
} from '@test/imports/importing';
import { SAMPLE_START_MS, sampleReadings } from '@test/imports/sampleHour';
import { sqliteDisk } from '@test/sqliteModule';

const FILES = {
  'first.csv': teslaFiTable(sampleReadings().slice(0, 30)),
  'second.csv': teslaFiTable(sampleReadings().slice(30)),
};
const charging = sampleReadings()[30];
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

test('on iOS, a file outlasts the copy that the picker gave', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await importFiles(FILES, {}, ({ fraction }) => {
    if (fraction > 0) {
      fs.rmSync(keptPath('second.csv'), { force: true });
    }
  });

  expect((await firstCarsReport()).totals.kwh).toBe(30);
  expect(fs.existsSync(cachePath('picked'))).toBe(false);
});

test('on Android, one file at a time is copied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const copies = new Set();

  await importFiles(FILES, {}, ({ step, fraction }) => {
    if (step === 'Reading the files' && fraction > 0) {
      fs.readdirSync(cachePath('picked')).forEach(name => copies.add(name));
    }
  });

  expect((await firstCarsReport()).totals.kwh).toBe(30);
  expect(copies.size).toBe(1);
});

test('a night of charging logged every 5 seconds stays within what Android can read back', async () => {
  const readings = Array.from({ length: 4000 }, (_, step) => ({
    ...charging,
    takenAtMs: SAMPLE_START_MS + step * 5 * SECOND_MS,
    chargerKw: 9,
    rangeKm: 100 + step / 12,
  }));
  let longest = 0;
  sqliteDisk.beforeStatement = (sql, _, file) => {
    if (sql.startsWith('SELECT rowsJson')) {
      longest = file
        .prepare('SELECT MAX(LENGTH(rowsJson)) FROM page')
        .pluck()
        .get();
    }
  };

  const { totals } = await reportOfImport({
    'charging_states.csv': tessieSet([
      { ...readings[0], gear: 'D' },
      ...readings,
    ])['charging_states.csv'],
  });

  expect(totals.kwh).toBeCloseTo(50, 0);
  expect(longest).toBeLessThan(ANDROID_ROW_BYTES);
});
