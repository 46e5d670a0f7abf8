// How the driving in a gap may have been spread over its days, in kilometres of rated range. See guess.js for a `scene`.
import { range, sum } from 'd3-array';
import { usualDayKm } from '@/models/ledger/charging/habit';
import { bell } from './bell';

// Rated range for each kilometre as the crow flies.
const DETOUR = { least: 1.1, most: 1.9 };
// Spreads are of the logarithm: of one day, and of the gap's true distance from the sum of its days.
const ORDINARY = {
  driveChance: 0.9,
  spread: 0.45,
  totalSpread: 0.3,
  leastKm: 0.5,
  slackKm: 10,
};
const JOURNEY = {
  weekdayChance: 0.02,
  weekendChance: 0.1,
  overnightChance: 0.35,
  leastKm: 100,
  usualKm: 400,
  spread: 0.6,
};
// Of long ways from or to home with a whole day left for them, the share that take no night.
const SAME_DAY_CHANCE = 0.8;

const likeliness = (km, usualKm, spread) =>
  bell(Math.log(km / usualKm), spread) / km;

const journeyChanceOf = ({ share, isWeekend }) =>
  share * (isWeekend ? JOURNEY.weekendChance : JOURNEY.weekdayChance);

/** A leg for each day, with only the way home from where the gap began and the way out to where it ended. */
function drawWays({ drivenKm, habit, days, fromHomeKm, random }) {
  const detour = random.between(DETOUR.least, DETOUR.most);
  const backKm = fromHomeKm.atStart * detour;
  const outKm = fromHomeKm.atEnd * detour;
  const scale = Math.min(1, drivenKm / (backKm + outKm + 1));
  const farKm = usualDayKm(habit) + JOURNEY.leastKm;
  const final = days.length - 1;
  const takesNight = (km, day) =>
    final > 0 &&
    km > farKm &&
    !random.chance(days[day].share * SAME_DAY_CHANCE);
  const backDay = takesNight(backKm, 0) ? 1 : 0;
  const outDay = takesNight(outKm, final) ? final - 1 : final;
  const stayedAway = scale < 1 && Math.min(backKm, outKm) > farKm;
  return days.map((_, day) => ({
    km: scale * ((day === backDay) * backKm + (day === outDay) * outKm),
    endsAtHome: !stayedAway && day >= backDay && day < outDay,
  }));
}

/** What is driven on an ordinary day besides `wayKm`. */
function drawErrandsKm({ habit, random }, { share }, wayKm) {
  if (!random.chance(share * ORDINARY.driveChance)) {
    return ORDINARY.leastKm;
  }
  const km = usualDayKm(habit) * Math.exp(random.normal(0, ORDINARY.spread));
  return wayKm > ORDINARY.leastKm ? Math.max(km / 5, km * share - wayKm) : km;
}

function asOrdinaryDays(legs, errands, openKm) {
  const { slackKm, totalSpread } = ORDINARY;
  const errandsKm = sum(errands);
  legs.forEach((leg, day) => (leg.km += (errands[day] * openKm) / errandsKm));
  return likeliness(openKm + slackKm, errandsKm + slackKm, totalSpread);
}

function withJourney({ days, random }, legs, errands, openKm) {
  const chance = sum(days, journeyChanceOf);
  let left = random.next() * chance;
  const first = days.findIndex(day => (left -= journeyChanceOf(day)) <= 0);
  const journeyKm = openKm - sum(errands) + errands[first];
  errands[first] = journeyKm;
  if (first < days.length - 1 && random.chance(JOURNEY.overnightChance)) {
    errands[first] = errands[first + 1] = (journeyKm + errands[first + 1]) / 2;
    legs[first].endsAtHome = false;
  }
  legs.forEach((leg, day) => (leg.km += errands[day]));
  return journeyKm >= JOURNEY.leastKm
    ? chance * likeliness(journeyKm, JOURNEY.usualKm, JOURNEY.spread)
    : 0;
}

function drawItinerary(scene) {
  const { drivenKm, days, random } = scene;
  const legs = drawWays(scene);
  const openKm = Math.max(1, drivenKm - sum(legs, leg => leg.km));
  const errands = days.map((day, index) =>
    drawErrandsKm(scene, day, legs[index].km),
  );
  const weight =
    openKm < JOURNEY.leastKm || random.chance(0.5)
      ? asOrdinaryDays(legs, errands, openKm)
      : withJourney(scene, legs, errands, openKm);
  return { legs, weight };
}

/** About `count` itineraries, each as often as it is likely. One is a `{km, endsAtHome}` for each day. */
export function drawItineraries(scene, count) {
  const drawn = range(2 * count).map(() => drawItinerary(scene));
  const total = sum(drawn, ({ weight }) => weight);
  const itineraries = [];
  let due = 0.5;
  drawn.forEach(({ legs, weight }) => {
    for (due += (weight / total) * count; due >= 1; due--) {
      itineraries.push(legs);
    }
  });
  return itineraries;
}
