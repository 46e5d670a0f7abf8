import {
  cell,
  decimal,
  degrees,
  flag,
  measuredColumns,
  money,
  plain,
  price,
  time,
} from './cells';
import { escaped } from './csvText';

const position = (prefix, lat, lng) => ({
  [`${prefix}latitude_deg`]: degrees(lat),
  [`${prefix}longitude_deg`]: degrees(lng),
});

// By file name. Each takes the columns that name a record's car, and those that follow the owner's units.
const FILES = {
  vehicles: () => ({
    car: plain('displayName'),
    vin: plain('id'),
    model: plain('model'),
    year: plain('year'),
    wrap: plain('wrapId'),
    added_utc: time('addedAtMs'),
  }),

  snapshots: ({ car, distance, temperature, pressure }) => ({
    ...car,
    taken_utc: time('takenAtMs'),
    car_state: plain('carState'),
    ...distance('range', 'rangeKm'),
    charge_pct: plain('socPct'),
    shown_charge_pct: plain('shownSocPct'),
    usable_charge_pct: plain('usableSocPct'),
    estimated_capacity_kwh: decimal('batteryCapKwhEst'),
    charging_state: plain('chargingState'),
    charger_kw: decimal('chargerKw'),
    charge_limit_pct: plain('chargeLimitPct'),
    time_to_limit_min: decimal('minutesToLimit'),
    energy_added_kwh: decimal('energyAddedKwh'),
    ...distance('range_added', 'rangeAddedKm'),
    fast_charger: flag('fastCharger'),
    ...temperature('cabin', 'cabinC'),
    ...temperature('outside', 'outsideC'),
    climate_on: flag('climateOn'),
    locked: flag('locked'),
    sentry_on: flag('sentryOn'),
    ...distance('odometer', 'odometerKm'),
    gear: plain('gear'),
    ...position('', 'lat', 'lng'),
    ...pressure('front_left', 'flPsi'),
    ...pressure('front_right', 'frPsi'),
    ...pressure('rear_left', 'rlPsi'),
    ...pressure('rear_right', 'rrPsi'),
    front_left_seen_utc: time('flSeenAtMs'),
    front_right_seen_utc: time('frSeenAtMs'),
    rear_left_seen_utc: time('rlSeenAtMs'),
    rear_right_seen_utc: time('rrSeenAtMs'),
  }),

  tire_alerts: ({ car, pressure }) => ({
    ...car,
    detected_utc: time('detectedAtMs'),
    wheel: plain('wheel'),
    kind: plain('kind'),
    ...pressure('lost', 'lostPsi'),
    dismissed: flag('dismissed'),
    resolved_utc: time('resolvedAtMs'),
    id: plain('id'),
  }),

  trips: ({ car, distance }) => ({
    ...car,
    start_utc: time('startAtMs'),
    end_utc: time('endAtMs'),
    ...distance('distance', 'distanceKm'),
    energy_kwh: decimal('energyKwh'),
    ...position('start_', 'startLat', 'startLng'),
    ...position('end_', 'endLat', 'endLng'),
    source: plain('source'),
    edited: flag('edited'),
    id: plain('id'),
  }),

  charge_sessions: ({ car }) => ({
    ...car,
    start_utc: time('startAtMs'),
    end_utc: time('endAtMs'),
    energy_kwh: decimal('kwh'),
    cost: money('costMinor'),
    price_per_kwh: price('pricePerKwh'),
    currency: plain('currency'),
    site_type: plain('siteType'),
    station: plain('stationName'),
    fast_charger: flag('fastCharger'),
    ...position('', 'lat', 'lng'),
    source: plain('source'),
    edited: flag('edited'),
    cost_edited: flag('costEdited'),
    geofence_id: plain('geofenceId'),
    id: plain('id'),
  }),

  geofences: () => ({
    name: plain('name'),
    type: plain('type'),
    ...position('', 'lat', 'lng'),
    radius_m: plain('radiusM'),
    price_per_kwh: price('pricePerKwh'),
    currency: plain('currency'),
    id: plain('id'),
  }),

  expenses: ({ car }) => ({
    ...car,
    date: plain('date'),
    category: plain('category'),
    amount: money('amountMinor'),
    currency: plain('currency'),
    note: plain('note'),
    id: plain('id'),
  }),

  launch_runs: () => ({
    run_utc: time('atMs'),
    target_kmh: plain('targetKmh'),
    time_s: decimal('seconds'),
    peak_g: decimal('peakG'),
    trace_json: plain('samples'),
    id: plain('id'),
  }),

  inspections: () => ({
    car: plain('carName'),
    vin_end: plain('vinEnd'),
    created_utc: time('createdAtMs'),
    item_no: plain('itemNo'),
    item: plain('text'),
    status: plain('status'),
    note: plain('note'),
    photo: plain('photoName'),
    report_id: plain('id'),
  }),

  statement_settings: () => ({
    gasoline_price_per_l: price('gasPricePerL'),
    comparison_l_per_100km: decimal('compareLPer100km'),
    price_premium: money('premiumMinor'),
    currency: plain('currency'),
  }),
};

/** One `{name, columns}` for each entity. */
export function csvFiles(units, vehicles) {
  const names = new Map(
    vehicles.map(({ id, displayName }) => [id, displayName]),
  );
  const car = {
    car: cell(id => escaped(names.get(id)))('vehicleId'),
    vin: plain('vehicleId'),
  };
  return Object.entries(FILES).map(([name, columnsOf]) => ({
    name,
    columns: columnsOf({ car, ...measuredColumns(units) }),
  }));
}
