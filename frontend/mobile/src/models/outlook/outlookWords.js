import dayjs from 'dayjs';
import { capitalize, countOf, formatNumber } from '@/utils/text';
import {
  DAY_MS,
  formatAge,
  formatClock,
  formatDayAndMonth,
  formatMoment,
  HOUR_MS,
  localFormat,
  MINUTE_MS,
} from '@/utils/time';
import { formatDistance } from '@/utils/units';
import { LOW_PCT } from './outlook';

const formatWeekday = localFormat({ weekday: 'long' });

/** "at 19:26", or "yesterday at 19:26". */
const when = (ms, nowMs) =>
  formatMoment(ms, nowMs).replace(formatClock(ms), 'at $&');

/** "today", "on Wednesday", "on 19 Jan". */
function whichDay(ms, nowMs) {
  const days = dayjs(ms).diff(dayjs(nowMs).startOf('day'), 'day');
  const format = days < 7 ? formatWeekday : formatDayAndMonth;
  return ['today', 'tomorrow'][days] ?? `on ${format(ms)}`;
}

/** "40 minutes", "13 hours", "3 days". */
function howLong(ms) {
  const [unitMs, unit] = [
    [DAY_MS, 'day'],
    [HOUR_MS, 'hour'],
    [MINUTE_MS, 'minute'],
  ].find(([lengthMs]) => ms >= 2 * lengthMs);
  return countOf(Math.floor(ms / unitMs), unit);
}

const sentences = (...parts) => parts.filter(Boolean).join(' ');

const isLikely = ({ reason }) =>
  ['driving', 'fastCharger', 'seenAwake', 'sentryEnded'].includes(reason);

const DOUBTS = {
  driving: (_, name) => `${name} was being driven at the time.`,
  fastCharger: (_, name) => `${name} was at a fast charger at the time.`,
  inUse: (_, name) => `${name} was in use at the time, and may have left.`,
  chargeUnknown: (_, name) => `${name} gave no time for its charge to end.`,
  chargeCutShort: ({ atMs }, name, nowMs) =>
    `${name} was asleep ${when(atMs, nowMs)}, when it should have been charging.`,
  seenAwake: ({ times, atMs }, name, nowMs) =>
    times > 1
      ? `${name} was seen awake ${times === 2 ? 'twice' : `${times} times`} since.`
      : `${name} was seen awake ${when(atMs, nowMs)}.`,
  sentryEnded: (_, name) =>
    `Sentry is no longer on, so ${name} may have been driven.`,
  clockChanged: () =>
    'The phone’s clock has changed, so this reading’s age is unknown.',
  unchecked: ({ uncheckedMs }, name) =>
    `${name} went unchecked for ${howLong(uncheckedMs)}, time enough for a drive.`,
};

const andRange = ({ rangeKm }, units) =>
  rangeKm === null ? '' : `, ${formatDistance(rangeKm, units)}`;

const whenLow = ({ basis, lowAtMs }, nowMs) =>
  lowAtMs &&
  `${basis === 'sentryDrain' ? 'Left with Sentry on' : 'Left parked'}, it reaches ${LOW_PCT}% ${whichDay(lowAtMs, nowMs)}`;

function doubtNote(outlook, { name, units, nowMs }) {
  const { doubt, estimated, socPct, lowAtMs } = outlook;
  const mayHaveStayed =
    estimated &&
    socPct > 0 &&
    ['unchecked', 'seenAwake', 'sentryEnded'].includes(doubt.reason);
  return {
    tone: 'doubt',
    icon: 'help-circle-outline',
    headline: isLikely(doubt)
      ? 'This has probably changed'
      : 'This may have changed',
    detail: sentences(
      DOUBTS[doubt.reason](doubt, name, nowMs),
      mayHaveStayed && lowAtMs && `${whenLow(outlook, nowMs)}.`,
    ),
    ifNotDriven: mayHaveStayed
      ? `If not driven: about ${socPct}%${andRange(outlook, units)}`
      : null,
  };
}

function describeCharge(outlook, nowMs) {
  const { basis, chargeStartsAtMs, chargeEndsAtMs, chargeToPct } = outlook;
  if (chargeEndsAtMs !== null) {
    const tense = chargeEndsAtMs > nowMs ? 'is' : 'was';
    return `The charge ${tense} due to end ${when(chargeEndsAtMs, nowMs)}.`;
  }
  return basis === 'scheduledCharge'
    ? `A charge to ${chargeToPct}% was due to start ${when(chargeStartsAtMs, nowMs)}.`
    : `It was charging to ${chargeToPct}%.`;
}

function describeDrain({ basis, drainPctPerDay, lowAtMs }, nowMs) {
  const rate = `about ${formatNumber(drainPctPerDay, drainPctPerDay < 3 ? 1 : 0)}% a day`;
  return sentences(
    basis === 'sentryDrain'
      ? `With Sentry on it loses ${rate}.`
      : `Parked, it loses ${rate}.`,
    lowAtMs &&
      `At that rate it reaches ${LOW_PCT}% ${whichDay(lowAtMs, nowMs)}.`,
  );
}

const ICONS = {
  charge: 'lightning-bolt',
  scheduledCharge: 'lightning-bolt',
  parkedDrain: 'sleep',
  sentryDrain: 'cctv',
};

const showsEstimate = ({ estimated, freshness }) =>
  estimated && freshness === 'older';

function estimateNote(outlook, { units, nowMs }) {
  const { basis, socPct, drainPctPerDay } = outlook;
  const describe = drainPctPerDay === null ? describeCharge : describeDrain;
  return {
    tone: 'estimate',
    icon: ICONS[basis],
    headline: `Probably ${socPct}% now${andRange(outlook, units)}`,
    detail: describe(outlook, nowMs),
  };
}

const forecastOf = (outlook, nowMs) =>
  outlook.chargeStartsAtMs > nowMs
    ? `Charging starts ${when(outlook.chargeStartsAtMs, nowMs)}`
    : whenLow(outlook, nowMs);

/** The `age` of the reading, a `note` that estimates or doubts, and a one-line `forecast`. The last two may be null. */
export function describeOutlook(outlook, context) {
  const { measuredAtMs, doubt } = outlook;
  const { nowMs } = context;
  const age = `${capitalize(formatAge(measuredAtMs, nowMs))} · as of ${formatMoment(measuredAtMs, nowMs)}`;
  if (doubt) {
    return { age, note: doubtNote(outlook, context), forecast: null };
  }
  return {
    age,
    note: showsEstimate(outlook) ? estimateNote(outlook, context) : null,
    forecast: forecastOf(outlook, Math.max(nowMs, measuredAtMs)),
  };
}

/** The note in a few words that name no time, for a widget. Null with nothing to add to the reading. */
export function briefNote(outlook, units) {
  if (outlook.doubt) {
    return isLikely(outlook.doubt) ? 'Probably changed' : 'May have changed';
  }
  return showsEstimate(outlook)
    ? `Probably ${outlook.socPct}%${andRange(outlook, units)}`
    : null;
}
