import fs from 'node:fs';
import path from 'node:path';
import BlobUtil from 'react-native-blob-util';
import {
  demoDatabase,
  ownerDatabase,
  spareDatabase,
} from '@/repositories/core/database';
import { sqliteDisk } from './sqliteModule';

export const PAGE_BYTES = 4096;

/** Keeps the databases where an iPhone does, in place of memory. */
export async function givenDatabasesOnDisk() {
  sqliteDisk.folder = path.join(BlobUtil.fs.dirs.LibraryDir, 'LocalDatabase');
  fs.mkdirSync(sqliteDisk.folder);
  await Promise.all(
    [ownerDatabase, demoDatabase, spareDatabase].map(db => db.erase()),
  );
}

/** Closes a database and replaces its file with `change(bytes)`, or removes it for null. Gives those bytes. */
export async function alterFile(db, change) {
  await db.close();
  const file = path.join(sqliteDisk.folder, db.name);
  const bytes = change(fs.readFileSync(file));
  fs.rmSync(file);
  if (bytes !== null) {
    fs.writeFileSync(file, bytes);
  }
  return bytes;
}

export const cutInHalf = bytes => bytes.subarray(0, bytes.length / 2);

export const zeroPage = index => bytes =>
  bytes.fill(0, index * PAGE_BYTES, (index + 1) * PAGE_BYTES);

export const filesSetAside = () =>
  fs
    .readdirSync(sqliteDisk.folder)
    .filter(name => name.startsWith('damaged-'))
    .sort()
    .map(name => fs.readFileSync(path.join(sqliteDisk.folder, name)));
