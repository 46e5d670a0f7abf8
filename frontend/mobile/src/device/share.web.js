import { readBlob } from './files.web';

export async function shareFiles({ paths, mimeType }) {
  for (const path of paths) {
    const link = document.createElement('a');
    link.download = path.split('/').pop();
    link.href = URL.createObjectURL(
      new Blob([await readBlob(path)], { type: mimeType }),
    );
    link.click();
    URL.revokeObjectURL(link.href);
  }
}
