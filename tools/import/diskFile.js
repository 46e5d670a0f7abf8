import fs from 'node:fs';
import path from 'node:path';

/** A file on this disk, in the shape of one that the owner picked. */
export function diskFile(given) {
  const file = path.resolve(process.env.INIT_CWD ?? '', given);
  const facts = fs.statSync(file, { throwIfNoEntry: false });
  if (!facts?.isFile()) {
    throw new Error(`There is no file ${given}.`);
  }

  async function open() {
    let bytes;
    return async (start, end) => {
      bytes = bytes?.length === end - start ? bytes : Buffer.alloc(end - start);
      const descriptor = fs.openSync(file);
      const count = fs.readSync(descriptor, bytes, { position: start });
      fs.closeSync(descriptor);
      return bytes.toString('latin1', 0, count);
    };
  }
  return { name: path.basename(file), sizeBytes: facts.size, open };
}
