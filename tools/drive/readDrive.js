import fs from 'node:fs';
import path from 'node:path';
import { extent } from 'd3-array';
import { between } from '@/models/storage/valueChecks';
import { DAY_MS, SECOND_MS } from '@/utils/time';
import { readColumns } from './readColumns';

// npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
const fileIn = (folder, name) =>
  path.resolve(process.env.INIT_CWD ?? '', folder, name);

// Whole microseconds, so that 0.3 s falls on the 300 ms step and not just after it.
const toMs = seconds => Math.round(seconds * 1e6) / 1e3;

const inOrder = points => points.sort((a, b) => a.atMs - b.atMs);

const isOnEarth = ({ lat, lng }) =>
  between(-90, 90)(lat) && between(-180, 180)(lng);

function readSpeeds(file) {
  if (!fs.existsSync(file)) {
    throw new Error(`${file} does not exist. Name the folder that holds it.`);
  }
  const points = readColumns(
    file,
    ['t_s', 'speed_mps'],
    ['accuracy_m', 'lat', 'lng', 'fixed_s'],
  ).map(([seconds, speedMps, accuracyM, lat, lng, fixedS]) => ({
    atMs: toMs(seconds),
    speedMps: speedMps < 0 ? null : speedMps,
    accuracyM,
    ...((lat ?? lng) !== null && { position: { lat, lng } }),
    ...(fixedS !== null && { fixedAtMs: toMs(fixedS) }),
  }));
  const misplaced = points.find(
    ({ position }) => position && !isOnEarth(position),
  );
  if (misplaced) {
    throw new Error(
      `${file}, at t_s ${misplaced.atMs / SECOND_MS}: a position needs both lat (-90 to 90) and lng (-180 to 180), in degrees.`,
    );
  }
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
