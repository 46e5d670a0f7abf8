import { SECOND_MS } from '@/utils/time';
import { readDrive } from './drive/readDrive';
import { replay } from './drive/replay';

const toRow = ({ atMs, speedMps }) =>
  `${(atMs / SECOND_MS).toFixed(1)},${speedMps?.toFixed(3) ?? ''}`;

try {
  const folders = process.argv.slice(2);
  if (folders.length !== 1) {
    throw new Error('Usage: npm run -s replay:drive -- DIR');
  }
  const rows = Array.from(replay(readDrive(folders[0])), toRow);
  console.log(['t_s,speed_mps', ...rows].join('\n'));
} catch ({ message }) {
  console.error(message);
  process.exitCode = 1;
}
