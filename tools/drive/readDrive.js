import fs from 'node:fs';
import path from 'node:path';
import { extent } from 'd3-array';
import { DAY_MS, SECOND_MS } from '@/utils/time';
import { readColumns } from './readColumns';

// npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
const fileIn = (folder, name) =>
  path.resolve(process.env.INIT_CWD ?? '', folder, name);

// Whole microseconds, so that 0.3 s falls on the 300 ms step and not just after it.
const toMs = seconds => Math.round(seconds * 1e6) / 1e3;

const inOrder = points => points.sort((a, b) => a.atMs - b.atMs);

function readSpeeds(file) {
  if (!fs.existsSync(file)) {
    throw new Error(`${file} does not exist. Name the folder that holds it.`);
  }
  const points = readColumns(file, ['t_s', 'speed_mps'], ['accuracy_m']).map(
    ([seconds, speedMps, accuracyM]) => ({
      atMs: toMs(seconds),
      speedMps: speedMps < 0 ? null : speedMps,
      accuracyM,
    }),
  );
  if (points.length === 0) {
    throw new Error(`${file} has no rows below its header.`);
  }
  return inOrder(points);
}

const readSamples = file =>
  inOrder(
    readColumns(file, ['t_s', 'ax', 'ay', 'az'])
      .filter(row => !row.includes(null))
      .map(([seconds, x, y, z]) => ({ atMs: toMs(seconds), x, y, z })),
  );

/** The `{fixes, samples}` of a folder's gps.csv and, if it has one, its imu.csv. */
export function readDrive(folder) {
  const fixes = readSpeeds(fileIn(folder, 'gps.csv'));
  const imuFile = fileIn(folder, 'imu.csv');
  const samples = fs.existsSync(imuFile) ? readSamples(imuFile) : [];
  const [firstMs, lastMs] = extent([...fixes, ...samples], ({ atMs }) => atMs);
  if (lastMs - firstMs > DAY_MS) {
    throw new Error(
      `The times in ${folder} run from ${firstMs / SECOND_MS} to ${lastMs / SECOND_MS}, which is more than a day. Give t_s in seconds, on one clock for both files.`,
    );
  }
  return { fixes, samples };
}

export const readTruth = folder =>
  readSpeeds(fileIn(folder, 'truth.csv'))
    .filter(({ speedMps }) => speedMps !== null)
    .map(({ atMs, speedMps }) => ({ atS: atMs / SECOND_MS, speedMps }));
