import { mixed, object } from 'yup';
import { column } from '@/models/storage/columns';
import { describeTable } from '@/models/storage/describeTable';
import { isNumber, isTime, nullOr } from '@/models/storage/valueChecks';
import { wheelFigures, WHEELS } from './reading';
import {
  LATEST_ONLY_FIELDS,
  READING_FIELDS,
  SNAPSHOT_FIELDS,
} from './readingFields';

const CAR_STATES = ['online', 'asleep', 'offline'];
const WHEEL_HEADINGS = {
  fl: 'front_left',
  fr: 'front_right',
  rl: 'rear_left',
  rr: 'rear_right',
};

const wheelColumns = (suffix, describe) =>
  Object.fromEntries(WHEELS.map(wheel => [wheel + suffix, describe(wheel)]));

export const snapshotTable = describeTable('snapshot', {
  csv: 'snapshots',
  counted: 'snapshots',
  order: ['vehicleId', 'takenAtMs'],
  notStored: ['tirePsi', 'tireSeenAtMs', ...Object.keys(LATEST_ONLY_FIELDS)],
  columns: {
    vehicleId: column.car(),
    takenAtMs: column.time({ csv: 'taken', required: true }),
    carState: column.choice(CAR_STATES, { csv: 'car_state', required: true }),
    ...SNAPSHOT_FIELDS,
    ...wheelColumns('Psi', wheel =>
      column.pressure({
        csv: WHEEL_HEADINGS[wheel],
        valueIn: reading => reading.tirePsi[wheel],
      }),
    ),
    ...wheelColumns('SeenAtMs', wheel =>
      column.time({
        csv: `${WHEEL_HEADINGS[wheel]}_seen`,
        valueIn: reading => reading.tireSeenAtMs[wheel],
      }),
    ),
  },
});

// A reading that an earlier version of the app stored lacks the fields added since.
const readingField = ({ isValid, encode = value => value }) =>
  nullOr(value => value === undefined || isValid(encode(value)));

const latestReading = object({
  ...Object.fromEntries(
    Object.entries(READING_FIELDS).map(([name, field]) => [
      name,
      readingField(field),
    ]),
  ),
  takenAtMs: mixed().test(isTime),
  tirePsi: wheelFigures,
  tireSeenAtMs: wheelFigures,
  carriedFromMs: object()
    .required()
    .test(times => Object.values(times ?? {}).every(isNumber)),
});

export const latestReadingTable = describeTable('latest_reading', {
  columns: {
    vehicleId: column.car(),
    reading: column.json(latestReading, { required: true }),
  },
});

export const carStateTable = describeTable('car_state', {
  columns: {
    vehicleId: column.car(),
    carState: column.choice(CAR_STATES, { required: true }),
    sinceMs: column.time({ required: true }),
    checkedAtMs: column.time({ required: true }),
    restedAtMs: column.time(),
  },
});

export const readPaceTable = describeTable('read_pace', {
  columns: {
    vehicleId: column.car(),
    askedAtMs: column.time({ required: true }),
    waitMs: column.integer({ required: true }),
    reason: column.text({ required: true }),
    quietMs: column.integer(),
    reopenedEarly: column.flag(),
    // The time on the reply, by the car's clock.
    carTimeMs: column.time(),
  },
});

export const carRequestTable = describeTable('car_request', {
  columns: {
    vehicleId: column.car(),
    atMs: column.time({ required: true }),
    // 'state', 'data' or 'wake'.
    kind: column.text({ required: true }),
    // 'opening', 'open', 'refresh', 'wake' or 'background'.
    cause: column.text({ required: true }),
    // The car's state, 'read' or 'sent' for the three kinds; else a kind of API error, or 'unanswered'.
    result: column.text({ required: true }),
  },
});
