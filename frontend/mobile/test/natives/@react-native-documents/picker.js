import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { phoneState } from '../../phoneState';
import BlobUtil from '../react-native-blob-util';

/** What the owner picks: `file` is a real file's path or a list of them, `directory` a folder's URI. With null, the owner backs out. */
export const documentPicker = phoneState('documentPicker', () => ({
  file: null,
  directory: null,
}));

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

function picked(choice) {
  if (choice === null) {
    throw Object.assign(new Error('user canceled the document picker'), {
      code: errorCodes.OPERATION_CANCELED,
    });
  }
  return choice;
}

export const pick = async ({ allowMultiSelection } = {}) =>
  [picked(documentPicker.file)]
    .flat()
    .slice(0, allowMultiSelection ? Infinity : 1)
    .map(file => ({
      uri: pathToFileURL(file).href,
      name: path.basename(file),
      size: fs.statSync(file).size,
    }));

export const pickDirectory = async ({ requestLongTermAccess } = {}) => ({
  uri: picked(documentPicker.directory),
  ...(requestLongTermAccess && {
    bookmarkStatus: 'success',
    bookmark: btoa(documentPicker.directory),
  }),
});

export const keepLocalCopy = async ({ files }) =>
  files.map(({ uri, fileName }) => {
    // The space comes back percent-encoded, as it does from a phone.
    const copy = path.join(
      fs.mkdtempSync(path.join(BlobUtil.fs.dirs.CacheDir, 'local copy ')),
      fileName,
    );
    fs.copyFileSync(fileURLToPath(uri), copy);
    return {
      status: 'success',
      sourceUri: uri,
      localUri: pathToFileURL(copy).href,
    };
  });
