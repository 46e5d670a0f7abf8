// Writes a simulated car's days in each format that the app imports.
import fs from 'node:fs';
import path from 'node:path';
import {
  billsTable,
  csvOf,
  teslaFiTable,
  tessieSet,
  tessieTable,
} from '@test/imports/exportFiles';
import { loggedReadings } from '@test/imports/loggedDays';

const FAST_KW = 50;
const PRICE = 0.4;

function feesIn(readings) {
  const fees = [];
  let start = null;
  for (const reading of readings) {
    start ??= reading.chargerKw > FAST_KW ? reading : null;
    if (start && reading.chargingState === 'Complete') {
      fees.push({
        at: new Date(start.takenAtMs).toISOString().replace('.000Z', '+00:00'),
        vin: start.vehicleId,
        site: 'Wittstock, Germany',
        quantity: `${reading.energyAddedKwh.toFixed(4)} kwh`,
        total: (reading.energyAddedKwh * PRICE).toFixed(2),
      });
      start = null;
    }
  }
  return fees;
}

function main([given, days = 30]) {
  const folder = path.resolve(process.env.INIT_CWD ?? '', given);
  const readings = loggedReadings(Number(days));
  const fees = feesIn(readings);
  const tables = {
    'TeslaFi.csv': teslaFiTable(readings, { wide: true }),
    'tessie.csv': tessieTable(readings),
    ...tessieSet(readings),
    ...(fees.length > 0 && { 'Tesla_Charging_History.csv': billsTable(fees) }),
  };
  fs.mkdirSync(folder, { recursive: true });
  for (const [name, table] of Object.entries(tables)) {
    fs.writeFileSync(path.join(folder, name), csvOf(table), { flag: 'wx' });
  }
}

if (process.argv.length < 3) {
  console.error('Usage: npm run -s samples:import -- FOLDER [DAYS]');
  process.exitCode = 1;
} else {
  main(process.argv.slice(2));
}
