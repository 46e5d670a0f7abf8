import { readFile, removeFile, sha256Of } from '@/device/files';
import { listZip, unpackedPath, unzipEntries } from '@/device/zip';
import { checkTotalSize, locateBackup } from '@/models/backup/archive';
import {
  MANIFEST_FILE,
  parsePart,
  partsOf,
  readManifest,
} from '@/models/backup/manifest';
import { damaged, unreadableZip } from '@/models/backup/refusals';
import { isOutOfSpace } from '@/utils/errors';

const orUnreadable = work =>
  work.catch(error => {
    throw isOutOfSpace(error) ? error : unreadableZip(error);
  });

/**
 * Unpacks a picked backup into `folder`: its manifest first, then only the files that the manifest lists.
 * Gives `{manifest, pathOf, jsonOf}`; the last two take a part of the manifest, and refuse one whose checksum differs.
 */
export async function openBackup(picked, folder) {
  const zip = `${folder}/backup.zip`;
  const contents = `${folder}/contents`;
  checkTotalSize(picked.sizeBytes);
  await picked.copyTo(zip);

  const entryOf = locateBackup(await orUnreadable(listZip(zip)));
  const unpack = files =>
    orUnreadable(unzipEntries(zip, files.map(entryOf), contents));
  const unpacked = file => unpackedPath(contents, entryOf(file));

  await unpack([MANIFEST_FILE]);
  const manifest = readManifest(
    await orUnreadable(readFile(unpacked(MANIFEST_FILE), 'utf8')),
  );
  await unpack(partsOf(manifest).map(({ file }) => file));
  await removeFile(zip);

  async function pathOf({ file, sha256 }) {
    if ((await orUnreadable(sha256Of(unpacked(file)))) !== sha256) {
      throw damaged(`${file} has changed since the backup was made`);
    }
    return unpacked(file);
  }

  return {
    manifest,
    pathOf,
    jsonOf: async part =>
      parsePart(await readFile(await pathOf(part), 'utf8'), part.file),
  };
}
