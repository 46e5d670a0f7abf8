import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { readDrive } from './readDrive';

const HEADER = 't_s,speed_mps,accuracy_m\n';

let folder;

beforeEach(() => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'drive-'));
});

afterEach(() => fs.rmSync(folder, { recursive: true }));

const write = (name, text) => fs.writeFileSync(path.join(folder, name), text);

test.each([
  ['plainly', `${HEADER}0.25,12.5,4\n1001.25,,\n`],
  [
    'by a German spreadsheet',
    '\ufeffsep=;\r\nt_s;speed_mps;accuracy_m\r\n0,25;12,5;4\r\n1.001,25;;\r\n;;\r\n',
  ],
  [
    'with a title, quotes and gaps',
    'Drive home, Tuesday\n\n"Accuracy (m)", T_S ,Speed_mps\n4, 0.25 ,1.25e1\n\nNaN,"1,001.25",-1',
  ],
  [
    'with tabs and units, out of order',
    't_s\tspeed_mps\taccuracy_m\tnote\n(s)\tm/s\tm\n# resumed\n1001.25\t\t\tend\n0.25\t12.5\t4\n',
  ],
])('reads fixes saved %s', (_, text) => {
  write('gps.csv', text);
  expect(readDrive(folder)).toEqual({
    fixes: [
      { atMs: 250, speedMps: 12.5, accuracyM: 4 },
      { atMs: 1_001_250, speedMps: null, accuracyM: null },
    ],
    samples: [],
  });
});

test('reads motion, without the rows that lack an axis', () => {
  write('gps.csv', 't_s,speed_mps\n0,0');
  write('imu.csv', 't_s,ax,ay,az,gx,gy,gz\n0.01,1,-2,9.5,,,\n0.02,1,,9.5,,,');
  expect(readDrive(folder).samples).toEqual([
    { atMs: 10, x: 1, y: -2, z: 9.5 },
  ]);
});

test.each([
  ['', 'has no column “t_s”'],
  ['t_s,speed_kmh\n0,1', 'has no column “speed_mps”'],
  [`${HEADER}#REF!,1,4`, 'line 2: t_s is “#REF!”'],
  [HEADER, 'has no rows'],
  [`${HEADER}0,1,4\n1,fast,4`, 'line 3: speed_mps is “fast”'],
  [`${HEADER},1,4`, 'line 2: t_s is “”'],
  [`${HEADER}0,25,12,5,4`, 'line 2: there are more cells than columns'],
  [`${HEADER}0,1,4\n600000,1,4`, 'Give t_s in seconds'],
  ['t_s,speed_mps,lat,lng\n2,1,52,', 'at t_s 2: a position needs both'],
  ['t_s,speed_mps,lat,lng\n2,1,151.2,-33.9', 'lat (-90 to 90)'],
  [Buffer.from(HEADER, 'utf16le'), 'is not UTF-8'],
])('refuses %j', (text, cause) => {
  write('gps.csv', text);
  expect(() => readDrive(folder)).toThrow(cause);
});

const run = (...options) =>
  spawnSync('npm', ['run', '-s', 'replay:drive', '--', folder, ...options], {
    encoding: 'utf8',
  });

test('the command prints a speed for every 0.1 s, empty where there is none', () => {
  expect(run()).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('gps.csv does not exist'),
  });

  write('gps.csv', `${HEADER}0.15,20,4\n10,21,4`);
  const rows = run().stdout.trim().split('\n');
  expect(rows.slice(0, 4)).toEqual([
    't_s,speed_mps',
    '0.0,',
    '0.1,',
    '0.2,20.000',
  ]);
  expect(rows.slice(-2)).toEqual(['9.9,', '10.0,21.000']);
  expect(rows).toHaveLength(102);
});

test('--summary gives the distance and top speed, by positions and the fixes’ own times', () => {
  const rows = Array.from({ length: 161 }, (_, atS) => {
    const fixedS = atS === 80 || atS === 81 ? atS - 32 : atS;
    const speed = atS < 60 ? 25 : '';
    return [atS, speed, 5, 52 + (25 * fixedS) / 111_195, 13, fixedS];
  });
  write(
    'gps.csv',
    ['t_s,speed_mps,accuracy_m,lat,lng,fixed_s', ...rows].join('\n'),
  );
  expect(JSON.parse(run('--summary').stdout)).toEqual({
    distanceKm: expect.closeTo(4),
    topKmh: 90,
  });
});
