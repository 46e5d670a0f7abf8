// Writes readings and bills out as the other programs do. A table is a list of rows, with its headings first.
import Papa from 'papaparse';
import { WHEELS } from '@/models/status/reading';
import { SECOND_MS } from '@/utils/time';
import { fromCelsius, fromKm, PSI_PER_BAR } from '@/utils/units';

export const SECRET_TOKEN = 'c0ffee5ec2e7f00d';
const IMPERIAL = { distance: 'mi', temperature: 'F' };
const TESLAFI_COLUMNS = 145;

export const csvOf = (table, options) => `${Papa.unparse(table, options)}\r\n`;

const rounded = (value, decimals) => Number(value.toFixed(decimals));
const plainTime = ms =>
  new Date(ms).toISOString().slice(0, 19).replace('T', ' ');
const miles = (km, decimals = 2) => rounded(fromKm(km, IMPERIAL), decimals);
const pythonFlag = flag => (flag ? 'True' : 'False');

const teslaFiValues = reading => ({
  battery_level: reading.shownSocPct,
  usable_battery_level: reading.usableSocPct,
  battery_range: miles(reading.rangeKm),
  ideal_battery_range: miles(reading.rangeKm),
  charging_state: reading.chargingState,
  charger_power: reading.chargerKw,
  charge_limit_soc: reading.chargeLimitPct,
  time_to_full_charge: 'None',
  charge_energy_added: reading.energyAddedKwh,
  charge_miles_added_rated: miles(reading.rangeAddedKm, 1),
  fast_charger_present: pythonFlag(reading.chargerKw > 22),
  inside_temp: reading.cabinC,
  outside_temp: reading.outsideC,
  is_climate_on: Number(reading.climateOn),
  shift_state: reading.gear === 'P' ? '' : reading.gear,
  latitude: reading.lat,
  longitude: reading.lng,
  odometer: miles(reading.odometerKm, 6),
  odometerF: rounded(reading.odometerKm, 2),
  locked: pythonFlag(reading.locked),
});

function teslaFiRow(reading, { writeTime = plainTime, name = 'Juniper' }) {
  const isAwake = reading.carState === 'online';
  const row = {
    data_id: Math.floor(reading.takenAtMs / SECOND_MS),
    Date: writeTime(reading.takenAtMs),
    vehicle_id: reading.vehicleId.slice(-6),
    display_name: name,
    vin: reading.vehicleId,
    tokens: SECRET_TOKEN,
    backseat_token: SECRET_TOKEN,
    state: reading.carState,
  };
  for (const [column, value] of Object.entries(teslaFiValues(reading))) {
    row[column] = isAwake ? value : '';
  }
  return row;
}

/** A reading whose `carState` is 'asleep' gives a row with no values. `wide` pads the rows to a real export's width. */
export function teslaFiTable(readings, { wide, ...options } = {}) {
  const rows = readings.map(reading => teslaFiRow(reading, options));
  const headings = Object.keys(rows[0]);
  const padding = cellAt =>
    Array.from(
      { length: wide ? TESLAFI_COLUMNS - headings.length : 0 },
      (_, at) => cellAt(at),
    );
  const awake = padding(at => ['0', '', 'None', 'False', '21.5', ''][at % 6]);
  const asleep = padding(() => '');
  return [
    [...headings, ...padding(at => `other_${at}`)],
    ...rows.map(row =>
      Object.values(row).concat(row.state === 'online' ? awake : asleep),
    ),
  ];
}

function tessieParts(units) {
  const distance = (km, decimals = 2) => rounded(fromKm(km, units), decimals);
  const degrees = celsius => rounded(fromCelsius(celsius, units), 1);
  const [far, warm] = [`(${units.distance})`, `(°${units.temperature})`];
  return {
    charging: reading => ({
      'Charging State': reading.chargingState,
      'Usable Battery Level (%)': reading.usableSocPct,
      [`Battery Range ${far}`]: distance(reading.rangeKm),
      [`Ideal Battery Range ${far}`]: distance(reading.rangeKm),
      'Charger Power (kW)':
        reading.chargingState === 'Charging' ? reading.chargerKw : 0,
    }),
    driving: reading => ({
      Latitude: reading.lat,
      Longitude: reading.lng,
      'Shift State': reading.gear,
      [`Odometer ${far}`]: distance(reading.odometerKm, 6),
      'Speed (mph)': '',
    }),
    climate: reading => ({
      'Climate Enabled': Number(reading.climateOn),
      [`Inside Temp ${warm}`]: degrees(reading.cabinC),
      [`Outside Temp ${warm}`]: degrees(reading.outsideC),
    }),
    vehicle: reading => ({
      Locked: Number(reading.locked),
      'Sentry Mode': Number(reading.sentryOn),
    }),
    battery: () => ({ 'Pack Voltage (V)': 380 }),
    onlyInOneFile: reading => ({
      State: reading.carState,
      'Battery Level (%)': reading.shownSocPct,
      'Energy Added (kWh)': reading.energyAddedKwh,
      [`Rated Range Added ${far}`]: distance(reading.rangeAddedKm, 1),
    }),
  };
}

function tessieRows(readings, cellsOf, { zone = 'UTC', offsetMs = 0 }) {
  const rows = readings.map(reading => ({
    [`Timestamp (${zone})`]: plainTime(reading.takenAtMs + offsetMs),
    ...cellsOf(reading),
  }));
  return [Object.keys(rows[0]), ...rows.map(Object.values)];
}

export function tessieTable(readings, { units = IMPERIAL, ...clock } = {}) {
  const parts = Object.values(tessieParts(units));
  function cellsOf(reading) {
    const { 'Climate Enabled': Climate, ...cells } = Object.assign(
      ...parts.map(part => part(reading)),
    );
    return { ...cells, Climate };
  }
  return tessieRows(readings, cellsOf, clock);
}

const WHEEL_NAMES = ['Front Left', 'Front Right', 'Rear Left', 'Rear Right'];

/** Tables by file name. Each file's times lie some seconds after those of the one before. */
export function tessieSet(readings, { units = IMPERIAL } = {}) {
  const { onlyInOneFile, ...parts } = tessieParts(units);
  const awake = readings.filter(({ carState }) => carState === 'online');
  const driving = awake.filter(({ gear }) => gear === 'D');
  return Object.fromEntries([
    ...Object.entries(parts).map(([part, cellsOf], index) => [
      `${part}_states.csv`,
      tessieRows(awake, cellsOf, { offsetMs: 3 * index * SECOND_MS }),
    ]),
    ...WHEELS.map((wheel, index) => [
      `tpms_pressure_${wheel}.csv`,
      tessieRows(
        driving,
        ({ tirePsi }) => ({
          [`${WHEEL_NAMES[index]} Tire Pressure (Bar)`]: rounded(
            tirePsi[wheel] / PSI_PER_BAR,
            3,
          ),
        }),
        {},
      ),
    ]),
  ]);
}

/** Each fee is `{at, vin, site, description, quantity, total}`, as text. */
export function billsTable(fees) {
  const tiers = name =>
    Object.fromEntries([1, 2, 3, 4].map(tier => [`${name}Tier${tier}`, 'N/A']));
  const rows = fees.map(({ description = 'CHARGING : PAYMENT', ...fee }) => ({
    ChargeStartDateTime: fee.at,
    Name: 'The Owner',
    Vin: fee.vin,
    Model: 'my',
    Country: 'DE',
    SiteLocationName: fee.site,
    Description: description,
    QuantityBase: fee.quantity,
    ...tiers('Quantity'),
    InvoiceNumber: 'INVOICE0001',
    UnitCostBase: '0.40/kwh',
    ...tiers('UnitCost'),
    VAT: '0.00',
    'Total Exc. VAT': fee.total,
    'Total Inc. VAT': fee.total,
    Status: 'PAID',
    Invoice: 'INVOICE0001.pdf',
  }));
  return [Object.keys(rows[0]), ...rows.map(Object.values)];
}
