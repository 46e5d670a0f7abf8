function activityOf({ isDriving, battery }) {
  if (isDriving) {
    return 'driving';
  }
  if (battery.isCharging) {
    return battery.charger.isFast ? 'fastCharging' : 'slowCharging';
  }
  if (battery.startsAtMs !== null) {
    return 'scheduled';
  }
  return battery.charger ? 'charged' : 'parked';
}

/** A look at a car from outside the Fleet API, which neither disturbs it nor is logged. */
export function carView(car) {
  const { vin, display_name: name, state } = car.summary();
  const { sleep, battery } = car;
  const secondsUntil = atMs =>
    Number.isFinite(atMs) && atMs > car.ownTimeMs
      ? Math.ceil((atMs - car.ownTimeMs) / 1000)
      : null;
  return {
    vin,
    name,
    state,
    activity: activityOf(car),
    sleepsInS: secondsUntil(sleep.sleepsAtMs),
    wakesInS: secondsUntil(sleep.wakesAtMs),
    chargesInS: secondsUntil(battery.startsAtMs),
    ...sleep.timing,
    socPct: battery.socPct,
    rangeMiles: battery.storedKwh * battery.ratedMilesPerKwh,
    odometerMiles: car.odometerMiles,
    tiresBar: car.tiresBar,
    locked: car.locked,
    sentry: car.sentry,
  };
}
