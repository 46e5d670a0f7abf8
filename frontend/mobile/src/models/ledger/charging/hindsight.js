// Corrections of an earlier session, once more is known of the car or its owner.
import { probablyAtHome } from './placing';
import { isPlaceInDoubt, isPooled, roundKwh, unplaced } from './session';

export const scaledBy = factor => session =>
  isPooled(session)
    ? { ...session, recordedKwh: roundKwh(session.recordedKwh * factor) }
    : session;

export const withoutGuess = session =>
  session.placedBy === 'guess' ? { ...session, ...unplaced(session) } : session;

export const withGuess = (point, geofences) => session =>
  session.placedBy === null && isPlaceInDoubt(session)
    ? { ...session, ...probablyAtHome(point, geofences) }
    : session;
