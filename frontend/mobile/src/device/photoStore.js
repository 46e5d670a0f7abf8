import { isPhotoName } from '@/models/storage/valueChecks';
import { keptPath, listFiles, readFile, removeFile, writeFile } from './files';

const folder = () => keptPath('photos');

// Names also arrive in backups, and none may lead out of the folder.
function pathOf(name) {
  if (!isPhotoName(name)) {
    throw new Error(`“${name}” is not the name of a photo.`);
  }
  return `${folder()}/${name}`;
}

/** The app's own copies of photos, by file name. Their bytes travel as base64. */
export const photoStore = {
  pathOf,
  list: async () => (await listFiles(folder())).filter(isPhotoName),
  read: async name => readFile(pathOf(name), 'base64'),
  remove: async name => removeFile(pathOf(name)),

  async write(name, base64) {
    await writeFile(pathOf(name), base64, 'base64');
  },
};
