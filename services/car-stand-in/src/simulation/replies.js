import { placeOnRingRoad } from './ringRoad';

const RECOMMENDED_BAR = 2.9;
const SOFT_WARNING_BAR = 2.4;
const DRIVING_CABIN_C = 21;
const NONE = '<invalid>';
const IDLE_VOLTS = 2;
const MAINS_VOLTS = 240;
const IDEAL_PER_RATED_MILE = 0.8;

const round = (value, decimals = 0) => Number(value.toFixed(decimals));
const epochSeconds = ms => Math.floor(ms / 1000);

function plugFields({ charger, isCharging, hasMainsPower }) {
  if (!charger) {
    return { charging_state: 'Disconnected', fast_charger_type: NONE };
  }
  const idleState = hasMainsPower ? 'Complete' : 'Stopped';
  return {
    charging_state: isCharging ? 'Charging' : idleState,
    fast_charger_type: charger.isFast ? 'Combo' : 'ACSingleWireCAN',
  };
}

function scheduleFields({ battery: { startsAtMs }, skippedMs }) {
  const pending = startsAtMs !== null;
  return {
    scheduled_charging_mode: pending ? 'StartAt' : 'Off',
    scheduled_charging_pending: pending,
    scheduled_charging_start_time: pending
      ? epochSeconds(startsAtMs - skippedMs)
      : null,
  };
}

function chargeState(car) {
  const { battery } = car;
  const { charger, isCharging, addedKwh, ratedMilesPerKwh } = battery;
  const isFast = charger?.isFast ?? false;
  const rangeMiles = round(battery.storedKwh * ratedMilesPerKwh, 2);
  return {
    ...plugFields(battery),
    ...scheduleFields(car),
    battery_level: round(battery.socPct),
    usable_battery_level: round(battery.socPct),
    battery_range: rangeMiles,
    ideal_battery_range: round(rangeMiles * IDEAL_PER_RATED_MILE, 2),
    charge_limit_soc: battery.chargeLimitPct,
    charge_energy_added: round(addedKwh, 2),
    // Cars report it in half miles.
    charge_miles_added_rated: round(addedKwh * ratedMilesPerKwh * 2) / 2,
    charge_port_door_open: charger !== null,
    charge_rate: round(battery.intakeKw * ratedMilesPerKwh, 1),
    charger_power: isCharging ? charger.powerKw : 0,
    charger_voltage: isCharging && !isFast ? MAINS_VOLTS : IDLE_VOLTS,
    fast_charger_present: isFast,
    fast_charger_brand: isFast ? 'Tesla' : NONE,
    minutes_to_full_charge: Math.ceil(battery.hoursToLimit * 60),
    time_to_full_charge: round(battery.hoursToLimit, 2),
  };
}

const climateState = ({ profile, isDriving }) => ({
  inside_temp: isDriving ? DRIVING_CABIN_C : profile.cabinC,
  outside_temp: profile.outsideC,
  is_climate_on: isDriving,
  is_preconditioning: false,
  climate_keeper_mode: 'off',
});

const routeFields = ({ miles, hours, arrivalSocPct }) => ({
  active_route_destination: 'Lookout Point',
  active_route_miles_to_arrival: round(miles, 2),
  active_route_minutes_to_arrival: round(hours * 60, 2),
  active_route_energy_at_arrival: round(arrivalSocPct),
});

const driveState = car => ({
  shift_state: car.isDriving ? 'D' : null,
  speed: car.speedMph,
  power: round(car.drivePowerKw - car.battery.intakeKw),
  ...(car.route && routeFields(car.route)),
});

function locationData(car) {
  const place = placeOnRingRoad(car.profile.home, car.drivenMiles);
  return {
    latitude: round(place.latitude, 6),
    longitude: round(place.longitude, 6),
    heading: Math.floor(place.headingDeg),
    gps_as_of: epochSeconds(car.now()),
  };
}

const tireFields = ({ tiresBar, tiresSeenAtMs }) =>
  Object.fromEntries(
    Object.entries(tiresBar).flatMap(([wheel, bar]) => [
      [`tpms_pressure_${wheel}`, bar],
      [`tpms_last_seen_pressure_time_${wheel}`, epochSeconds(tiresSeenAtMs)],
      [`tpms_soft_warning_${wheel}`, bar < SOFT_WARNING_BAR],
      [`tpms_hard_warning_${wheel}`, false],
    ]),
  );

const vehicleState = car => ({
  vehicle_name: car.profile.name,
  odometer: round(car.odometerMiles, 6),
  locked: car.locked,
  sentry_mode: car.sentry,
  is_user_present: car.isDriving,
  ...tireFields(car),
  tpms_rcp_front_value: RECOMMENDED_BAR,
  tpms_rcp_rear_value: RECOMMENDED_BAR,
});

const guiSettings = ({ rangeDisplay }) => ({
  gui_24_hour_time: false,
  gui_distance_units: 'mi/hr',
  gui_range_display: rangeDisplay,
  gui_temperature_units: 'F',
  gui_tirepressure_units: 'Psi',
});

const SECTIONS = {
  charge_state: chargeState,
  climate_state: climateState,
  drive_state: driveState,
  vehicle_state: vehicleState,
  gui_settings: guiSettings,
  vehicle_config: ({ profile }) => ({ car_type: profile.carType }),
};

export const DEFAULT_ENDPOINTS = Object.keys(SECTIONS);

export const summaryOf = ({ profile, sleep }) => ({
  id: Number(profile.id),
  id_s: profile.id,
  vehicle_id: Number(profile.id.slice(-9)),
  vin: profile.vin,
  display_name: profile.name,
  state: sleep.state,
  in_service: false,
  access_type: 'OWNER',
});

export function dataOf(car, endpoints = DEFAULT_ENDPOINTS) {
  // Newer firmware names the car only inside vehicle_state.
  const { display_name, ...data } = summaryOf(car);
  const timestamp = car.now();
  for (const [name, build] of Object.entries(SECTIONS)) {
    if (endpoints.includes(name)) {
      data[name] = { ...build(car), timestamp };
    }
  }
  if (endpoints.includes('location_data')) {
    data.drive_state = { ...data.drive_state, ...locationData(car), timestamp };
  }
  return data;
}

/** JSON in which each `id` has all its digits, which a JavaScript number cannot hold. */
export const toWireJson = body =>
  JSON.stringify(body).replace(
    /"id":\d+,"id_s":"(\d+)"/g,
    '"id":$1,"id_s":"$1"',
  );
