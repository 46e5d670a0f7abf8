import { HOUR_MS } from '@/utils/time';
import { clockOfDay, zoneNamed } from './zones';
import { findZones } from './zoneSearch';

function utcOf(zone, day, hours, isRepeat) {
  const ms = clockOfDay(zoneNamed(zone), Date.parse(day))(
    hours * HOUR_MS,
    isRepeat,
  );
  return ms && new Date(ms).toISOString().slice(5, 16);
}

test.each([
  ['PDT', '2025-05-06', 17, false, '05-07T00:00'],
  ['GMT+5:30', '2025-05-06', 17, false, '05-06T11:30'],
  ['Europe/London', '2025-01-06', 0, false, '01-06T00:00'],
  ['Europe/Oslo', '2025-03-30', 2.5, false, null],
  ['Europe/Oslo', '2025-03-30', 3, false, '03-30T01:00'],
  ['Australia/Sydney', '2025-04-06', 2.5, false, '04-05T15:30'],
  ['Australia/Sydney', '2025-04-06', 2.5, true, '04-05T16:30'],
])(
  'in %s on %s, hour %d (second pass: %s) is %s in UTC',
  (zone, day, hours, isRepeat, utc) => {
    expect(utcOf(zone, day, hours, isRepeat)).toBe(utc);
  },
);

test.each(['h12', 'h23', 'h24'])(
  'a phone that forces the clock %s on every format gives the same times',
  hourCycle => {
    const { DateTimeFormat } = Intl;
    const forced = jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, { hour12, ...options }) =>
          new DateTimeFormat(locale, { ...options, hourCycle }),
      );
    const times = ['America/Chicago', 'Europe/London', 'Pacific/Fiji'].map(
      zone => utcOf(zone, '2025-01-06', 12),
    );
    forced.mockRestore();

    expect(times).toEqual(['01-06T18:00', '01-06T12:00', '01-06T00:00']);
  },
);

test('a name that is unknown or means several zones is none', () => {
  expect(['', 'IST', 'Local', 'Mars/Olympus'].map(zoneNamed)).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

test('a zone is found by a city, however it is accented', () => {
  expect(findZones(' ZÜRICH', 3)).toMatchObject([{ name: 'Europe/Zurich' }]);
});
