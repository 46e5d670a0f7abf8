// The library's calls over real zip files, one entry in memory at a time.
import fs from 'node:fs';
import path from 'node:path';
import { unzipSync, Zip, ZipDeflate } from 'fflate';
import { Platform } from 'react-native';
import { checkSpace } from './react-native-blob-util';

export const BEST_SPEED = 1;

export async function zip(folder, target, level) {
  checkSpace();
  const archive = new Zip((_, bytes) => fs.appendFileSync(target, bytes));
  for (const name of fs.readdirSync(folder, { recursive: true }).sort()) {
    const file = path.join(folder, name);
    if (fs.statSync(file).isFile()) {
      const entry = new ZipDeflate(name, { level });
      archive.add(entry);
      entry.push(fs.readFileSync(file), true);
    }
  }
  archive.end();
  return target;
}

export async function listContents(source) {
  const entries = [];
  unzipSync(fs.readFileSync(source), {
    filter({ name, originalSize }) {
      entries.push({ path: name, size: originalSize, isEncrypted: false });
      return false;
    },
  });
  return entries;
}

export async function unzip(source, target, { entries }) {
  checkSpace();
  const bytes = fs.readFileSync(source);
  for (const entry of entries) {
    // Android's zip4j takes a backslash for a separator.
    const file = path.join(
      target,
      ...entry.split(Platform.OS === 'android' ? /[/\\]/ : '/'),
    );
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(
      file,
      unzipSync(bytes, { filter: ({ name }) => name === entry })[entry],
    );
  }
  return target;
}
