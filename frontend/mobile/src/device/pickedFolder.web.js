import { groups } from 'd3-array';
import { chooseFiles } from './filePicker.web';

const fileEntry = file => ({
  name: file.name,
  // The browser goes to the disk for a size, so it is not asked for thousands at once.
  get sizeBytes() {
    return file.size;
  },
  source: file,
  readText: () => file.text(),
  readBytes: async (start, end) =>
    new Uint8Array(await file.slice(start, end).arrayBuffer()),
});

/** The browser gives one flat list of files with their paths. Each level is sorted out when it is listed. */
const folderEntry = (name, files, depth) => ({
  name,
  list: async () =>
    groups(
      files,
      file => file.webkitRelativePath.split('/').slice(0, -1)[depth],
    ).flatMap(([subfolder, held]) =>
      subfolder ? folderEntry(subfolder, held, depth + 1) : held.map(fileEntry),
    ),
});

export async function pickFolder() {
  const files = await chooseFiles({ webkitdirectory: '' });
  const name = files?.[0]?.webkitRelativePath.split('/')[0] ?? '';
  return files && folderEntry(name, files, 1);
}
