// The library's file calls over real files, in a temporary folder that each test starts without.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, promises as files, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { phoneState } from '../phoneState';
import { pathOfDocument } from './react-native-saf-x';

const ROOT = path.join(os.tmpdir(), `ev-telemetry-phone-${process.pid}`);

/** Set `full` to make writes fail. */
export const disk = phoneState('disk', () => ({
  wiped: false,
  full: false,
}));

function appFolder(name) {
  if (!disk.wiped) {
    rmSync(ROOT, { recursive: true, force: true });
    disk.wiped = true;
  }
  const folder = path.join(ROOT, name);
  mkdirSync(folder, { recursive: true });
  return folder;
}

export function checkSpace() {
  if (disk.full) {
    throw new Error('No space left on device');
  }
}

const fs = {
  dirs: {
    get DocumentDir() {
      return appFolder('Documents');
    },
    get LibraryDir() {
      return appFolder('Library');
    },
    get CacheDir() {
      return appFolder('Caches');
    },
  },
  exists: async file => existsSync(file),
  ls: folder => files.readdir(folder),
  readFile: (file, encoding = 'utf8') => files.readFile(file, encoding),
  hash: async (file, algorithm) =>
    createHash(algorithm)
      .update(await files.readFile(file))
      .digest('hex'),
  mkdir: folder => files.mkdir(folder, { recursive: true }),
  unlink: file => files.rm(file, { recursive: true }),

  lstat: async folder =>
    Promise.all(
      (await files.readdir(folder)).map(async filename => {
        const facts = await files.stat(path.join(folder, filename));
        return {
          filename,
          path: path.join(folder, filename),
          type: facts.isDirectory() ? 'directory' : 'file',
          size: String(facts.size),
        };
      }),
    ),

  async slice(from, to, start, end) {
    // With a start of 0 the library looks for the file by path, so it finds no Android document.
    const isDocument = from.startsWith('content://') && start !== 0;
    const source = await files.open(isDocument ? pathOfDocument(from) : from);
    const position = Math.trunc(start);
    const { buffer, bytesRead } = await source
      .read({ buffer: Buffer.alloc(Math.max(end - position, 0)), position })
      .finally(() => source.close());
    await files.writeFile(to, buffer.subarray(0, bytesRead));
  },

  async writeFile(file, data, encoding) {
    checkSpace();
    await files.mkdir(path.dirname(file), { recursive: true });
    await files.writeFile(file, data, encoding);
  },

  async appendFile(file, data, encoding) {
    checkSpace();
    await files.appendFile(file, data, encoding);
  },

  async cp(from, to) {
    checkSpace();
    await files.copyFile(from, to, files.constants.COPYFILE_EXCL);
  },

  async mv(from, to) {
    if (existsSync(to)) {
      throw new Error('An item with the same name already exists.');
    }
    await files.rename(from, to);
  },
};

export default { fs };
