import { groups } from 'd3-array';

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

export const pickFolder = () =>
  new Promise(resolve => {
    Object.assign(document.createElement('input'), {
      type: 'file',
      webkitdirectory: true,
      oncancel: () => resolve(null),
      onchange({ target: { files } }) {
        const name = files[0]?.webkitRelativePath.split('/')[0] ?? '';
        resolve(folderEntry(name, files, 1));
      },
    }).click();
  });
