import { writeFile } from './files.web';

/** The browser's file chooser, on an input with these attributes. Null if the owner backs out. */
export const chooseFiles = (attributes = {}) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    Object.entries(attributes).forEach(([name, value]) =>
      input.setAttribute(name, value),
    );
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve(null);
    input.click();
  });

export const chooseFile = async attributes =>
  (await chooseFiles(attributes))?.[0] ?? null;

export async function pickFile() {
  const file = await chooseFile();
  return (
    file && { sizeBytes: file.size, copyTo: path => writeFile(path, file) }
  );
}
