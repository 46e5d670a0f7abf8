import { SCHEMA_VERSION } from '@database/migrations';
import { array, number, object, string } from 'yup';
import { BACKED_UP_TABLES } from '@/models/storage/tables';
import { fits, isPhotoName, isText } from '@/models/storage/valueChecks';
import { damaged, newerVersion } from './refusals';

export const MANIFEST_FILE = 'ev-telemetry-backup.json';
export const SETTINGS_FILE = 'settings.json';
export const pageFile = (table, pageNo) => `records/${table}-${pageNo}.json`;
export const photoFile = name => `photos/${name}`;
export const photoNameOf = file => file.slice(photoFile('').length);

const TABLE_NAMES = BACKED_UP_TABLES.map(({ name }) => name);

const part = isItsPlace =>
  object({
    file: string().test(file => isText(file) && isItsPlace(file)),
    sha256: string().required(),
  }).required();

const isManifest = fits(
  object({
    schemaVersion: number().integer().min(1).required(),
    createdAt: string().datetime().required(),
    settings: part(file => file === SETTINGS_FILE),
    tables: array(
      object({
        name: string().oneOf(TABLE_NAMES).required(),
        columns: array(string().required()).min(1).required(),
        rowCount: number().integer().min(0).required(),
        pages: array(
          part(file => /^records\/[\w-]+\.json$/.test(file)),
        ).required(),
      }).required(),
    ).required(),
    photos: array(
      part(
        file =>
          file.startsWith(photoFile('')) && isPhotoName(photoNameOf(file)),
      ),
    ).required(),
  }),
);

/** Every `{file, sha256}` that a manifest lists. */
export const partsOf = ({ settings, tables, photos }) => [
  settings,
  ...tables.flatMap(({ pages }) => pages),
  ...photos,
];

export const manifestText = (contents, nowMs) =>
  JSON.stringify(
    {
      schemaVersion: SCHEMA_VERSION,
      createdAt: new Date(nowMs).toISOString(),
      ...contents,
    },
    null,
    2,
  );

export function parsePart(text, file) {
  try {
    // Trimming also drops the byte order mark that Notepad adds.
    return JSON.parse(text.trim());
  } catch {
    throw damaged(`${file} cannot be read`);
  }
}

const hasNoTwins = values => new Set(values).size === values.length;

function isComplete(manifest) {
  const names = manifest.tables.map(({ name }) => name);
  return (
    hasNoTwins(names) &&
    hasNoTwins(partsOf(manifest).map(({ file }) => file)) &&
    manifest.tables.every(({ columns }) => hasNoTwins(columns)) &&
    // An earlier version may have had fewer tables.
    (names.length === TABLE_NAMES.length ||
      manifest.schemaVersion < SCHEMA_VERSION)
  );
}

export function readManifest(text) {
  const manifest = parsePart(text, MANIFEST_FILE);
  if (manifest?.schemaVersion > SCHEMA_VERSION) {
    throw newerVersion();
  }
  if (!isManifest(manifest) || !isComplete(manifest)) {
    throw damaged('its list of contents is not valid');
  }
  return manifest;
}
