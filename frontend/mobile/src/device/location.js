import { UserFacingError } from '@/utils/errors';
import { SECOND_MS } from '@/utils/time';
import { clock } from './clock';
import { geolocation, meansSwitchedOff } from './geolocation';

const EVERY_FIX = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
};
const ONE_FIX = {
  ...EVERY_FIX,
  maximumAge: 10 * SECOND_MS,
  timeout: 15 * SECOND_MS,
};
const RETRY_MS = 2 * SECOND_MS;

// iOS marks an unknown value with a negative number, browsers with null or NaN.
const known = value => (Number.isFinite(value) && value >= 0 ? value : null);

const toFix = ({ coords, timestamp }) => ({
  atMs: clock.now(),
  fixedAtMs: timestamp,
  position: { lat: coords.latitude, lng: coords.longitude },
  accuracyM: known(coords.accuracy),
  speedMps: known(coords.speed),
  headingDeg: known(coords.heading),
});

// The library's watch ids collide once one is cleared, so all watchers share one watch.
const watchers = new Set();
let watchId = null;
let retry = null;

function closeWatch() {
  clearTimeout(retry);
  geolocation.clearWatch(watchId);
}

function openWatch() {
  watchId = geolocation.watchPosition(announceFix, announceError, EVERY_FIX);
}

function announceFix(reply) {
  const fix = toFix(reply);
  watchers.forEach(({ onFix }) => onFix(fix));
}

function announceError(error) {
  if (!meansSwitchedOff(error)) {
    return;
  }
  // On Android, a watch that began with location off stays dead after it is switched on.
  clearTimeout(retry);
  retry = setTimeout(() => {
    closeWatch();
    openWatch();
  }, RETRY_MS);
  watchers.forEach(({ onSwitchedOff }) => onSwitchedOff());
}

/**
 * Reports each `{atMs, fixedAtMs, position, accuracyM, speedMps, headingDeg}` until the
 * returned function is called. `atMs` is when the fix arrived; an unknown value is null.
 */
export function watchFixes(onFix, onSwitchedOff) {
  const watcher = { onFix, onSwitchedOff };
  watchers.add(watcher);
  if (watchers.size === 1) {
    openWatch();
  }
  return () => {
    if (watchers.delete(watcher) && watchers.size === 0) {
      closeWatch();
    }
  };
}

/** Where the phone is now: `{lat, lng, accuracyM}`. The caller has asked for permission. */
export async function currentPosition() {
  const reply = await new Promise((resolve, reject) =>
    geolocation.getCurrentPosition(resolve, reject, ONE_FIX),
  ).catch(error => {
    throw new UserFacingError(
      meansSwitchedOff(error) || error.code === error.PERMISSION_DENIED
        ? 'Location is off for this app. Switch it on in the phone’s settings.'
        : 'The phone could not find its position. Try again under open sky.',
    );
  });
  const { position, accuracyM } = toFix(reply);
  return { ...position, accuracyM };
}
