import { readStamp } from './carClock';

// By prefix, as the car appends details such as the strength of a jolt.
const REASONS = [
  ['sentry_aware_object_detection', 'sentry', 'Movement nearby'],
  ['sentry_aware_accel', 'sentry', 'Car jolted'],
  ['sentry', 'sentry'],
  ['user_interaction_honk', 'saved', 'Saved on honk'],
  ['user_interaction_dashcam', 'saved', 'Saved by the driver'],
  ['user_interaction', 'saved'],
];

const textOf = value => (typeof value === 'string' ? value.trim() : '');

/** What an `event.json` says; any part may be absent. Throws if the text is not a JSON object. */
export function readEventNote(json) {
  // Trimming also drops the byte order mark that a Windows editor adds.
  const { timestamp, street, city, reason } = JSON.parse(json.trim());
  const code = textOf(reason);
  const [, kind, words] =
    REASONS.find(([prefix]) => code.startsWith(prefix)) ?? [];

  return {
    atMs: readStamp(textOf(timestamp)),
    place: [street, city].map(textOf).filter(Boolean).join(', '),
    kind,
    reason: words ?? code.replaceAll('_', ' '),
  };
}
