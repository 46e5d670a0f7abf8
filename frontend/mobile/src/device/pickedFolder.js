import { errorCodes, pickDirectory } from '@react-native-documents/picker';
import { base64 } from '@scure/base';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { listFiles, readFile as readDocument } from 'react-native-saf-x';
import { v4 as uuid } from 'uuid';
import { cachePath, readFile, removeFile } from './files';

// `slice` takes a start of 0 as absent and then looks the file up by path, which an
// Android document lacks. Both platforms round this down to 0.
const FIRST_BYTE = 0.1;

async function readRange(file, start, end) {
  const piece = cachePath(uuid());
  try {
    await BlobUtil.fs.slice(file, piece, start || FIRST_BYTE, end);
    return base64.decode(await readFile(piece, 'base64'));
  } finally {
    await removeFile(piece);
  }
}

// `documentUri` comes from our patch: the library's own `uri` is one that only it can open.
const androidEntry = ({ name, type, size, documentUri }) =>
  type === 'directory'
    ? {
        name,
        list: async () => (await listFiles(documentUri)).map(androidEntry),
      }
    : {
        name,
        sizeBytes: size,
        source: documentUri,
        readText: () => readDocument(documentUri),
        readBytes: (start, end) => readRange(documentUri, start, end),
      };

const iosEntry = ({ filename: name, type, size, path }) =>
  type === 'directory'
    ? { name, list: async () => (await BlobUtil.fs.lstat(path)).map(iosEntry) }
    : {
        name,
        sizeBytes: Number(size),
        source: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
        readText: () => readFile(path, 'utf8'),
        readBytes: (start, end) => readRange(path, start, end),
      };

/** A tree's id reads like "1707-3F0B:TeslaCam/SentryClips". */
function androidFolder(treeUri) {
  const treeId = treeUri.split('/').at(-1);
  return androidEntry({
    name: decodeURIComponent(treeId).split(/[:/]/).filter(Boolean).at(-1),
    type: 'directory',
    documentUri: `${treeUri}/document/${treeId}`,
  });
}

function iosFolder(url) {
  const path = decodeURIComponent(url.replace(/^file:\/\/|\/$/g, ''));
  const filename = path.split('/').at(-1);
  return iosEntry({ filename, type: 'directory', path });
}

/**
 * A folder that the owner picks, for reading only, or null if they back out.
 * A folder is `{name, list()}`. A file is `{name, sizeBytes, readText(), readBytes(start, end)}`
 * with a `source` that `ClipVideo` plays.
 */
export async function pickFolder() {
  try {
    const { uri } = await pickDirectory({ requestLongTermAccess: false });
    return Platform.OS === 'android' ? androidFolder(uri) : iosFolder(uri);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
