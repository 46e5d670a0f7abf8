import fs from 'node:fs';
import path from 'node:path';
import { replayReplies } from './readings/replay';

const MAX_MEGABYTES = 256;

function readReplies(file) {
  if (fs.statSync(file).size > MAX_MEGABYTES * 2 ** 20) {
    throw new Error(`${file} is larger than ${MAX_MEGABYTES} MB.`);
  }
  const bytes = fs.readFileSync(file);
  const encoding = { 0xff: 'utf-16le', 0xfe: 'utf-16be' }[bytes[0]] ?? 'utf-8';
  try {
    return [JSON.parse(new TextDecoder(encoding).decode(bytes))].flat();
  } catch ({ message }) {
    throw new Error(`${file} is not JSON: ${message}`);
  }
}

async function main(files) {
  if (files.length !== 1) {
    throw new Error('Usage: npm run -s replay:readings -- FILE');
  }
  const replies = readReplies(
    path.resolve(process.env.INIT_CWD ?? '', files[0]),
  );
  const result = await replayReplies(replies, index =>
    console.error(`Reply ${index + 1} holds no reading and was skipped.`),
  );
  console.log(JSON.stringify(result, null, 2));
}

main(process.argv.slice(2)).catch(({ message }) => {
  console.error(message);
  process.exitCode = 1;
});
