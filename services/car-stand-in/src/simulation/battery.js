export const CHARGERS = {
  slow: { powerKw: 11, efficiency: 0.9, isFast: false },
  fast: { powerKw: 120, efficiency: 0.97, isFast: true },
};

/** The pack, the charger that it is plugged into and the counter of energy added. */
export class Battery {
  charger = null;
  // From the last charge, by which the app works out the energy of a trip.
  addedKwh = 23.4;

  constructor({ capacityKwh, fullRangeMiles, socPct, chargeLimitPct }) {
    Object.assign(this, { capacityKwh, socPct, chargeLimitPct });
    this.ratedMilesPerKwh = fullRangeMiles / capacityKwh;
  }

  get storedKwh() {
    return (this.socPct / 100) * this.capacityKwh;
  }

  get isCharging() {
    return this.charger !== null && this.socPct < this.chargeLimitPct;
  }

  get intakeKw() {
    return this.isCharging ? this.charger.powerKw * this.charger.efficiency : 0;
  }

  get hoursToLimit() {
    const limitKwh = (this.chargeLimitPct / 100) * this.capacityKwh;
    return this.isCharging ? (limitKwh - this.storedKwh) / this.intakeKw : 0;
  }

  /** As in a real car, the counter restarts at plug-in and survives unplugging. */
  plugIn(kind) {
    if (this.charger !== CHARGERS[kind]) {
      this.charger = CHARGERS[kind];
      this.addedKwh = 0;
    }
  }

  unplug() {
    this.charger = null;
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

  flow(powerKw, hours, endPct) {
    const pctPerHour = (powerKw / this.capacityKwh) * 100;
    const hoursToEnd = (endPct - this.socPct) / pctPerHour;
    this.socPct =
      hours < hoursToEnd ? this.socPct + pctPerHour * hours : endPct;
    return Math.min(hours, hoursToEnd);
  }
}
