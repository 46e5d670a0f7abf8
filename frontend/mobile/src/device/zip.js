import { Platform } from 'react-native';
import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';

/** Packs what a folder holds, without the folder itself. */
export const zipFolder = (folder, zipPath) => zip(folder, zipPath, BEST_SPEED);

/** A `{path, size, isEncrypted}` for each entry, with nothing unpacked. */
export const listZip = zipPath => listContents(zipPath);

export const unzipEntries = (zipPath, entries, folder) =>
  unzip(zipPath, folder, { entries });

/** Where an entry lands. Android makes folders at its backslashes; iOS leaves them in the file's name. */
export const unpackedPath = (folder, entry) =>
  `${folder}/${Platform.OS === 'android' ? entry.replace(/\\/g, '/') : entry}`;
