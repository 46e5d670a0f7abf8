const SMALLEST_SESSION_KWH = 0.1;
const MOVED_KM = 0.1;

/** What a reading says about charging. Where it lacks the charging state or the weather, those of `last` stand. */
export function observe(reading, last) {
  const { socPct, shownSocPct, chargeLimitPct, energyAddedKwh } = reading;
  const state = reading.chargingState ?? last?.state ?? null;
  const rangeKm = reading.rangeKm || null;
  const kmPerPct = socPct >= 1 ? rangeKm / socPct : 0;
  const levelPct = shownSocPct ?? socPct;
  const pluggedIn = state !== null && state !== 'Disconnected';
  return {
    atMs: reading.takenAtMs,
    state,
    pluggedIn,
    charging: state === 'Charging',
    hasCharged: state === 'Charging' || state === 'Complete',
    // A counter that is missing, cleared or stuck near 0 says nothing.
    countKwh: energyAddedKwh >= SMALLEST_SESSION_KWH ? energyAddedKwh : null,
    ...(reading.isMetered && { isMetered: true }),
    chargerKw: reading.chargerKw,
    fastCharger: reading.fastCharger,
    odometerKm: reading.odometerKm || null,
    rangeKm,
    // What still fits under the charge limit.
    roomKm:
      kmPerPct && chargeLimitPct
        ? Math.max(0, chargeLimitPct - levelPct) * kmPerPct
        : null,
    // What a cold pack keeps out of its range.
    heldBackKm: Math.max(0, levelPct - socPct) * kmPerPct,
    outsideC: reading.outsideC ?? last?.outsideC ?? null,
    // On a cable, Sentry draws from the wall.
    sentryOn: reading.sentryOn === true && !pluggedIn,
    lat: reading.lat,
    lng: reading.lng,
  };
}

/** Plugged in and waiting, as for a schedule. */
export const isDueToCharge = ({ pluggedIn, hasCharged }) =>
  pluggedIn && !hasCharged;

const haveOdometers = (earlier, later) =>
  earlier.odometerKm !== null && later.odometerKm !== null;

export const moved = (earlier, later) =>
  haveOdometers(earlier, later) &&
  later.odometerKm - earlier.odometerKm > MOVED_KM;

/** Without both odometers, a car has neither moved nor stayed put. */
export const stayedPut = (earlier, later) =>
  haveOdometers(earlier, later) && !moved(earlier, later);
