import { unzipSync, Zip, ZipDeflate } from 'fflate';
import { chunk } from 'simple-statistics';
import { pathsUnder, readBytes, writeFile, writeInPieces } from './files.web';

// A pass holds its entries in memory, and waits for the browser's storage once.
const ENTRIES_PER_PASS = 25;

// Half the time of the default, for a twentieth more bytes.
const QUICKEST = { level: 1, mem: 4 };

export async function zipFolder(folder, zipPath) {
  const packed = [];
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    packed.push(bytes);
  });

  await writeInPieces(zipPath, async append => {
    const flush = () => append(new Blob(packed.splice(0)));
    for (const paths of chunk(await pathsUnder(folder), ENTRIES_PER_PASS)) {
      const contents = await Promise.all(paths.map(readBytes));
      paths.forEach((path, index) => {
        const entry = new ZipDeflate(path.slice(folder.length + 1), QUICKEST);
        zip.add(entry);
        entry.push(contents[index], true);
      });
      await flush();
    }
    zip.end();
    await flush();
  });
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
  for (const wanted of chunk(entries, ENTRIES_PER_PASS)) {
    const files = unzipSync(zip, {
      filter: ({ name }) => wanted.includes(name),
    });
    await Promise.all(
      Object.entries(files).map(([entry, bytes]) =>
        writeFile(unpackedPath(folder, entry), bytes),
      ),
    );
  }
}
