import { parseArgs } from 'node:util';
import { SECOND_MS } from '@/utils/time';
import { readDrive } from './drive/readDrive';
import { replay } from './drive/replay';
import { summaryOf } from './drive/summary';

const toRow = ({ atMs, speedMps }) =>
  `${(atMs / SECOND_MS).toFixed(1)},${speedMps?.toFixed(3) ?? ''}`;

try {
  const { values, positionals } = parseArgs({
    options: { summary: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run -s replay:drive -- DIR [--summary]');
  }
  const readings = replay(readDrive(positionals[0]));
  console.log(
    values.summary
      ? JSON.stringify(summaryOf(readings))
      : ['t_s,speed_mps', ...Array.from(readings, toRow)].join('\n'),
  );
} catch ({ message }) {
  console.error(message);
  process.exitCode = 1;
}
