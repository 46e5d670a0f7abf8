import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { UserFacingError } from '@/utils/errors';
import { moveFile } from './files';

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

/** `{sizeBytes, copyTo(path)}`, or null if the owner backs out. Any type is offered, since providers label a zip in many ways. */
export async function pickFile() {
  try {
    const [{ uri, size }] = await pick();
    return { sizeBytes: size, copyTo: path => copyPicked(uri, path) };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
