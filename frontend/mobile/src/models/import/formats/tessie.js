import { perWheel } from '@/models/status/reading';
import { zoneNamed } from '../time/zones';
import {
  chargingState,
  columnsFound,
  DISTANCE,
  figure,
  flag,
  gear,
  percent,
  PRESSURE,
  restingTest,
  TEMPERATURE,
} from './logColumns';

const WHEEL_KEYS = {
  fl: 'frontleft',
  fr: 'frontright',
  rl: 'rearleft',
  rr: 'rearright',
};

const COLUMNS = {
  shownSocPct: [percent, 'batterylevel'],
  usableSocPct: [percent, 'usablebatterylevel'],
  chargingState: [chargingState, 'chargingstate'],
  chargerKw: [figure(), 'chargerpower'],
  energyAddedKwh: [figure(), 'energyadded'],
  climateOn: [flag, 'climate', 'climateenabled'],
  gear: [gear, 'shiftstate'],
  lat: [figure(), 'latitude'],
  lng: [figure(), 'longitude'],
  locked: [flag, 'locked'],
  sentryOn: [flag, 'sentrymode'],
};

// These come in the owner's units, which their headings name.
const MEASURES = {
  rangeKm: [DISTANCE, 'batteryrange'],
  rangeAddedKm: [DISTANCE, 'ratedrangeadded'],
  odometerKm: [DISTANCE, 'odometer'],
  cabinC: [TEMPERATURE, 'insidetemp'],
  outsideC: [TEMPERATURE, 'outsidetemp'],
  ...perWheel(wheel => [PRESSURE, `${WHEEL_KEYS[wheel]}tirepressure`]),
};

/** A heading with no unit takes that of its like. `kind` is undefined for a unit that is not known. */
function inItsUnit(measure, _, measures) {
  const { unit } =
    [measure, ...measures].find(
      other => other.kind === measure.kind && other.unit,
    ) ?? measure;
  const kinds = new Map(Object.entries(measure.kind));
  return { ...measure, kind: kinds.get(unit.toLowerCase()) };
}

function problemWith(columns) {
  if (columns.length === 0) {
    return 'It holds nothing that the app keeps.';
  }
  const unitless = columns.find(({ kind }) => !kind);
  return (
    unitless &&
    `The heading “${unitless.name}” needs a unit that the app knows, such as (km), (°C) or (Bar).`
  );
}

export function tessieLayout(find) {
  const time = find('timestamp');
  const columns = [
    ...columnsFound(COLUMNS, find),
    ...columnsFound(MEASURES, find).map(inItsUnit),
  ];
  return (
    time && {
      format:
        find('odometer') && find('chargingstate') ? 'tessie' : 'tessieSet',
      time,
      zone: zoneNamed(time.unit),
      isResting: restingTest(find('state')),
      columns,
      problem: problemWith(columns),
    }
  );
}

/** Whether `sources` hold files of a set, but not both of the two that trips and charges need. */
export function isPartOfSet(sources) {
  const fields = sources
    .filter(({ layout }) => layout.format === 'tessieSet')
    .flatMap(({ layout }) => layout.columns.map(({ field }) => field));
  return (
    fields.length > 0 &&
    !(fields.includes('odometerKm') && fields.includes('chargingState'))
  );
}
