import * as garage from '@/models/garage/tables';
import * as history from '@/models/history/tables';
import * as hud from '@/models/hud/tables';
import * as imports from '@/models/import/tables';
import * as inspection from '@/models/inspection/tables';
import * as launch from '@/models/launch/tables';
import * as ledger from '@/models/ledger/tables';
import * as status from '@/models/status/tables';
import * as tires from '@/models/tires/tables';

export const TABLES = [
  garage,
  status,
  tires,
  history,
  ledger,
  hud,
  launch,
  inspection,
  imports,
].flatMap(Object.values);

export const BACKED_UP_TABLES = TABLES.filter(({ derived }) => !derived);

const KEPT_OUTSIDE_SQLITE = [
  'settings',
  'entitlement',
  'account',
  'damagedKeys',
  'log',
  'clipFolder',
];

export function tableNamed(name) {
  const table = TABLES.find(known => known.name === name);
  if (!table) {
    throw new Error(`There is no table called ${name}`);
  }
  return table;
}

/** Gives back names of tables and other stored values, and throws at a name that is neither. */
export const storedThings = names =>
  names.map(name =>
    KEPT_OUTSIDE_SQLITE.includes(name) ? name : tableNamed(name).name,
  );
