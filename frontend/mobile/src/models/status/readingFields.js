import { column } from '@/models/storage/columns';
import { isNumber, isText, isTime } from '@/models/storage/valueChecks';

// A field that is `lasting` still says something when old, so it is carried over a reply that lacks it.
// The others, such as gear or charging power, describe a moment.
const lasting = true;

// A number outside what is `possible` is taken as unknown.
const PERCENT = [0, 100];
const RANGE_KM = [0, 2000];
const CELSIUS = [-80, 120];
const MINUTES = [0, 20_000];
// A sensor that has not reported reads 0.
export const POSSIBLE_PSI = [0.1, 150];

/** The fields that every snapshot keeps, beside its car, time and tires. */
export const SNAPSHOT_FIELDS = {
  rangeKm: column.distance({ csv: 'range', lasting, possible: RANGE_KM }),
  // What the car's own screen says: rated range, or ideal where the owner chose that.
  shownRangeKm: column.distance({
    csv: 'shown_range',
    since: 2,
    lasting,
    possible: RANGE_KM,
  }),
  // The usable level where the car gives one, else the level that it shows.
  socPct: column.integer({ csv: 'charge_pct', possible: PERCENT, lasting }),
  shownSocPct: column.integer({ csv: 'shown_charge_pct', possible: PERCENT }),
  usableSocPct: column.integer({ csv: 'usable_charge_pct', possible: PERCENT }),
  batteryCapKwhEst: column.decimal({ csv: 'estimated_capacity_kwh', lasting }),
  chargingState: column.text({ csv: 'charging_state', lasting }),
  chargerKw: column.decimal({ csv: 'charger_kw', possible: [0, 2000] }),
  chargeLimitPct: column.integer({
    csv: 'charge_limit_pct',
    possible: PERCENT,
    lasting,
  }),
  minutesToLimit: column.integer({
    csv: 'time_to_limit_min',
    possible: MINUTES,
    format: 'decimal',
  }),
  // Both counters restart at plug-in and usually outlast unplugging.
  energyAddedKwh: column.decimal({
    csv: 'energy_added_kwh',
    possible: [0, 2000],
  }),
  rangeAddedKm: column.distance({ csv: 'range_added', possible: [0, 20_000] }),
  fastCharger: column.flag({ csv: 'fast_charger' }),
  cabinC: column.temperature({ csv: 'cabin', possible: CELSIUS, lasting }),
  outsideC: column.temperature({ csv: 'outside', possible: CELSIUS, lasting }),
  climateOn: column.flag({ csv: 'climate_on' }),
  locked: column.flag({ csv: 'locked', lasting }),
  sentryOn: column.flag({ csv: 'sentry_on', lasting }),
  odometerKm: column.distance({
    csv: 'odometer',
    possible: [0.001, 5_000_000],
    lasting,
  }),
  // P, R, N or D.
  gear: column.text({ csv: 'gear' }),
  lat: column.latitude({ csv: 'latitude', possible: [-90, 90], lasting }),
  lng: column.longitude({ csv: 'longitude', possible: [-180, 180], lasting }),
};

const isFlag = value => typeof value === 'boolean';
const isNames = value => Array.isArray(value) && value.every(isText);

/** The fields that only the latest reading keeps. They need no migration. */
export const LATEST_ONLY_FIELDS = {
  recommendedFrontPsi: { isValid: isNumber, possible: POSSIBLE_PSI, lasting },
  recommendedRearPsi: { isValid: isNumber, possible: POSSIBLE_PSI, lasting },
  rightHandDrive: { isValid: isFlag, lasting },
  userPresent: { isValid: isFlag },
  updating: { isValid: isFlag },
  // Whatever stands open, such as "driver door" or "trunk".
  openings: { isValid: isNames },
  // The wheels for which the car shows its own pressure warning.
  warnedWheels: { isValid: isNames },
  // When a charge that waits for its schedule is due to start.
  chargeStartsAtMs: { isValid: isTime },
  // From the car's navigation, and unknown without a destination.
  routeKmLeft: { isValid: isNumber, possible: [0, 20_000] },
  routeMinutesLeft: { isValid: isNumber, possible: MINUTES },
  // Below 0 where the car does not expect to get there.
  arrivalSocPct: { isValid: isNumber, possible: [-1000, 100] },
};

export const READING_FIELDS = { ...SNAPSHOT_FIELDS, ...LATEST_ONLY_FIELDS };
