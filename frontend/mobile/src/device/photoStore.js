import { keptPath, listFiles, readFile, removeFile, writeFile } from './files';

const PHOTO_NAME = /^[\w-]+\.(jpg|png)$/;

const folder = () => keptPath('photos');

// Names also arrive in backups, and none may lead out of the folder.
function pathOf(name) {
  if (!PHOTO_NAME.test(name)) {
    throw new Error(`“${name}” is not the name of a photo.`);
  }
  return `${folder()}/${name}`;
}

/** The app's own copies of photos, by file name. Their bytes travel as base64. */
export const photoStore = {
  pathOf,
  list: () => listFiles(folder()),
  read: async name => readFile(pathOf(name), 'base64'),
  remove: async name => removeFile(pathOf(name)),

  async write(name, base64) {
    await writeFile(pathOf(name), base64, 'base64');
  },
};
