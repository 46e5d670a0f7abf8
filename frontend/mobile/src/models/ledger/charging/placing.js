import { chargesAtHome, noteSign } from './habit';
import { stayedPut } from './observation';
import { geofenceAt } from './session';
import {
  chargedAwayKm,
  homeNear,
  leftHomeFull,
  mayBeAtHome,
  signOfHabit,
} from './whereabouts';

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

/** The observation that was made where the car last charged, or null. */
function madeAtCharger({ last, seen, geofences }, unseenKwh) {
  if (stayedPut(last, seen)) {
    return { ...seen, lat: seen.lat ?? last.lat, lng: seen.lng ?? last.lng };
  }
  const stillFull =
    seen.roomKm === 0 &&
    (geofenceAt(seen, geofences) ||
      !homeNear(seen, geofences) ||
      !leftHomeFull(seen, geofences));
  if (seen.pluggedIn || stillFull) {
    return seen;
  }
  const wasWaiting = last.pluggedIn && !last.hasCharged;
  return wasWaiting && unseenKwh === 0 ? last : null;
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
 * Where the charging in a gap (see whereabouts.js) took place. Gives the `place` of the plug-in that added `latestKwh`, and
 * the `estimates`, each `{kwh, ...place}`, that make up `unseenKwh`. `earlierKwh` was added where the car was last seen.
 */
export function placeCharges(
  gap,
  { earlierKwh, latestKwh, unseenKwh },
  kwhPerKm,
) {
  const { last, seen, habit, geofences } = gap;
  noteSign(habit, signOfHabit(gap));
  const charger = madeAtCharger(gap, unseenKwh);
  if (stayedPut(last, seen)) {
    const place = placeOf(charger, geofences);
    return { place, estimates: splitEstimate(unseenKwh, 0, place) };
  }

  const ifAway = (kwh, where) =>
    where && !mayBeAtHome(where, geofences) ? kwh : 0;
  const seenAwayKwh = ifAway(earlierKwh, last) + ifAway(latestKwh, charger);
  const unplacedKwh = charger ? 0 : latestKwh;
  const rest = {
    ...gap,
    last:
      earlierKwh > 0
        ? { ...last, roomKm: 0, rangeKm: last.rangeKm + earlierKwh / kwhPerKm }
        : last,
    drivenKm: gap.drivenKm - seenAwayKwh / kwhPerKm,
  };
  const awayKwh =
    chargedAwayKm(rest, (unseenKwh + unplacedKwh) / kwhPerKm) * kwhPerKm;
  // The counter holds the last charge. If that looks like one at home, the others were away first.
  const latestWasAway =
    awayKwh > unplacedKwh / 2 + (leftHomeFull(seen, geofences) ? unseenKwh : 0);
  const atHome = probablyAtHome(seen, geofences);
  // Against a habit of charging at home, it is the readings that say so.
  const away = { placedBy: chargesAtHome(habit) ? 'away' : null };
  const guess = latestWasAway ? away : atHome;
  return {
    place: charger ? placeOf(charger, geofences) : guess,
    estimates: splitEstimate(
      unseenKwh,
      awayKwh - (latestWasAway ? unplacedKwh : 0),
      atHome,
      away,
    ),
  };
}
