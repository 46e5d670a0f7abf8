import fs from 'node:fs';
import path from 'node:path';

export const inApp = file =>
  path.join(__dirname, '../../frontend/mobile', file);

export const read = file => fs.readFileSync(inApp(file), 'utf8');

/** The files under one of the app's folders whose names end so. */
export const filesIn = (folder, ending) =>
  fs
    .readdirSync(inApp(folder), { recursive: true })
    .filter(file => file.endsWith(ending))
    .map(file => path.join(folder, file))
    .sort();

/** What the pattern's group captures, each value once. */
export const captures = (text, pattern) => [
  ...new Set(Array.from(text.matchAll(pattern), ([, value]) => value)),
];
