import { unzipSync, Zip, ZipDeflate } from 'fflate';
import { pathsUnder, readBlob, writeFile } from './files.web';

// Each pass reads the zip's whole directory, and holds what it unpacks in memory.
const ENTRIES_PER_PASS = 25;

const readBytes = async path =>
  new Uint8Array(await (await readBlob(path)).arrayBuffer());

export async function zipFolder(folder, zipPath) {
  const pieces = [];
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    pieces.push(new Blob([bytes]));
  });
  for (const path of await pathsUnder(folder)) {
    const entry = new ZipDeflate(path.slice(folder.length + 1));
    zip.add(entry);
    entry.push(await readBytes(path), true);
  }
  zip.end();
  await writeFile(zipPath, new Blob(pieces));
}

/** fflate does not tell whether an entry is encrypted; such a one fails when unpacked. */
export async function listZip(zipPath) {
  const entries = [];
  unzipSync(await readBytes(zipPath), {
    filter({ name, originalSize }) {
      entries.push({ path: name, size: originalSize });
      return false;
    },
  });
  return entries;
}

export const unpackedPath = (folder, entry) => `${folder}/${entry}`;

export async function unzipEntries(zipPath, entries, folder) {
  const zip = await readBytes(zipPath);
  for (let start = 0; start < entries.length; start += ENTRIES_PER_PASS) {
    const wanted = new Set(entries.slice(start, start + ENTRIES_PER_PASS));
    const files = unzipSync(zip, { filter: ({ name }) => wanted.has(name) });
    for (const [entry, bytes] of Object.entries(files)) {
      await writeFile(unpackedPath(folder, entry), bytes);
    }
  }
}
