import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const { fs, ios } = BlobUtil;

// iOS moves the app's folders at each update, so store a name and never one of these paths.
export const keptPath = name => `${fs.dirs.DocumentDir}/${name}`;
export const cachePath = name => `${fs.dirs.CacheDir}/${name}`;

/** `encoding` is 'utf8' or 'base64'. Missing folders are made. */
export const writeFile = (path, data, encoding) =>
  fs.writeFile(path, data, encoding);

export const readFile = (path, encoding) => fs.readFile(path, encoding);

export const listFiles = async folder =>
  (await fs.exists(folder)) ? fs.ls(folder) : [];

/** Removes a file, or a folder with all that it holds, if it is there. */
export async function removeFile(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export async function moveFile(from, to) {
  // iOS refuses to move onto a file that exists.
  await removeFile(to);
  await fs.mv(from, to);
}

/** An address that `<Image>` can show. */
export const imageUri = async path => `file://${path}`;

/** Keeps a file or folder out of iCloud backups. On Android the manifest decides this. */
export async function keepOffCloud(path) {
  if (Platform.OS === 'ios') {
    await ios.excludeFromBackupKey(path);
  }
}
