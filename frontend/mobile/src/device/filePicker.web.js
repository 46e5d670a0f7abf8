import { strFromU8 } from 'fflate';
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

const describe = file => ({
  name: file.name,
  sizeBytes: file.size,
  copyTo: path => writeFile(path, file),
  open: async () => async (start, end) =>
    strFromU8(new Uint8Array(await file.slice(start, end).arrayBuffer()), true),
});

export const pickFiles = async ({ several }) =>
  ((await chooseFiles(several ? { multiple: '' } : {})) ?? []).map(describe);

// A browser reads the owner's file in place.
export async function closePickedFile() {}
