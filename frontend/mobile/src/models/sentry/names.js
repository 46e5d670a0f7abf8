import { readStamp } from './carClock';

const CAMERAS = {
  front: 'front',
  back: 'rear',
  rear_view: 'rear',
  left_repeater: 'left',
  right_repeater: 'right',
  left_pillar: 'leftPillar',
  right_pillar: 'rightPillar',
};

// A copy may have gained " (1)", " - Copy" or " 2" after the camera.
const CAMERA = new RegExp(
  `\\d-(${Object.keys(CAMERAS).join('|')})(?!_?[a-z])`,
  'i',
);

const KINDS = [
  ['sentry', /sentry ?clips/i],
  ['saved', /saved ?clips/i],
  ['recent', /recent ?clips/i],
];

/** What macOS, Windows and Linux leave on a drive. Their bins hold clips that the owner deleted. */
export const isClutter = name =>
  /^(\.|\$recycle\.bin$|__macosx$|system volume information$|lost\+found$)/i.test(
    name,
  );

export const isEventNote = name => /^event\b.*\.json$/i.test(name);

/** `event.mp4` is the car's own preview, not a camera. */
export const isVideo = name => /^(?!event\b).*\.mp4$/i.test(name);

/** `{startMs, camera}`, or null if the name lacks either. */
export function readClipName(name) {
  const startMs = readStamp(name);
  const camera = CAMERAS[CAMERA.exec(name)?.[1].toLowerCase()];
  return startMs && camera ? { startMs, camera } : null;
}

const kindOf = name => KINDS.find(([, pattern]) => pattern.test(name))?.[0];

/** What the names from the picked folder down to this one say of its clips. */
export const readFolderPath = names => ({
  kind: names.map(kindOf).filter(Boolean).at(-1) ?? null,
  encrypted: names.some(name => /^encryptedclips/i.test(name)),
  savedAtMs: readStamp(names.at(-1)),
});
