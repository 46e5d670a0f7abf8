import { column } from '@/models/storage/columns';
import { isNumber, isText } from '@/models/storage/valueChecks';

// A field that is `lasting` still says something when old, so it is carried over a reply that lacks it.
// The others, such as gear or charging power, describe a moment.
const lasting = true;

/** The fields that every snapshot keeps, beside its car, time and tires. */
export const SNAPSHOT_FIELDS = {
  rangeKm: column.distance({ csv: 'range', lasting }),
  // The usable level where the car gives one, else the level that it shows.
  socPct: column.integer({ csv: 'charge_pct', lasting }),
  shownSocPct: column.integer({ csv: 'shown_charge_pct' }),
  usableSocPct: column.integer({ csv: 'usable_charge_pct' }),
  batteryCapKwhEst: column.decimal({ csv: 'estimated_capacity_kwh', lasting }),
  chargingState: column.text({ csv: 'charging_state', lasting }),
  chargerKw: column.decimal({ csv: 'charger_kw' }),
  chargeLimitPct: column.integer({ csv: 'charge_limit_pct', lasting }),
  minutesToLimit: column.integer({
    csv: 'time_to_limit_min',
    format: 'decimal',
  }),
  // Both counters restart at plug-in and usually outlast unplugging.
  energyAddedKwh: column.decimal({ csv: 'energy_added_kwh' }),
  rangeAddedKm: column.distance({ csv: 'range_added' }),
  fastCharger: column.flag({ csv: 'fast_charger' }),
  cabinC: column.temperature({ csv: 'cabin', lasting }),
  outsideC: column.temperature({ csv: 'outside', lasting }),
  climateOn: column.flag({ csv: 'climate_on' }),
  locked: column.flag({ csv: 'locked', lasting }),
  sentryOn: column.flag({ csv: 'sentry_on', lasting }),
  odometerKm: column.distance({ csv: 'odometer', lasting }),
  // P, R, N or D.
  gear: column.text({ csv: 'gear' }),
  lat: column.latitude({ csv: 'latitude', lasting }),
  lng: column.longitude({ csv: 'longitude', lasting }),
};

const isFlag = value => typeof value === 'boolean';
const isNames = value => Array.isArray(value) && value.every(isText);

/** The fields that only the latest reading keeps. They need no migration. */
export const LATEST_ONLY_FIELDS = {
  recommendedFrontPsi: { isValid: isNumber, lasting },
  recommendedRearPsi: { isValid: isNumber, lasting },
  rightHandDrive: { isValid: isFlag, lasting },
  userPresent: { isValid: isFlag },
  updating: { isValid: isFlag },
  // Whatever stands open, such as "driver door" or "trunk".
  openings: { isValid: isNames },
};

export const READING_FIELDS = { ...SNAPSHOT_FIELDS, ...LATEST_ONLY_FIELDS };
