export const CHARGERS = {
  slow: { powerKw: 11, efficiency: 0.9, isFast: false },
  fast: { powerKw: 120, efficiency: 0.97, isFast: true },
};

/** The pack, the charger that it is plugged into and the counter of energy added. */
export class Battery {
  charger = null;
  // When a charge that waits for its schedule starts.
  startsAtMs = null;
  // From the last charge, by which the app works out the energy of a trip.
  addedKwh = 23.4;

  constructor({ capacityKwh, fullRangeMiles, socPct, chargeLimitPct }) {
    Object.assign(this, { capacityKwh, socPct, chargeLimitPct });
    this.ratedMilesPerKwh = fullRangeMiles / capacityKwh;
  }

  get storedKwh() {
    return (this.socPct / 100) * this.capacityKwh;
  }

  get hasMainsPower() {
    return this.charger !== null && this.startsAtMs === null;
  }

  get isCharging() {
    return this.hasMainsPower && this.socPct < this.chargeLimitPct;
  }

  get intakeKw() {
    return this.isCharging ? this.charger.powerKw * this.charger.efficiency : 0;
  }

  get hoursToLimit() {
    const limitKwh = (this.chargeLimitPct / 100) * this.capacityKwh;
    return this.isCharging ? (limitKwh - this.storedKwh) / this.intakeKw : 0;
  }

  /** As in a real car, the counter restarts at plug-in and survives unplugging. */
  plugIn(kind, startsAtMs) {
    this.startsAtMs = startsAtMs;
    if (this.charger !== CHARGERS[kind]) {
      this.charger = CHARGERS[kind];
      this.addedKwh = 0;
    }
  }

  unplug() {
    this.charger = this.startsAtMs = null;
  }

  /** Charges for `hours` or until the limit, and returns the hours taken. */
  charge(hours) {
    const { intakeKw } = this;
    const takenHours = this.flow(intakeKw, hours, this.chargeLimitPct);
    this.addedKwh += intakeKw * takenHours;
    return takenHours;
  }

  /** Supplies `powerKw` for `hours` or until empty, and returns the hours that it lasted. */
  drain(powerKw, hours) {
    return this.flow(-powerKw, hours, 0);
  }

  /** Runs a parked car for `hours` or down to `floorPct`, and returns the hours that it lasted. */
  standBy(pctPerDay, hours, floorPct) {
    if (this.hasMainsPower || pctPerDay === 0) {
      return hours;
    }
    const powerKw = ((pctPerDay / 100) * this.capacityKwh) / 24;
    return this.flow(-powerKw, hours, Math.min(floorPct, this.socPct));
  }

  flow(powerKw, hours, endPct) {
    const pctPerHour = (powerKw / this.capacityKwh) * 100;
    const hoursToEnd = (endPct - this.socPct) / pctPerHour;
    this.socPct =
      hours < hoursToEnd ? this.socPct + pctPerHour * hours : endPct;
    return Math.min(hours, hoursToEnd);
  }
}
