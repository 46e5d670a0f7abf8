// Plain predicates, because yup is too slow for millions of cells. It checks only the few that hold JSON.
import dayjs from 'dayjs';
import { mixed } from 'yup';

const DATE_LIMIT_MS = 8.64e15;
// Far more than the app ever stores in one place. Android cannot read a row back that exceeds 2 MB.
const LONGEST_TEXT = 50_000;

export const isText = value =>
  typeof value === 'string' && value.length <= LONGEST_TEXT;

export const isPhotoName = name =>
  isText(name) && /^[\w-]{1,100}\.(jpg|png)$/.test(name);

export const between = (least, most) => value =>
  typeof value === 'number' && value >= least && value <= most;

// These two take all that a wrong reply or clock ever got stored, so that every backup restores.
export const isNumber = Number.isFinite;
export const isTime = between(-DATE_LIMIT_MS, DATE_LIMIT_MS);

export const oneOf = choices => value => choices.includes(value);

export const isDay = value =>
  isText(value) &&
  dayjs(value).format('YYYY-MM-DD') === value &&
  dayjs(value).isValid();

export const fits = schema => value =>
  schema.isValidSync(value, { strict: true });

export const holdsJson = schema => text => {
  try {
    return isText(text) && fits(schema)(JSON.parse(text));
  } catch {
    return false;
  }
};

/** A yup schema for a part of such JSON that is null or passes `check`. */
export const nullOr = check =>
  mixed()
    .nullable()
    .test(value => value === null || check(value));
