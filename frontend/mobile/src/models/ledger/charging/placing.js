import { isHomeRuledOut, usualOdds } from './guessing/routines';
import { chargedAway } from './guessing/verdicts';
import { isDueToCharge, stayedPut } from './observation';
import { geofenceAt } from './session';
import { homeNear, leftHomeFull } from './whereabouts';

// An estimate is not split for less.
const SMALLEST_PART_KWH = 5;

/** It takes no position, since the car was not seen there. */
export const probablyAtHome = (seen, geofences) => ({
  placedBy: 'guess',
  geofenceId: homeNear(seen, geofences)?.id ?? null,
});

/** The place of a charge where the car was seen. With no position, a slow charger is probably the one at home. */
export function placeOf(seen, geofences) {
  const { lat, lng, pluggedIn } = seen;
  const fastCharger = pluggedIn ? seen.fastCharger : null;
  return {
    lat,
    lng,
    fastCharger,
    ...(lat === null && !fastCharger && probablyAtHome(seen, geofences)),
  };
}

/** The gap's later observation, if it was made where the car last charged, or null. */
export function madeAtCharger({ last, seen, geofences }) {
  if (stayedPut(last, seen)) {
    return { ...seen, lat: seen.lat ?? last.lat, lng: seen.lng ?? last.lng };
  }
  const stillFull =
    seen.roomKm === 0 &&
    (geofenceAt(seen, geofences) ||
      !homeNear(seen, geofences) ||
      !leftHomeFull(seen, geofences));
  return seen.pluggedIn || stillFull ? seen : null;
}

function splitEstimate(kwh, awayKwh, atHome, away) {
  const homeKwh = kwh - awayKwh;
  if (Math.min(homeKwh, awayKwh) >= SMALLEST_PART_KWH) {
    return [
      { kwh: homeKwh, ...atHome },
      { kwh: awayKwh, ...away },
    ];
  }
  return kwh > 0 ? [{ kwh, ...(homeKwh > awayKwh ? atHome : away) }] : [];
}

/**
 * Where the charging in a gap took place, by the `guess` at it, if any; see guessing/guess.js. Gives the `place` of the plug-in
 * that added `latestKwh`, and the `estimates`, each `{kwh, ...place}`, that make up `unseenKwh`.
 */
export function placeCharges(gap, guess, { latestKwh, unseenKwh }) {
  const { last, seen, habit, geofences } = gap;
  const wasDue = isDueToCharge(last) && unseenKwh === 0;
  const charger = madeAtCharger(gap) ?? (wasDue ? last : null);
  const seenPlace = charger && placeOf(charger, geofences);
  if (stayedPut(last, seen)) {
    return {
      place: seenPlace,
      estimates: splitEstimate(unseenKwh, 0, seenPlace),
    };
  }

  // With home ruled out, what any other owner would have charged there stays open, in case the odds were wrong.
  const isRuledOut = isHomeRuledOut(habit);
  const atHome = isRuledOut
    ? { placedBy: null }
    : probablyAtHome(seen, geofences);
  const { countedWasAway = false, unseenAwayKwh = 0 } = guess
    ? chargedAway(
        isRuledOut ? { ...guess, odds: usualOdds() } : guess,
        unseenKwh,
        charger ? 0 : latestKwh,
      )
    : {};
  const away = { placedBy: 'away' };
  return {
    place: seenPlace ?? (countedWasAway ? away : atHome),
    estimates: splitEstimate(unseenKwh, unseenAwayKwh, atHome, away),
  };
}
