// What one reading shows of its owner's ways.
import { isDriving } from '@/models/status/reading';
import { nightsBetween } from './guessing/days';
import { weighRoutines } from './guessing/routines';
import { noteCharge, noteHomeCharger, noteSentry } from './habit';
import { moved } from './observation';
import { FAR_KM, homeNear, isAtHome, kmFromHome } from './whereabouts';

// Of the days with a charge at a place, the share of sightings there that find the car on the cable.
const SEEN_ON_CABLE = 0.5;

/** The battery before `addedKm` went in, as a share of the limit. */
const levelOf = ({ rangeKm, roomKm }, addedKm = 0) =>
  rangeKm && roomKm !== null
    ? Math.max(0, rangeKm - addedKm) / (rangeKm + roomKm)
    : undefined;

/** With no position, a slow charger is probably the one at home. A stop on a journey says nothing of the routine. */
function notePlugIn({ habit, geofences, kwhPerKm }, last, seen) {
  const level = levelOf(seen, seen.hasCharged ? seen.countKwh / kwhPerKm : 0);
  const isOnJourney =
    kmFromHome(seen, geofences) > FAR_KM ||
    (seen.fastCharger && seen.odometerKm - last?.odometerKm > FAR_KM);
  if (!seen.fastCharger && (seen.lat === null || isAtHome(seen, geofences))) {
    noteCharge(habit, ['home'], level);
    habit.hasHomeCharger = true;
  } else if (!seen.fastCharger && !homeNear(seen, geofences)) {
    noteCharge(habit, ['home', 'parked'], level);
  } else if (!isOnJourney) {
    noteCharge(habit, [seen.fastCharger ? 'fast' : 'parked'], level);
  }
}

function noteNoCable({ habit, geofences }, seen) {
  const level = levelOf(seen);
  if (level !== undefined && seen.lat !== null && homeNear(seen, geofences)) {
    const place = isAtHome(seen, geofences) ? 'home' : 'parked';
    weighRoutines(habit, routine => 1 - SEEN_ON_CABLE * routine[place](level));
  }
}

export function noteSighting(book, reading, last, seen) {
  const { habit, geofences, kwhPerKm } = book;
  const hasArrived = !last || moved(last, seen);
  const atHome = isAtHome(seen, geofences);
  if (seen.pluggedIn && (hasArrived || !last.pluggedIn)) {
    notePlugIn(book, last, seen);
  }
  if (seen.charging && seen.chargerKw > 0 && seen.roomKm > 0 && atHome) {
    noteHomeCharger(habit, seen.chargerKw / kwhPerKm);
  }
  if (isDriving(reading)) {
    return;
  }
  // Once a day, so that an owner who looks often is not judged on one day many times.
  if (!seen.pluggedIn && (!last || nightsBetween(last, seen) > 0)) {
    noteNoCable(book, seen);
  }
  if (reading.locked && (hasArrived || seen.sentryOn > last.sentryOn)) {
    noteSentry(habit, atHome, reading.sentryOn);
    // Whoever guards the car at home guards it elsewhere.
    if (atHome && reading.sentryOn) {
      noteSentry(habit, false, true);
    }
  }
}
