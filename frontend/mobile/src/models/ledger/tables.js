import { column } from '@/models/storage/columns';
import { describeTable } from '@/models/storage/describeTable';
import { between } from '@/models/storage/valueChecks';
import { chargingCursor, counterCursor, odometerCursor } from './cursorSchemas';
import { EXPENSE_CATEGORIES } from './expenses/expense';
import { SOURCES } from './trips/origin';

const id = column.text({ csv: 'id', required: true });
const source = column.choice(SOURCES, { csv: 'source', required: true });
const edited = column.flag({ csv: 'edited', required: true });
const carAndTimes = {
  vehicleId: column.car(),
  startAtMs: column.time({ csv: 'start', required: true }),
  endAtMs: column.time({ csv: 'end', required: true }),
};
const recordedTimes = {
  recordedStartMs: column.time({ csv: false }),
  recordedEndMs: column.time({ csv: false }),
};

export const tripTable = describeTable('trip', {
  csv: 'trips',
  counted: 'trips',
  order: ['vehicleId', 'startAtMs', 'id'],
  // A trip that others cover whole is kept, to count again if they are deleted.
  listedIf: 'distanceKm > 0',
  columns: {
    ...carAndTimes,
    distanceKm: column.distance({ csv: 'distance', required: true }),
    energyKwh: column.decimal({ csv: 'energy_kwh' }),
    recordedKm: column.distance({ csv: false, required: true }),
    recordedKwh: column.decimal({ csv: false }),
    startLat: column.latitude({ csv: 'start_latitude' }),
    startLng: column.longitude({ csv: 'start_longitude' }),
    endLat: column.latitude({ csv: 'end_latitude' }),
    endLng: column.longitude({ csv: 'end_longitude' }),
    source,
    edited,
    id,
    ...recordedTimes,
    statedKm: column.distance({ csv: false }),
    statedKwh: column.decimal({ csv: false }),
  },
});

export const chargeSessionTable = describeTable('charge_session', {
  csv: 'charge_sessions',
  counted: 'sessions',
  order: ['vehicleId', 'startAtMs', 'id'],
  listedIf: 'kwh > 0',
  columns: {
    ...carAndTimes,
    kwh: column.decimal({ csv: 'energy_kwh', required: true }),
    costMinor: column.money({ csv: 'cost' }),
    pricePerKwh: column.price({ csv: 'price_per_kwh' }),
    currency: column.currency({ csv: 'currency', requiredWith: 'costMinor' }),
    siteType: column.choice(['home', 'public', 'unknown'], {
      csv: 'site_type',
      required: true,
    }),
    stationName: column.text({ csv: 'station' }),
    fastCharger: column.flag({ csv: 'fast_charger' }),
    lat: column.latitude({ csv: 'latitude' }),
    lng: column.longitude({ csv: 'longitude' }),
    source,
    edited,
    costEdited: column.flag({ csv: 'cost_edited', required: true }),
    geofenceId: column.text({ csv: 'geofence_id' }),
    id,
    ...recordedTimes,
    recordedKwh: column.decimal({ csv: false }),
    statedKwh: column.decimal({ csv: false }),
    separate: column.flag({ csv: false }),
    basis: column.choice(['counter', 'partial', 'balance', 'power'], {
      csv: 'energy_basis',
      since: 2,
    }),
    placedBy: column.choice(['owner', 'guess', 'away'], {
      csv: 'placed_by',
      since: 2,
    }),
  },
});

export const geofenceTable = describeTable('geofence', {
  csv: 'geofences',
  counted: 'places',
  columns: {
    name: column.text({ csv: 'name', required: true }),
    type: column.choice(['home', 'public'], { csv: 'type', required: true }),
    lat: column.latitude({ csv: 'latitude', required: true }),
    lng: column.longitude({ csv: 'longitude', required: true }),
    radiusM: column.integer({
      csv: 'radius_m',
      required: true,
      isValid: between(50, 1000),
    }),
    pricePerKwh: column.price({ csv: 'price_per_kwh', required: true }),
    currency: column.currency({ csv: 'currency', required: true }),
    id,
  },
});

export const expenseTable = describeTable('expense', {
  csv: 'expenses',
  counted: 'expenses',
  order: ['vehicleId', 'date', 'id'],
  columns: {
    vehicleId: column.car(),
    date: column.day({ csv: 'date', required: true }),
    category: column.choice(EXPENSE_CATEGORIES, {
      csv: 'category',
      required: true,
    }),
    amountMinor: column.money({ csv: 'amount', required: true }),
    currency: column.currency({ csv: 'currency', required: true }),
    note: column.text({ csv: 'note' }),
    id,
  },
});

/** How far a car's readings have been turned into trips and sessions. */
export const ledgerCursorTable = describeTable('ledger_mark', {
  columns: {
    vehicleId: column.car(),
    kwhPerRangeKm: column.decimal(),
    odometer: column.json(odometerCursor),
    // Version 1 wrote this in place of `charging`.
    counter: column.json(counterCursor),
    charging: column.json(chargingCursor),
  },
});

/** A car's all-time sums, which triggers keep. */
export const ledgerTotalTable = describeTable('ledger_total', {
  derived: true,
  columns: {
    vehicleId: column.car(),
    ledger: column.text({ required: true }),
    heading: column.text({ required: true }),
    currency: column.text({ required: true }),
    count: column.integer({ required: true }),
    thousandths: column.integer({ required: true }),
    minor: column.money({ required: true }),
  },
});
