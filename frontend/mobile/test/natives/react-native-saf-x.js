// Android's document tree over real files. A document's id is its path.
import { promises as files } from 'node:fs';
import path from 'node:path';

const DOCUMENT = /^(content:\/\/[^/]+\/tree\/[^/]+)\/document\/([^/]+)$/;

export const treeUriOf = folder =>
  `content://com.android.externalstorage.documents/tree/${encodeURIComponent(folder)}`;

/** Like Android, it opens only a document's full address within a tree. */
export const pathOfDocument = uri => decodeURIComponent(DOCUMENT.exec(uri)[2]);

async function stat(documentUri) {
  const file = pathOfDocument(documentUri);
  const facts = await files.stat(file);
  return {
    documentUri,
    name: path.basename(file),
    type: facts.isDirectory() ? 'directory' : 'file',
    size: facts.size,
  };
}

export async function listFiles(uri) {
  const names = await files.readdir(pathOfDocument(uri));
  return Promise.all(
    names.map(name => stat(uri + encodeURIComponent(`/${name}`))),
  );
}

export const readFile = uri => files.readFile(pathOfDocument(uri), 'utf8');
