import BlobUtil from 'react-native-blob-util';
import { v4 as uuid } from 'uuid';

const { fs } = BlobUtil;

// iOS moves the app's folders at each update, so store a name and never one of these paths.
export const keptPath = name => `${fs.dirs.DocumentDir}/${name}`;
export const cachePath = name => `${fs.dirs.CacheDir}/${name}`;

/** `encoding` is 'utf8' or 'base64'. Missing folders are made. */
export const writeFile = (path, data, encoding) =>
  fs.writeFile(path, data, encoding);

/** Writes the text that `produce(append)` gives, for a file too large to hold in memory. */
export async function writeInPieces(path, produce) {
  await writeFile(path, '', 'utf8');
  await produce(text => fs.appendFile(path, text, 'utf8'));
}

export const readFile = (path, encoding) => fs.readFile(path, encoding);

// `slice` takes a start of 0 as absent and then looks the file up by path, which an
// Android document lacks. Both platforms round this down to 0.
const FIRST_BYTE = 0.1;

/** Some bytes of a file or an Android document, in base64. They pass through a file in `folder`. */
export async function readRange(file, start, end, folder = fs.dirs.CacheDir) {
  const piece = `${folder}/${uuid()}`;
  try {
    await fs.slice(file, piece, start || FIRST_BYTE, end);
    return await readFile(piece, 'base64');
  } finally {
    await removeFile(piece);
  }
}

export const listFiles = async folder =>
  (await fs.exists(folder)) ? fs.ls(folder) : [];

/** Removes a file, or a folder with all that it holds, if it is there. */
export async function removeFile(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

// Neither platform makes the folder for a move or a copy, and iOS refuses one onto a file that exists.
async function makeRoomFor(path) {
  const folder = path.slice(0, path.lastIndexOf('/'));
  await ((await fs.exists(folder)) ? removeFile(path) : fs.mkdir(folder));
}

export async function moveFile(from, to) {
  await makeRoomFor(to);
  await fs.mv(from, to);
}

export async function copyFile(from, to) {
  await makeRoomFor(to);
  await fs.cp(from, to);
}

/** In lower-case hexadecimal. */
export const sha256Of = path => fs.hash(path, 'sha256');

/** An address that `<Image>` can show. */
export const imageUri = async path => `file://${path}`;
