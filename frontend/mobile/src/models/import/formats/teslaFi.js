import { perWheel } from '@/models/status/reading';
import {
  chargingState,
  columnsFound,
  DISTANCE,
  figure,
  flag,
  gear,
  hours,
  percent,
  PRESSURE,
  restingTest,
  TEMPERATURE,
} from './logColumns';

// The car's own names and units. No other column is ever read, which keeps the secret tokens out.
const COLUMNS = {
  shownSocPct: [percent, 'batterylevel'],
  usableSocPct: [percent, 'usablebatterylevel'],
  rangeKm: [DISTANCE.mi, 'batteryrange'],
  chargingState: [chargingState, 'chargingstate'],
  chargerKw: [figure(), 'chargerpower'],
  chargeLimitPct: [percent, 'chargelimitsoc'],
  minutesToLimit: [hours, 'timetofullcharge'],
  energyAddedKwh: [figure(), 'chargeenergyadded'],
  rangeAddedKm: [DISTANCE.mi, 'chargemilesaddedrated'],
  fastCharger: [flag, 'fastchargerpresent'],
  cabinC: [TEMPERATURE.c, 'insidetemp'],
  outsideC: [TEMPERATURE.c, 'outsidetemp'],
  climateOn: [flag, 'isclimateon'],
  gear: [gear, 'shiftstate'],
  lat: [figure(), 'latitude'],
  lng: [figure(), 'longitude'],
  odometerKm: [DISTANCE.mi, 'odometer'],
  locked: [flag, 'locked'],
  sentryOn: [flag, 'sentrymode'],
  ...perWheel(wheel => [PRESSURE.bar, `tpmspressure${wheel}`]),
};

export function teslaFiLayout(find) {
  const time = find('date');
  // A heading with a unit is some other program's.
  const columns = columnsFound(COLUMNS, find).filter(({ unit }) => !unit);
  return (
    time &&
    columns.some(({ key }) => /battery|charg|shift/.test(key)) && {
      format: 'teslaFi',
      time,
      sequence: find('dataid'),
      car: {
        vin: find('vin'),
        id: find('vehicleid'),
        name: find('displayname'),
      },
      isResting: restingTest(find('state')),
      columns,
    }
  );
}

/** The month, from 1, that "TeslaFi92022.csv" is named after, or NaN. */
export const monthInName = name =>
  Number(/teslafi\D?(\d\d?)20\d\d(?!\d)/i.exec(name)?.[1]);
