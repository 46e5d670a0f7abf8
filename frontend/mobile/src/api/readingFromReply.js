import { apiError } from '@/models/status/apiErrors';
import {
  blankReading,
  CHARGING_STATES,
  perWheel,
} from '@/models/status/reading';
import { DAY_MS, SECOND_MS } from '@/utils/time';
import { KM_PER_MILE, PSI_PER_BAR } from '@/utils/units';

const EARLIEST_CAR_MS = Date.UTC(2012, 0);

const OPENINGS = {
  df: 'driver door',
  pf: 'passenger door',
  dr: 'rear driver-side door',
  pr: 'rear passenger-side door',
  fd_window: 'driver window',
  fp_window: 'passenger window',
  rd_window: 'rear driver-side window',
  rp_window: 'rear passenger-side window',
  ft: 'frunk',
  rt: 'trunk',
};

// A field that is missing or makes no sense is unknown; it never costs the rest of the reply.
const within = (value, low, high, factor = 1) =>
  typeof value === 'number' && value >= low && value <= high
    ? value * factor
    : null;
const amount = (value, factor) => within(value, 0, Number.MAX_VALUE, factor);
const percent = value => within(value, 0, 100);
const celsius = value => within(value, -80, 120);
const flag = value => (typeof value === 'boolean' ? value : null);
const oneOf = (value, choices) => (choices.includes(value) ? value : null);
// A sensor that has not reported reads 0.
const psi = bar => amount(bar, PSI_PER_BAR) || null;

const fromCharge = charge => ({
  rangeKm: amount(charge.battery_range, KM_PER_MILE),
  socPct: percent(charge.usable_battery_level) ?? percent(charge.battery_level),
  shownSocPct: percent(charge.battery_level),
  usableSocPct: percent(charge.usable_battery_level),
  chargingState: oneOf(charge.charging_state, CHARGING_STATES),
  chargerKw: amount(charge.charger_power),
  chargeLimitPct: percent(charge.charge_limit_soc),
  minutesToLimit:
    amount(charge.minutes_to_full_charge) ??
    amount(charge.time_to_full_charge, 60),
  energyAddedKwh: amount(charge.charge_energy_added),
  rangeAddedKm: amount(charge.charge_miles_added_rated, KM_PER_MILE),
  fastCharger: flag(charge.fast_charger_present),
});

const fromClimate = climate => ({
  cabinC: celsius(climate.inside_temp),
  outsideC: celsius(climate.outside_temp),
  climateOn: flag(climate.is_climate_on),
});

function fromDrive(drive) {
  const lat = within(drive.latitude, -90, 90);
  const lng = within(drive.longitude, -180, 180);
  const located = lat !== null && lng !== null && (lat !== 0 || lng !== 0);
  return {
    // A parked car reports null as often as P.
    gear:
      drive.shift_state === null
        ? 'P'
        : oneOf(drive.shift_state, ['P', 'R', 'N', 'D']),
    ...(located && { lat, lng }),
  };
}

function fromVehicle(vehicle, takenAtMs) {
  const tirePsi = perWheel(wheel => psi(vehicle[`tpms_pressure_${wheel}`]));
  const reported = Object.keys(OPENINGS).filter(
    part => amount(vehicle[part]) !== null,
  );
  const update = vehicle.software_update?.status;
  return {
    locked: flag(vehicle.locked),
    sentryOn: flag(vehicle.sentry_mode),
    odometerKm: amount(vehicle.odometer, KM_PER_MILE) || null,
    tirePsi,
    tireSeenAtMs: perWheel(wheel => {
      const seenAtMs = amount(
        vehicle[`tpms_last_seen_pressure_time_${wheel}`],
        SECOND_MS,
      );
      // Some cars date their tires in the future.
      return tirePsi[wheel] && seenAtMs > EARLIEST_CAR_MS
        ? Math.min(seenAtMs, takenAtMs)
        : null;
    }),
    recommendedFrontPsi: psi(vehicle.tpms_rcp_front_value),
    recommendedRearPsi: psi(vehicle.tpms_rcp_rear_value),
    userPresent: flag(vehicle.is_user_present),
    updating:
      typeof update === 'string'
        ? ['downloading', 'installing'].includes(update)
        : null,
    openings: reported.length
      ? reported.filter(part => vehicle[part] > 0).map(part => OPENINGS[part])
      : null,
  };
}

const SECTION_READERS = {
  charge_state: fromCharge,
  climate_state: fromClimate,
  drive_state: fromDrive,
  vehicle_state: fromVehicle,
};

/** The newest believable time on a reply's sections, or null. */
export function replyTimeMs(reply, latestMs = Number.MAX_SAFE_INTEGER) {
  const times = Object.keys(SECTION_READERS).map(name =>
    within(reply?.response?.[name]?.timestamp, EARLIEST_CAR_MS, latestMs),
  );
  return Math.round(Math.max(...times)) || null;
}

/** A `vehicle_data` reply as a reading in km, °C and psi. A reply about another car is refused. */
export function readingFromReply(reply, vin, nowMs) {
  const car = reply?.response;
  const sections = Object.keys(SECTION_READERS).filter(name => car?.[name]);
  if (sections.length === 0 || (car.vin ?? vin) !== vin) {
    throw apiError('unreadable');
  }
  // A time far ahead would outrank every later reading.
  const takenAtMs = replyTimeMs(reply, nowMs + DAY_MS) ?? nowMs;
  return Object.assign(
    blankReading(vin, takenAtMs),
    { rightHandDrive: flag(car.vehicle_config?.rhd) },
    ...sections.map(name => SECTION_READERS[name](car[name], takenAtMs)),
  );
}
