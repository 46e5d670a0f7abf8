/* global atob */
import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import { UserFacingError } from '@/utils/errors';
import { cachePath, moveFile, readRange, removeFile } from './files';

async function copyPicked(uri, path) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new UserFacingError('The file could not be read.', {
      cause: new Error(copy.copyError),
    });
  }
  await moveFile(
    decodeURIComponent(copy.localUri.replace(/^file:\/*/, '/')),
    path,
  );
}

const openFolder = () => cachePath('picked');

/** Removes the copies of the files that were opened. */
export const closePickedFile = () => removeFile(openFolder());

// The library's own stream cannot be paused, and on iOS fails at a character that two chunks share.
async function openPicked(uri) {
  // iOS hands over copies that it deletes after a minute or so, and keeping one only moves it.
  // Android has to copy, so there the files take turns in one place.
  const isFleeting = Platform.OS === 'ios';
  const path = `${openFolder()}/${isFleeting ? uuid() : 'file'}`;
  let keeping;
  const keep = () => (keeping ??= copyPicked(uri, path));
  if (isFleeting) {
    await keep();
  }
  return async (start, end) => {
    await keep();
    return atob(await readRange(path, start, end, openFolder()));
  };
}

const describe = ({ uri, name, size }) => ({
  name: name ?? 'The file',
  sizeBytes: size,
  copyTo: path => copyPicked(uri, path),
  open: () => openPicked(uri),
});

/**
 * The files that the owner picks, or none if they back out. Any type is offered, since providers label files in many
 * ways. Each is `{name, sizeBytes, copyTo(path), open()}`, and its size may be null. Use one of the two functions, once.
 * `open` gives `read(start, end)`, which resolves to those bytes as a string of one character each.
 * Open all the files at once, and read one after the other.
 */
export async function pickFiles({ several }) {
  try {
    return (await pick({ allowMultiSelection: several })).map(describe);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}
