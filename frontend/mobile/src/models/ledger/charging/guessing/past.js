// One way in which an owner with some routine may have charged over an itinerary, in kilometres of rated range.
// See guess.js for a `scene`.

// Shares of the charge limit: what a driver keeps in hand, and where a fast charge ends if not at the limit.
const RESERVE = { least: 0.05, most: 0.24 };
const FAST_STOP = { toLimitChance: 0.45, least: 0.8, most: 1.08 };
// Hours on the home charger, and the range that sockets and wall boxes add in one.
const NIGHT = { least: 5, most: 14 };
const BETWEEN_DRIVES = { least: 1, most: 5 };
const HOME_CHARGERS = [20, 45, 45, 65, 65];
// How often a car is at home between two drives.
const CALLS_HOME = { inTheEvening: 0.3, earlier: 0.08 };
// An owner who left the cable off on getting home seldom goes back out to it.
const SECOND_THOUGHTS = 0.4;
// Even a short outing may pass a public charger, but a car that hardly moves passes none.
const OUTING = { leastShare: 0.3, km: 10 };
const RARE_CHOICES_PER_PAST = 0.2;
const NEGLIGIBLE_KM = 3;

/** Rare choices are tried more often than they happen, and count for that much less. */
function chooses(past, chance) {
  const { days, random } = past.scene;
  const least = RARE_CHOICES_PER_PAST / days.length;
  const tried = Math.max(least, Math.min(1 - least, chance));
  const does = random.chance(tried);
  past.weight *= does ? chance / tried : (1 - chance) / (1 - tried);
  return does;
}

function charge(past, toKm, isAway) {
  const km = toKm - past.rangeKm;
  if (km > NEGLIGIBLE_KM) {
    past.rangeKm = toKm;
    past.chargedKm += km;
    past.awayKm += isAway ? km : 0;
    past.latestKm = km;
    past.latestWasAway = isAway;
  }
}

const chargeParked = past => charge(past, past.scene.limitKm, true);

function chargeFast(past) {
  const { random, limitKm } = past.scene;
  const share = random.chance(FAST_STOP.toLimitChance)
    ? 1
    : random.between(FAST_STOP.least, FAST_STOP.most);
  charge(past, limitKm * share, true);
}

function chargeAtHome(past, hours) {
  const { random, limitKm, habit } = past.scene;
  const km =
    (habit.homeKmPerHour ?? random.pick(HOME_CHARGERS)) *
    random.between(hours.least, hours.most);
  charge(past, Math.min(limitKm, past.rangeKm + km), false);
}

/** Stops at a fast charger, in good time, whenever the way would eat into the reserve. */
function drive(past, km) {
  let leftKm = km;
  while (past.rangeKm - leftKm < past.reserveKm) {
    const reachKm = Math.max(0, past.rangeKm - past.reserveKm);
    const legKm = reachKm * past.scene.random.between(0.5, 1);
    past.rangeKm -= legKm;
    leftKm -= legKm;
    chargeFast(past);
  }
  past.rangeKm -= leftKm;
}

function chanceOfCallingHome(scene, day, beforeKm, afterKm) {
  const { days, fromHomeKm, limitKm } = scene;
  const canBeThere =
    beforeKm + afterKm < limitKm / 2 &&
    (day > 0 || beforeKm >= fromHomeKm.atStart) &&
    (day < days.length - 1 || afterKm >= fromHomeKm.atEnd);
  const isEvening = days[day].hasEvening && beforeKm > afterKm;
  return canBeThere ? CALLS_HOME[isEvening ? 'inTheEvening' : 'earlier'] : 0;
}

/** A day has one chance to charge by choice, somewhere along its way. */
function liveDay(past, day, km) {
  const { scene, routine } = past;
  const { random, limitKm, days } = scene;
  const beforeKm = km * random.next();
  drive(past, beforeKm);

  const level = past.rangeKm / limitKm;
  const isOut =
    Math.max(days[day].share, OUTING.leastShare) * Math.min(1, km / OUTING.km);
  const parked = routine.parked(level);
  const away = parked + routine.fast(level);
  const callsHome = chanceOfCallingHome(scene, day, beforeKm, km - beforeKm);
  if (chooses(past, away * isOut)) {
    (random.chance(parked / away) ? chargeParked : chargeFast)(past);
  } else if (callsHome > 0 && chooses(past, callsHome * routine.home(level))) {
    chargeAtHome(past, BETWEEN_DRIVES);
  }
  drive(past, km - beforeKm);
}

function spendNightAtHome(past, legs, day) {
  const { start, endsOnHomeCable, limitKm } = past.scene;
  const isTheChargeSeen =
    endsOnHomeCable &&
    day === legs.length - 2 &&
    legs[day + 1].km < NEGLIGIBLE_KM;
  const hadDeclined =
    day === 0 && start.stoodUnplugged && legs[0].km < NEGLIGIBLE_KM;
  const chance =
    past.routine.home(past.rangeKm / limitKm) *
    (hadDeclined ? SECOND_THOUGHTS : 1);
  if (!isTheChargeSeen && chooses(past, chance)) {
    chargeAtHome(past, NIGHT);
  }
}

/**
 * Plays the `legs` with a car that uses `surprise` deviations more than expected. Gives the `rangeKm` left, what was
 * `charged`, how much of it `away`, the `latest` charge, and a `weight` for the choices made.
 */
export function livePast(scene, legs, routine, surprise) {
  const { random, limitKm, days, start } = scene;
  const past = {
    scene,
    routine,
    surprise,
    weight: 1,
    rangeKm: start.rangeKm,
    reserveKm: Math.min(
      scene.lowestKm,
      limitKm * random.between(RESERVE.least, RESERVE.most),
    ),
    chargedKm: 0,
    awayKm: 0,
    latestKm: 0,
    latestWasAway: false,
  };
  if (start.isDue && start.atHome) {
    chargeAtHome(past, NIGHT);
  } else if (start.isDue) {
    chargeParked(past);
  }
  const use = Math.max(0, 1 + surprise * scene.uncertainShare);
  legs.forEach(({ km, endsAtHome }, day) => {
    liveDay(past, day, (km + scene.dailyDrainKm * days[day].share) * use);
    if (endsAtHome) {
      spendNightAtHome(past, legs, day);
    }
  });
  return past;
}
