import fc from 'fast-check';
import { CHARGING_STATES } from '@/models/status/reading';
import { DAY_MS } from '@/utils/time';
import {
  asleep,
  at,
  awake,
  CHARGING,
  described,
  every20Min,
  read,
  seen,
} from '@test/outlooks';

describe('a running charge', () => {
  const evening = read('Mon 18:08', CHARGING);

  test('is fresh at first, with nothing to add', () => {
    expect(seen(evening, 'Mon 18:08', [])).toMatchObject({
      freshness: 'fresh',
      age: 'Just now · as of 18:08',
      note: null,
    });
  });

  test('rises towards the limit', () => {
    expect(seen(evening, 'Mon 18:45', []).note).toMatchObject({
      headline: 'Probably 71% now, 346 km',
      detail: 'The charge is due to end at 19:26.',
    });
  });

  test('has reached the limit by the morning', () => {
    expect(seen(evening, 'Tue 07:10')).toMatchObject({
      freshness: 'older',
      age: '13 h ago · as of yesterday 18:08',
      note: {
        headline: 'Probably 80% now, 390 km',
        detail: 'The charge was due to end yesterday at 19:26.',
      },
    });
  });

  test('gives the range as the car shows it', () => {
    const ideal = read('Mon 18:08', { ...CHARGING, shownRangeKm: 252 });
    expect(seen(ideal, 'Tue 07:00').rangeKm).toBe(320);
  });

  test('explains being awake until its end, and a wake in the night', () => {
    const checks = [
      ...every20Min('Mon 18:20', 'Mon 19:40', awake),
      asleep('Mon 20:00'),
      awake('Tue 03:00'),
    ];
    expect(seen(evening, 'Tue 07:00', checks).doubt).toBeNull();
  });

  test('does not explain being awake later that evening', () => {
    const checks = [asleep('Mon 20:00'), awake('Mon 21:00')];
    expect(seen(evening, 'Tue 07:00', checks).note).toMatchObject({
      detail: 'Juniper was seen awake yesterday at 21:00.',
      ifNotDriven: 'If not driven: about 80%, 390 km',
    });
  });

  test('stopped early if the car slept through it', () => {
    expect(seen(evening, 'Mon 21:00', [asleep('Mon 18:40')])).toMatchObject({
      socPct: 70,
      note: {
        tone: 'doubt',
        detail:
          'Juniper was asleep at 18:40, when it should have been charging.',
      },
    });
  });

  test('is trusted overnight only where the car is likely to stay', () => {
    const doubtful = (moment, atHome) =>
      seen(read(moment, CHARGING, { atHome }), 'Tue 07:00').mayHaveChanged;
    expect(doubtful('Mon 13:00', true)).toBe(false);
    expect(doubtful('Mon 09:00', null)).toBe(true);
    expect(doubtful('Mon 18:08', false)).toBe(true);
  });

  test('is in doubt once the morning has gone by unchecked', () => {
    expect(seen(evening, 'Tue 09:00').note).toMatchObject({
      headline: 'This may have changed',
      detail: 'Juniper went unchecked for 14 hours, time enough for a drive.',
      ifNotDriven: 'If not driven: about 80%, 390 km',
    });
  });

  test('goes by its power when the car gives no time', () => {
    const untimed = read('Mon 18:00', { ...CHARGING, minutesToLimit: 0 });
    expect(seen(untimed, 'Mon 18:30', []).note).toMatchObject({
      headline: 'Probably 70% now, 341 km',
      detail: 'It was charging to 80%.',
    });
  });
});

describe('a scheduled charge', () => {
  const WAITING = {
    socPct: 50,
    rangeKm: 250,
    chargingState: 'Stopped',
    chargeStartsAtMs: at('Mon 23:00'),
  };
  const waiting = read('Mon 18:00', WAITING);

  test('changes nothing until it starts', () => {
    expect(seen(waiting, 'Mon 22:00')).toMatchObject({
      socPct: 50,
      note: null,
      forecast: 'Charging starts at 23:00',
    });
  });

  test('is done by the morning, with no end claimed for an unknown charger', () => {
    expect(seen(waiting, 'Tue 07:00').note).toMatchObject({
      headline: 'Probably 80% now, 400 km',
      detail: 'A charge to 80% was due to start yesterday at 23:00.',
    });
  });

  test('at an unknown pace is in doubt until the car is found asleep', () => {
    expect(seen(waiting, 'Tue 04:00', []).doubt.reason).toBe('chargeUnknown');
    expect(seen(waiting, 'Tue 04:00').doubt).toBeNull();
  });

  test('goes at the pace of the last charge seen', () => {
    const lastSlowCharge = {
      socPct: 60,
      chargeLimitPct: 80,
      minutesToLimit: 240,
    };
    expect(seen({ ...waiting, lastSlowCharge }, 'Tue 01:00', [])).toMatchObject(
      {
        socPct: 60,
        chargeEndsAtMs: at('Tue 05:00'),
      },
    );
  });

  test('did not start if the car slept on', () => {
    expect(seen(waiting, 'Tue 07:00', [asleep('Mon 23:20')]).doubt.reason).toBe(
      'chargeCutShort',
    );
  });

  test('needs the cable', () => {
    const unplugged = read('Mon 21:00', {
      ...WAITING,
      chargingState: 'Disconnected',
    });
    expect(seen(unplugged, 'Tue 06:00').socPct).toBe(50);
  });
});

describe('drain', () => {
  const drain = {
    pctPerDay: 4,
    sentryOn: { pctPerDay: 8 },
    sentryOff: { pctPerDay: 1.5 },
  };

  test('lowers a parked car at its own rate without Sentry', () => {
    const parked = read('Mon 08:00', { socPct: 60, rangeKm: 300 }, { drain });
    const checks = every20Min('Mon 08:20', 'Wed 08:00', asleep);
    expect(seen(parked, 'Wed 08:00', checks).note).toMatchObject({
      headline: 'Probably 57% now, 285 km',
      detail: 'Parked, it loses about 1.5% a day.',
    });
  });

  test('gives no figure for a car that would long have been flat', () => {
    const parked = read('Mon 08:00', { socPct: 60, rangeKm: 300 }, { drain });
    const atMs = parked.reading.takenAtMs + 1146 * DAY_MS;
    const { age, note } = described({ ...parked, checks: [] }, atMs);
    expect(age).toMatch(/^1,146 days ago/);
    expect(note).toMatchObject({ tone: 'doubt', ifNotDriven: null });
  });

  test('names the day of 20% also for a car that went unchecked', () => {
    const parked = read('Mon 08:00', { socPct: 26, rangeKm: 130 }, { drain });
    expect(seen(parked, 'Wed 08:00').note).toMatchObject({
      detail:
        'Juniper went unchecked for 2 days, time enough for a drive. Left parked, it reaches 20% on Friday.',
      ifNotDriven: 'If not driven: about 23%, 115 km',
    });
  });

  test('with Sentry is named, and ends at 20% or once the car sleeps', () => {
    const guarding = read(
      'Mon 22:00',
      { socPct: 36, sentryOn: true },
      { drain },
    );
    expect(seen(guarding, 'Mon 22:01', []).forecast).toBe(
      'Left with Sentry on, it reaches 20% on Wednesday',
    );
    expect(seen(guarding, 'Tue 07:00', [awake('Tue 06:00')]).note.detail).toBe(
      'With Sentry on it loses about 8% a day. At that rate it reaches 20% tomorrow.',
    );
    expect(seen(guarding, 'Fri 22:00').socPct).toBe(20);
    expect(seen(guarding, 'Tue 07:00', [asleep('Tue 01:00')])).toMatchObject({
      socPct: 35,
      forecast: null,
    });
  });

  test.each([
    ['it was never measured', {}, null],
    ['the car is on a live cable', { chargingState: 'Complete' }, drain],
    ['only Sentry’s is known', {}, { ...drain, sentryOff: null }],
    ['Sentry’s is unknown', { sentryOn: true }, { ...drain, sentryOn: null }],
  ])('is not assumed when %s', (name, changes, measured) => {
    expect(
      seen(read('Mon 08:00', changes, { drain: measured }), 'Thu 08:00'),
    ).toMatchObject({
      socPct: 72,
      estimated: false,
    });
  });
});

test('any reading at any time gives a level within what was seen, and whole sentences', () => {
  const orNull = arbitrary => fc.option(arbitrary, { freq: 4 });
  const upTo = max => orNull(fc.integer({ min: 0, max }));
  const later = fc
    .integer({ min: -DAY_MS, max: 9 * DAY_MS })
    .map(ms => at('Mon 08:00') + ms);
  const rate = orNull(
    fc.record({ pctPerDay: fc.integer({ min: 0, max: 20 }) }),
  );
  const changes = fc.record({
    socPct: upTo(100),
    rangeKm: upTo(600),
    chargeLimitPct: upTo(100),
    chargerKw: upTo(250),
    minutesToLimit: upTo(1440),
    chargingState: orNull(fc.constantFrom(...CHARGING_STATES)),
    chargeStartsAtMs: orNull(later),
    fastCharger: orNull(fc.boolean()),
    sentryOn: orNull(fc.boolean()),
  });
  const facts = fc.record({
    drain: orNull(
      fc.record({ pctPerDay: fc.nat(9), sentryOn: rate, sentryOff: rate }),
    ),
    atHome: orNull(fc.boolean()),
    checks: fc
      .array(fc.record({ atMs: later, awake: fc.boolean() }), { maxLength: 3 })
      .map(checks => checks.sort((a, b) => a.atMs - b.atMs)),
  });
  fc.assert(
    fc.property(changes, facts, later, (reading, known, nowMs) => {
      const { socPct, age, note, forecast } = described(
        read('Mon 08:00', reading, known),
        nowMs,
      );
      expect(socPct === null).toBe(reading.socPct === null);
      expect(socPct ?? 0).toBeGreaterThanOrEqual(0);
      expect(socPct ?? 0).toBeLessThanOrEqual(
        Math.max(reading.socPct, reading.chargeLimitPct),
      );
      expect(
        [age, note?.headline, note?.detail, note?.ifNotDriven, forecast].join(),
      ).not.toMatch(/NaN|null|undefined|Infinity/);
    }),
    { seed: 12, numRuns: 1000 },
  );
});
