import { API_ERRORS } from '@/models/status/apiErrors';
import { countOf } from '@/utils/text';

const OUTCOMES = {
  online: 'Found the car awake',
  asleep: 'Found the car asleep',
  offline: 'Found the car offline',
  read: 'Read the car',
  sent: 'Sent a wake',
};
const ATTEMPTS = {
  state: 'Asked whether the car is awake',
  data: 'Tried to read the car',
  wake: 'Tried to wake the car',
};
const PROBLEMS = {
  unanswered: 'No answer',
  // These errors' own title, "Offline", would read as the car's state here.
  unreachable: 'No connection',
  outage: 'The car service was down',
};
const CAUSES = {
  opening: 'you opened the app',
  open: 'the app was open',
  refresh: 'you tapped Refresh',
  wake: 'you confirmed a wake',
  background: 'the app was closed',
};

/** What a request did, why, and the `problem` that it met, if any. */
export const describeRequest = ({ kind, cause, result }) => ({
  title: OUTCOMES[result] ?? ATTEMPTS[kind],
  cause: CAUSES[cause],
  problem: PROBLEMS[result] ?? API_ERRORS[result]?.title,
});

const refusals = ({ refusedWakes }) =>
  refusedWakes > 0 ? ` · ${countOf(refusedWakes, 'try', 'tries')} refused` : '';

export const describeTodaysWakes = span =>
  (span.wakes === 0
    ? 'No wakes from this app today'
    : `${countOf(span.wakes, 'wake')} today, confirmed by you`) +
  refusals(span);

export function describeDay(span) {
  const { wakes, readings, checks } = span;
  return wakes + readings + checks === 0
    ? 'Nothing asked'
    : `${countOf(readings, 'reading')} · ${wakes === 0 ? 'no wakes' : countOf(wakes, 'wake')}${refusals(span)}`;
}
