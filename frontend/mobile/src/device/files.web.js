import { base64, hex } from '@scure/base';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

// Blobs by path. A folder is only the start of its files' paths.
const blobs = createStore('files', 'blobs');

export const pathsUnder = async folder =>
  (await keys(blobs)).filter(path => path.startsWith(`${folder}/`));

export const keptPath = name => `/kept/${name}`;
export const cachePath = name => `/cache/${name}`;

export async function readBlob(path) {
  const blob = await get(path, blobs);
  if (!blob) {
    throw new Error(`No such file '${path}'`);
  }
  return blob;
}

export const readBytes = async path =>
  new Uint8Array(await (await readBlob(path)).arrayBuffer());

export const writeFile = async (path, data, encoding) =>
  set(
    path,
    new Blob([encoding === 'base64' ? base64.decode(data) : data]),
    blobs,
  );

export async function writeInPieces(path, produce) {
  // A browser keeps blobs outside the page's memory.
  const pieces = [];
  await produce(async text => pieces.push(new Blob([text])));
  await writeFile(path, new Blob(pieces));
}

export const readFile = async (path, encoding) =>
  encoding === 'base64'
    ? base64.encode(await readBytes(path))
    : (await readBlob(path)).text();

export async function listFiles(folder) {
  const names = (await pathsUnder(folder)).map(
    path => path.slice(folder.length + 1).split('/')[0],
  );
  return [...new Set(names)];
}

export const removeFile = async path =>
  delMany([path, ...(await pathsUnder(path))], blobs);

export const copyFile = async (from, to) =>
  set(to, await readBlob(from), blobs);

export async function moveFile(from, to) {
  await copyFile(from, to);
  await delMany([from], blobs);
}

export async function sha256Of(path) {
  const digest = await crypto.subtle.digest('SHA-256', await readBytes(path));
  return hex.encode(new Uint8Array(digest));
}

// A browser tells an image's format from its bytes, whatever type is declared.
export const imageUri = async path =>
  `data:image/jpeg;base64,${await readFile(path, 'base64')}`;
