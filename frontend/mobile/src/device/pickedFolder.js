import { errorCodes, pickDirectory } from '@react-native-documents/picker';
import { base64 } from '@scure/base';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { listFiles, readFile as readDocument } from 'react-native-saf-x';
import { readFile, readRange } from './files';

const readBytes = async (file, start, end) =>
  base64.decode(await readRange(file, start, end));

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
        readBytes: (start, end) => readBytes(documentUri, start, end),
      };

const iosEntry = ({ filename: name, type, size, path }) =>
  type === 'directory'
    ? { name, list: async () => (await BlobUtil.fs.lstat(path)).map(iosEntry) }
    : {
        name,
        sizeBytes: Number(size),
        source: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
        readText: () => readFile(path, 'utf8'),
        readBytes: (start, end) => readBytes(path, start, end),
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
