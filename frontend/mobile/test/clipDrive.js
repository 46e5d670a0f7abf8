// Drives as the car writes them, in temporary folders.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const ROOT = path.join(os.tmpdir(), `ev-telemetry-drives-${process.pid}`);

const FOUR_CAMERAS = ['front', 'back', 'left_repeater', 'right_repeater'];
const SIX_CAMERAS = [...FOUR_CAMERAS, 'left_pillar', 'right_pillar'];

/** Writes `{path: content}` and returns the drive's root, whose name needs escaping in an address. */
function writeDrive(files) {
  fs.mkdirSync(ROOT, { recursive: true });
  const drive = path.join(fs.mkdtempSync(`${ROOT}/`), 'TESLA #1');
  for (const [name, content] of Object.entries(files)) {
    fs.mkdirSync(path.dirname(path.join(drive, name)), { recursive: true });
    fs.writeFileSync(path.join(drive, name), content);
  }
  return drive;
}

const removeDrives = () => fs.rmSync(ROOT, { recursive: true, force: true });

/** One minute's files. `start` is their path up to the camera's name. */
const segmentFiles = (start, content, cameras = FOUR_CAMERAS) =>
  Object.fromEntries(
    cameras.map(camera => [`${start}-${camera}.mp4`, content]),
  );

const stampAt = minute =>
  new Date(Date.UTC(2025, 0, 1, 0, minute))
    .toISOString()
    .slice(0, 19)
    .replace('T', '_')
    .replaceAll(':', '-');

/** Sentry events of 40 clips each, five hours apart from 1 January 2025. */
function manyEvents(count, content) {
  const files = {};
  for (let first = 0; first < count * 300; first += 300) {
    const folder = `TeslaCam/SentryClips/${stampAt(first + 10)}`;
    files[`${folder}/event.json`] = '{"reason":"sentry_aware_accel_0.4"}';
    for (let minute = first; minute < first + 10; minute++) {
      Object.assign(
        files,
        segmentFiles(`${folder}/${stampAt(minute)}`, content),
      );
    }
  }
  return files;
}

function box(type, body) {
  const header = Buffer.from(`size${type}`);
  header.writeUInt32BE(header.length + body.length);
  return Buffer.concat([header, body]);
}

/** An MP4 file's boxes, with no pictures. The car writes the index last. */
function hollowClip(durationS, { indexFirst = false } = {}) {
  const movieHeader = Buffer.alloc(100);
  movieHeader.writeUInt32BE(1000, 12);
  movieHeader.writeUInt32BE(durationS * 1000, 16);
  const body = [
    box('mdat', Buffer.alloc(2000)),
    box('moov', box('mvhd', movieHeader)),
  ];
  return Buffer.concat([
    box('ftyp', Buffer.from('mp42\0\0\0\0mp42isom')),
    box('free', Buffer.alloc(0)),
    ...(indexFirst ? body.reverse() : body),
  ]);
}

const ENCRYPTED_CLIP = Buffer.concat([
  Buffer.from('0000000000001000' + 'ffff0000' + 'c37eb7f5', 'hex'),
  Buffer.alloc(4096, 'cipher'),
]);

module.exports = {
  ENCRYPTED_CLIP,
  hollowClip,
  manyEvents,
  removeDrives,
  segmentFiles,
  SIX_CAMERAS,
  stampAt,
  writeDrive,
};
