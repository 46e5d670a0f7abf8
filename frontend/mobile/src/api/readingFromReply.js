import { apiError } from '@/models/status/apiErrors';
import {
  blankReading,
  CHARGING_STATES,
  dropImpossibleValues,
  perWheel,
  WHEELS,
} from '@/models/status/reading';
import { DAY_MS, SECOND_MS } from '@/utils/time';
import { KM_PER_MILE, PSI_PER_BAR } from '@/utils/units';

const EARLIEST_CAR_MS = Date.UTC(2012, 0);
const LONGEST_SCHEDULE_MS = 8 * DAY_MS;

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
const number = (value, factor = 1) =>
  typeof value === 'number' ? value * factor : null;
const within = (value, low, high) =>
  number(value) >= low && value <= high ? value : null;
const flag = value => (typeof value === 'boolean' ? value : null);
const oneOf = (value, choices) => (choices.includes(value) ? value : null);
const psi = bar => number(bar, PSI_PER_BAR);

const fromCharge = (charge, { takenAtMs, display }) => ({
  rangeKm: number(charge.battery_range, KM_PER_MILE),
  shownRangeKm: number(
    display?.gui_range_display === 'Ideal'
      ? (charge.ideal_battery_range ?? charge.battery_range)
      : charge.battery_range,
    KM_PER_MILE,
  ),
  shownSocPct: number(charge.battery_level),
  usableSocPct: number(charge.usable_battery_level),
  chargingState: oneOf(charge.charging_state, CHARGING_STATES),
  chargerKw: number(charge.charger_power),
  chargeLimitPct: number(charge.charge_limit_soc),
  minutesToLimit:
    number(charge.minutes_to_full_charge) ??
    number(charge.time_to_full_charge, 60),
  energyAddedKwh: number(charge.charge_energy_added),
  rangeAddedKm: number(charge.charge_miles_added_rated, KM_PER_MILE),
  fastCharger: flag(charge.fast_charger_present),
  chargeStartsAtMs:
    charge.scheduled_charging_pending === true
      ? within(
          number(charge.scheduled_charging_start_time, SECOND_MS),
          takenAtMs,
          takenAtMs + LONGEST_SCHEDULE_MS,
        )
      : null,
});

const fromClimate = climate => ({
  cabinC: number(climate.inside_temp),
  outsideC: number(climate.outside_temp),
  climateOn: flag(climate.is_climate_on),
});

const fromRoute = drive => ({
  routeKmLeft: number(drive.active_route_miles_to_arrival, KM_PER_MILE),
  routeMinutesLeft: number(drive.active_route_minutes_to_arrival),
  arrivalSocPct: number(drive.active_route_energy_at_arrival),
});

const fromDrive = drive => ({
  // A parked car reports null as often as P.
  gear:
    drive.shift_state === null
      ? 'P'
      : oneOf(drive.shift_state, ['P', 'R', 'N', 'D']),
  lat: number(drive.latitude),
  lng: number(drive.longitude),
  // A finished route's values linger, without its destination.
  ...(drive.active_route_destination && fromRoute(drive)),
});

function fromVehicle(vehicle, { takenAtMs }) {
  const reported = Object.keys(OPENINGS).filter(
    part => number(vehicle[part]) !== null,
  );
  const warningsOf = wheel =>
    ['soft', 'hard']
      .map(level => flag(vehicle[`tpms_${level}_warning_${wheel}`]))
      .filter(warning => warning !== null);
  const update = vehicle.software_update?.status;
  return {
    locked: flag(vehicle.locked),
    sentryOn: flag(vehicle.sentry_mode),
    odometerKm: number(vehicle.odometer, KM_PER_MILE),
    tirePsi: perWheel(wheel => psi(vehicle[`tpms_pressure_${wheel}`])),
    tireSeenAtMs: perWheel(wheel => {
      const seenAtMs = number(
        vehicle[`tpms_last_seen_pressure_time_${wheel}`],
        SECOND_MS,
      );
      // Some cars date their tires in the future.
      return seenAtMs > EARLIEST_CAR_MS ? Math.min(seenAtMs, takenAtMs) : null;
    }),
    warnedWheels: WHEELS.flatMap(warningsOf).length
      ? WHEELS.filter(wheel => warningsOf(wheel).includes(true))
      : null,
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
export function replyTimeMs(reply) {
  const times = Object.keys(SECTION_READERS).map(name =>
    within(
      reply?.response?.[name]?.timestamp,
      EARLIEST_CAR_MS,
      Number.MAX_SAFE_INTEGER,
    ),
  );
  return Math.round(Math.max(...times)) || null;
}

/**
 * A `vehicle_data` reply as a reading in km, °C and psi, dated by the car but no later than its arrival at `nowMs`.
 * A reply about another car is refused.
 */
export function readingFromReply(reply, vin, nowMs) {
  const car = reply?.response;
  const sections = Object.keys(SECTION_READERS).filter(name => car?.[name]);
  if (sections.length === 0 || (car.vin ?? vin) !== vin) {
    throw apiError('unreadable');
  }
  const takenAtMs = Math.min(replyTimeMs(reply) ?? nowMs, nowMs);
  const context = { takenAtMs, display: car.gui_settings };
  const reading = dropImpossibleValues(
    Object.assign(
      blankReading(vin, takenAtMs),
      { rightHandDrive: flag(car.vehicle_config?.rhd) },
      ...sections.map(name => SECTION_READERS[name](car[name], context)),
    ),
  );
  return { ...reading, socPct: reading.usableSocPct ?? reading.shownSocPct };
}
