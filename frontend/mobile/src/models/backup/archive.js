// What can be told of a zip from its list of entries, before any of it is unpacked.
import { sum } from 'd3-array';
import { countOf } from '@/utils/text';
import { MANIFEST_FILE } from './manifest';
import {
  damaged,
  escapingPath,
  foreignZip,
  lockedZip,
  severalBackups,
  tooLarge,
} from './refusals';

const MB = 1e6;
export const LIMITS = {
  totalBytes: 2000 * MB,
  fileBytes: 20 * MB,
  files: 20_000,
};

const ESCAPING_PATH = /^\/|^[A-Za-z]:|(^|\/)\.\.(\/|$)/;

// Some of Windows' zip tools write backslashes.
const slashed = path => path.replace(/\\/g, '/');

export function checkTotalSize(bytes) {
  if (bytes > LIMITS.totalBytes) {
    throw tooLarge(`${LIMITS.totalBytes / MB / 1000} GB`);
  }
}

export function checkLimits(entries) {
  if (entries.length > LIMITS.files) {
    throw tooLarge(countOf(LIMITS.files, 'file'));
  }
  checkTotalSize(sum(entries, entry => entry.size));
  if (entries.some(({ size }) => size > LIMITS.fileBytes)) {
    throw tooLarge(`${LIMITS.fileBytes / MB} MB for each file in it`);
  }
}

/**
 * Finds the backup among `{path, size, isEncrypted}` entries, also inside the folders that zipping it again adds.
 * Gives a function from a file of the backup to its entry's path.
 */
export function locateBackup(entries) {
  const entryPaths = new Map(entries.map(({ path }) => [slashed(path), path]));
  const paths = [...entryPaths.keys()];
  const manifests = paths.filter(path =>
    `/${path}`.endsWith(`/${MANIFEST_FILE}`),
  );
  if (paths.some(path => ESCAPING_PATH.test(path))) {
    throw escapingPath();
  }
  if (manifests.length !== 1) {
    throw manifests.length === 0 ? foreignZip() : severalBackups();
  }
  if (entries.some(({ isEncrypted }) => isEncrypted)) {
    throw lockedZip();
  }
  checkLimits(entries);

  const folder = manifests[0].slice(0, -MANIFEST_FILE.length);
  return file => {
    if (!entryPaths.has(folder + file)) {
      throw damaged(`${file} is missing`);
    }
    return entryPaths.get(folder + file);
  };
}
