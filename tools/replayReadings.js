import fs from 'node:fs';
import path from 'node:path';
import { applyPrices, PRICE_OPTIONS, readArguments } from './readings/options';
import { outlookReportOf, readTime } from './readings/outlook';
import { replayReplies } from './readings/replay';

const MAX_MEGABYTES = 256;

function readReplies(file) {
  if (fs.statSync(file).size > MAX_MEGABYTES * 2 ** 20) {
    throw new Error(`${file} is larger than ${MAX_MEGABYTES} MB.`);
  }
  const text = new TextDecoder().decode(fs.readFileSync(file));
  try {
    return [JSON.parse(text)].flat();
  } catch ({ message }) {
    throw new Error(`${file} is not JSON in UTF-8: ${message}`);
  }
}

async function main(argv) {
  const { values, positionals: files } = readArguments(argv, {
    ...PRICE_OPTIONS,
    at: { type: 'string' },
  });
  if (files.length !== 1) {
    throw new Error(
      'Usage: npm run -s replay:readings -- FILE [--at ISO_TIME] [--home LAT,LNG,PRICE] [--away-price PRICE]',
    );
  }
  const atMs = 'at' in values ? readTime(values.at) : null;
  await applyPrices(values);
  const replies = readReplies(
    path.resolve(process.env.INIT_CWD ?? '', files[0]),
  );
  const result = await replayReplies(replies, (index, reason) =>
    console.error(`Reply ${index + 1} ${reason} and was skipped.`),
  );
  if (atMs !== null) {
    result.outlook = await outlookReportOf(result.latest.vehicleId, atMs);
  }
  console.log(JSON.stringify(result, null, 2));
}

main(process.argv.slice(2)).catch(({ message }) => {
  console.error(message);
  process.exitCode = 1;
});
