import { mergeLatest } from '@/models/status/latestReading';
import { blankReading } from '@/models/status/reading';
import { VIN } from '@test/fixtures';
import {
  asleep,
  at,
  awake,
  CHARGING,
  every20Min,
  read,
  seen,
} from '@test/outlooks';

const atWork = read('Mon 08:00');

test.each([
  ['driving', { gear: 'D' }],
  ['fastCharger', { ...CHARGING, fastCharger: true }],
  ['chargeUnknown', { ...CHARGING, chargeLimitPct: null }],
  ['inUse', { userPresent: true }],
  ['inUse', { climateOn: true }],
])('doubt follows from %s, but not at once', (reason, changes) => {
  const facts = read('Mon 08:00', changes);
  expect(seen(facts, 'Mon 08:01', []).freshness).toBe('fresh');
  expect(seen(facts, 'Mon 10:00').doubt).toEqual({ reason });
});

test('doubt spares a car that fell asleep straight after its driver left', () => {
  const left = read('Mon 08:00', { userPresent: true });
  expect(seen(left, 'Mon 10:00', [asleep('Mon 08:25')]).doubt).toBeNull();
});

test('doubt counts each spell awake once, and not the time taken to fall asleep', () => {
  const checks = [
    awake('Mon 08:10'),
    asleep('Mon 08:30'),
    ...every20Min('Mon 12:00', 'Mon 13:00', awake),
    asleep('Mon 14:00'),
    awake('Mon 17:00'),
  ];
  expect(seen(atWork, 'Mon 19:00', checks).note).toMatchObject({
    headline: 'This has probably changed',
    detail: 'Juniper was seen awake twice since.',
  });
});

test('doubt waits for the reading that follows when the open app finds the car awake', () => {
  const checks = [{ ...awake('Mon 09:00'), inBackground: false }];
  expect(seen(atWork, 'Mon 09:00', checks).mayHaveChanged).toBe(false);
  expect(seen(atWork, 'Mon 09:02', checks).mayHaveChanged).toBe(true);
});

test('doubt is kept off by checks too close for a drive, and not by sparse ones', () => {
  const close = every20Min('Mon 08:20', 'Mon 20:00', asleep);
  const sparse = ['Mon 12:00', 'Mon 16:00', 'Mon 20:00'].map(asleep);
  expect(seen(atWork, 'Mon 20:00', close).freshness).toBe('older');
  expect(seen(atWork, 'Mon 20:00', sparse)).toMatchObject({
    freshness: 'doubtful',
    note: {
      detail: 'Juniper went unchecked for 4 hours, time enough for a drive.',
    },
  });
});

test('doubt learns nothing from checks while Sentry keeps the car awake', () => {
  const checks = every20Min('Mon 08:20', 'Mon 20:00', awake);
  const guarding = read('Mon 08:00', { sentryOn: true });
  expect(seen(guarding, 'Mon 20:00', checks).doubt.reason).toBe('unchecked');
});

test('doubt follows from a reading that is dated in the future', () => {
  expect(seen(read('Thu 08:00'), 'Mon 08:00').doubt.reason).toBe(
    'clockChanged',
  );
});

test('doubt goes by the age of the level, when the newest reply lacked one', () => {
  const reading = mergeLatest(
    atWork.reading,
    blankReading(VIN, at('Thu 08:00')),
  );
  expect(seen({ ...atWork, reading }, 'Thu 08:01', [])).toMatchObject({
    freshness: 'doubtful',
    age: '3 days ago · as of Mon 11 Jan 08:00',
  });
});

test('doubt follows when a car that Sentry kept awake is found asleep', () => {
  const guarding = read('Mon 17:00', { sentryOn: true });
  expect(seen(guarding, 'Mon 18:30', [awake('Mon 18:30')]).doubt).toBeNull();
  expect(seen(guarding, 'Mon 18:30').note.detail).toBe(
    'Sentry is no longer on, so Juniper may have been driven.',
  );
});
