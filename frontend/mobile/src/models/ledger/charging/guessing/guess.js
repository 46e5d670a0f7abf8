// What probably happened in a gap that nobody watched. Each routine is played through many ways that the days could
// have gone, and each of these pasts counts for as much as it agrees with the next reading's range and counter.
// A `gap` is `{last, seen, habit, geofences}` with the range that it took: `spentKm` in all, give or take `uncertainKm`,
// and of that `drivenKm`.
import { mean, sum } from 'd3-array';
import { isDueToCharge } from '@/models/ledger/charging/observation';
import {
  isAtHome,
  kmFromHome,
  mayBeAtHome,
} from '@/models/ledger/charging/whereabouts';
import { seededRandom } from '@/utils/random';
import { bell } from './bell';
import { daysBetween } from './days';
import { drawItineraries } from './itinerary';
import { livePast } from './past';
import { ROUTINES } from './routines';

// For each routine. The days bound the work however long the gap.
const MOST_PLAYED = { pasts: 150, days: 600 };
// The pasts are a rough picture of a life, so a gap says less of the routine than it seems to; the fewer, the less.
const TRUST = 0.7;
// How far a true past may be off: so many kilometres, and a share of the amount.
const RANGE_SLACK = { km: 6, share: 0.02 };
const COUNTER_SLACK = { km: 4, share: 0.08 };
const NO_CHARGE_FITS_COUNTER = 0.01;
const SMALLEST_BATTERY_KM = 100;

/** What all of a gap's pasts have in common. */
function sceneOf(gap, { earlierKm, placedKm }) {
  const { last, seen, habit, geofences, drivenKm, spentKm, uncertainKm } = gap;
  const days = daysBetween(last, seen);
  const endKm = seen.rangeKm - placedKm;
  return {
    // The same readings always give the same sessions.
    random: seededRandom(seen.atMs),
    habit,
    days,
    drivenKm,
    dailyDrainKm: (spentKm - drivenKm) / sum(days, day => day.share),
    uncertainShare: uncertainKm / Math.max(spentKm, uncertainKm),
    limitKm: Math.max(
      last.rangeKm + last.roomKm,
      seen.rangeKm + seen.roomKm,
      SMALLEST_BATTERY_KM,
    ),
    // This driver's reserve is no more than the battery was seen to hold.
    lowestKm: Math.max(0, Math.min(last.rangeKm, endKm) - RANGE_SLACK.km),
    fromHomeKm: {
      atStart: kmFromHome(last, geofences),
      atEnd: kmFromHome(seen, geofences),
    },
    start: {
      rangeKm: last.rangeKm + earlierKm,
      atHome: mayBeAtHome(last, geofences),
      stoodUnplugged: !last.pluggedIn && isAtHome(last, geofences),
      isDue: isDueToCharge(last) && earlierKm === 0,
    },
    endKm,
    endsOnHomeCable: seen.pluggedIn && mayBeAtHome(seen, geofences),
  };
}

const fit = (offKm, slack, amountKm) =>
  bell(offKm, slack.km + slack.share * amountKm);

/** Leaves in the past's sums only what the counter does not hold. */
function holdToCounter(past, countedKm) {
  const { latestKm, latestWasAway } = past;
  past.weight *=
    fit(latestKm - countedKm, COUNTER_SLACK, countedKm) *
    (latestKm > 0 ? 1 : NO_CHARGE_FITS_COUNTER);
  past.chargedKm -= latestKm;
  past.awayKm -= latestWasAway ? latestKm : 0;
}

/**
 * `known` holds the range that was given to the plug-in last seen (`earlierKm`) and to a later one, which is either
 * where the car is now (`placedKm`) or somewhere unknown (`countedKm`). For each of the routines, it gives the `pasts`,
 * their `likelihoods` and the `odds` that it had before.
 */
export function guessPasts(gap, known) {
  const scene = sceneOf(gap, known);
  const count = Math.min(
    MOST_PLAYED.pasts,
    Math.ceil(MOST_PLAYED.days / scene.days.length),
  );
  const itineraries = drawItineraries(scene, count);
  const surprises = itineraries.map(() => scene.random.normal());
  const offset = mean(surprises);
  const pasts = ROUTINES.map(routine =>
    itineraries.map((legs, index) => {
      const past = livePast(scene, legs, routine, surprises[index] - offset);
      past.weight *= fit(past.rangeKm - scene.endKm, RANGE_SLACK, gap.spentKm);
      if (known.countedKm > 0) {
        holdToCounter(past, known.countedKm);
      }
      return past;
    }),
  );
  const trust = TRUST * Math.sqrt(count / MOST_PLAYED.pasts);
  return {
    pasts,
    likelihoods: pasts.map(some => sum(some, past => past.weight) ** trust),
    odds: gap.habit.routineOdds,
  };
}
