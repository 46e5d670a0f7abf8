// What a restored cursor must hold for the next reading to go on from it.
import { array, number, object } from 'yup';
import { isNumber, nullOr } from '@/models/storage/valueChecks';
import { ROUTINES } from './charging/guessing/routines';

const fieldsOf = (schema, names) =>
  Object.fromEntries(names.map(name => [name, schema]));
const numbers = (...names) => fieldsOf(number().required(), names);
const perTerm = schema => array(schema).length(4).required();
const terms = perTerm(number().required());

const observation = object({
  ...numbers('atMs'),
  ...fieldsOf(nullOr(isNumber), ['odometerKm', 'rangeKm', 'lat', 'lng']),
});

export const odometerCursor = observation;

export const counterCursor = observation.shape(numbers('countedKwh'));

export const chargingCursor = object({
  lastSeen: observation.required(),
  plugIn: object(numbers('countedKwh', 'creditedKwh')).required(),
  habit: object({
    ...numbers('drivenKm', 'days', 'sentryAtHome', 'sentryAway'),
    routineOdds: array(number().required()).length(ROUTINES.length).required(),
  }).required(),
  balance: object({
    ...numbers('creditedKm', 'recoverableKm'),
    anchor: observation.nullable(),
    carried: object({
      ...numbers(
        'startAtMs',
        'gainedKm',
        'excusedKm',
        'creditedKm',
        'recoverableKm',
      ),
      load: terms,
    }).nullable(),
    consumption: object({
      rates: terms,
      covariance: perTerm(terms),
    }).required(),
  }).required(),
});
