import { clock } from '@/device/clock';
import { phoneState } from '../../phoneState';

const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

/** `position` answers a single request: `{lat, lng}`, or null for a timeout. */
export const gps = phoneState('gps', () => ({
  position: { lat: 52.52, lng: 13.405 },
  watches: new Map(),
}));

const replyFor = ({
  lat = 52.52,
  lng = 13.405,
  accuracy = 5,
  speed = -1,
  heading = -1,
  timestamp = clock.now(),
}) => ({
  coords: { latitude: lat, longitude: lng, accuracy, speed, heading },
  timestamp,
});

const errorFor = name => ({ ...CODES, code: CODES[name] });

/** Delivers a fix to every watch, in the system's own terms. */
export const emitFix = (values = {}) =>
  [...gps.watches.values()].forEach(({ success }) => success(replyFor(values)));

/** Fails every watch with one of the `CODES`. */
export const emitLocationError = name =>
  [...gps.watches.values()].forEach(({ error }) => error(errorFor(name)));

export default {
  setRNConfiguration() {},
  getCurrentPosition: async (success, error) =>
    gps.position ? success(replyFor(gps.position)) : error(errorFor('TIMEOUT')),
  watchPosition(success, error, options) {
    // The library numbers its watches in the same way, collisions included.
    const id = gps.watches.size + 1000;
    gps.watches.set(id, { success, error, options });
    return id;
  },
  clearWatch: id => gps.watches.delete(id),
};
