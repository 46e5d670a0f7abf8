import { range } from 'd3-array';
import dayjs from 'dayjs';
import { outlookAt } from '@/models/outlook/outlook';
import { describeOutlook } from '@/models/outlook/outlookWords';
import { mergeLatest } from '@/models/status/latestReading';
import { MINUTE_MS } from '@/utils/time';
import { aReading } from './fixtures';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'];

/** "Tue 07:00", in the week of Monday 11 January 2027. */
export function at(moment) {
  const [day, time] = moment.split(' ');
  return dayjs(`2027-01-${11 + DAYS.indexOf(day)}T${time}`).valueOf();
}

const check = awake => moment => ({
  atMs: at(moment),
  awake,
  inBackground: true,
});
export const [awake, asleep] = [check(true), check(false)];
export const every20Min = (from, to, state) =>
  range(at(from), at(to) + 1, 20 * MINUTE_MS).map(atMs => ({
    ...state(from),
    atMs,
  }));

export const read = (moment, changes, facts) => ({
  reading: mergeLatest(null, aReading(at(moment), changes)),
  checks: [],
  drain: null,
  lastSlowCharge: null,
  atHome: null,
  ...facts,
});

export function described(facts, nowMs) {
  const outlook = outlookAt(facts, nowMs);
  const units = { distance: 'km' };
  return {
    ...outlook,
    ...describeOutlook(outlook, { name: 'Juniper', units, nowMs }),
  };
}

export const seen = (facts, moment, checks = [asleep(moment)]) =>
  described({ ...facts, checks }, at(moment));

export const CHARGING = {
  socPct: 63,
  rangeKm: 307,
  chargingState: 'Charging',
  chargerKw: 11,
  minutesToLimit: 78,
};
