import { NO_DRIVE } from '@/models/hud/drive';
import { SPEED_UNITS } from '@/models/hud/speedUnits';
import { mergeLatest } from '@/models/status/latestReading';
import { blankReading } from '@/models/status/reading';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { arrangeFigures } from './arrange';
import { extendRangeUse, NO_RANGE_USE } from './rangeUse';

const NOW_MS = new Date(2026, 5, 1, 12).getTime();
const ROUTE = { routeKmLeft: 84, routeMinutesLeft: 65, arrivalSocPct: 51 };
const BRISK = { km: 20, rangeKm: 25 };

const readingAt = (agoMs, fields) =>
  mergeLatest(null, {
    ...blankReading('7SAYGDEE0RF482913', NOW_MS - agoMs),
    socPct: 72,
    rangeKm: 360,
    odometerKm: 12_000,
    ...fields,
  });

const carRead = (agoMs, fields, rest) => ({
  reading: readingAt(agoMs, fields),
  rangeUse: NO_RANGE_USE,
  tireAlerts: [],
  ...rest,
});

function arranged(
  car,
  { ids = ['auto', 'auto'], unit = 'km', drivenMs = 18 * MINUTE_MS } = {},
) {
  const drive = {
    ...NO_DRIVE,
    startAtMs: NOW_MS - drivenMs,
    sampledAtMs: NOW_MS,
    distanceM: 100_000,
  };
  return arrangeFigures(
    { drive, top: 0 },
    car,
    { unit: SPEED_UNITS[unit], figureIds: ids },
    NOW_MS,
  );
}

const textOf = ({ value, unit, label }) =>
  [value, unit, label].filter(Boolean).join(' ');
const large = (...given) => arranged(...given).large.map(textOf);

test('with no car, the drive is summed up in the chosen unit', () => {
  const figures = arranged(null, {
    unit: 'mi',
    drivenMs: 65 * MINUTE_MS + 7000,
    ids: ['range', 'arrivalTime'],
  });
  expect(figures.large.map(textOf)).toEqual([
    '62.1 mi driven',
    '1:05 h driving',
  ]);
  expect(figures.small.map(textOf)).toEqual(['57 average', '– top']);
});

test.each([
  [18_000, '18 s driving'],
  [18 * MINUTE_MS, '18 min driving'],
])('%d ms of driving names its unit', (drivenMs, text) => {
  expect(large(null, { drivenMs })[1]).toBe(text);
});

test('the range is the one that the car shows, and its pace comes from rated range', () => {
  const car = carRead(0, { shownRangeKm: 288 }, { rangeUse: BRISK });
  expect(large(car)).toEqual(['288 km range', '288 km est. at this pace']);
  expect(arranged(car).large.map(({ share }) => share)).toEqual([0.72, null]);
});

test.each([
  ['km', '188 Wh/km est. this drive'],
  ['mi', '302 Wh/mi est. this drive'],
])('consumption is per %s', (unit, text) => {
  const car = carRead(0, { batteryCapKwhEst: 75 }, { rangeUse: BRISK });
  expect(large(car, { unit, ids: ['consumption', 'auto'] })[0]).toBe(text);
});

test.each([
  ['the first kilometres', { km: 2, rangeKm: 4 }, '– pace after 3 km'],
  ['a long descent', { km: 20, rangeKm: -3 }, '– at this pace'],
])('no range is promised from %s', (_, rangeUse, text) => {
  const car = carRead(0, {}, { rangeUse });
  expect(large(car, { ids: ['auto', 'paceRange'] })[1]).toBe(text);
  expect(large(car)[1]).toBe('100.0 km driven');
});

describe('a route', () => {
  test('brings the charge on arrival by itself', () => {
    const figures = arranged(carRead(MINUTE_MS, ROUTE));
    expect(figures.large.map(textOf)).toEqual([
      '360 km range',
      '51 % on arrival',
    ]);
    expect(figures.small.slice(0, 2).map(textOf)).toEqual([
      '84 km to go',
      '13:04 arrival',
    ]);
  });

  test('leaves both chosen figures in place, and leads the small ones', () => {
    const figures = arranged(carRead(0, ROUTE), {
      ids: ['arrivalTime', 'charge'],
    });
    expect(figures.large.map(textOf)).toEqual([
      '13:05 arrival',
      '72 % battery',
    ]);
    expect(textOf(figures.small[0])).toBe('51 % on arrival');
  });

  test.each([
    [10, '10 % on arrival', 0.1, false],
    [0, '0 % low on arrival', 0, true],
    [-6, '-6 % low on arrival', 0, true],
  ])(
    'that ends at %d percent reads "%s"',
    (arrivalSocPct, text, share, marked) => {
      const [, figure] = arranged(
        carRead(0, { ...ROUTE, arrivalSocPct }),
      ).large;
      expect([textOf(figure), figure.share, Boolean(figure.mark)]).toEqual([
        text,
        share,
        marked,
      ]);
    },
  );
});

describe('an older reading', () => {
  test.each([
    [4, ['360 km range, 4 min ago', '51 % on arrival, 4 min ago']],
    [6, ['360 km range, 6 min ago', '100.0 km driven']],
    [11, ['100.0 km driven', '18 min driving']],
  ])('of %d minutes on the road shows its age, or goes', (minutes, texts) => {
    expect(
      large(carRead(minutes * MINUTE_MS, ROUTE, { rangeUse: BRISK })),
    ).toEqual(texts);
  });

  test('from last night serves for setting off, without its route', () => {
    expect(
      large(carRead(13 * HOUR_MS, ROUTE), { drivenMs: MINUTE_MS }),
    ).toEqual(['360 km range, 13 h ago', '100.0 km driven']);
  });

  test('dates a carried value apart, and leaves out an unknown one', () => {
    const reading = mergeLatest(
      readingAt(30 * MINUTE_MS),
      readingAt(0, { rangeKm: null }),
    );
    const figures = arranged(carRead(0, {}, { reading }), { drivenMs: 0 });
    expect([figures.large[0], figures.battery].map(textOf)).toEqual([
      '360 km range, 30 min ago',
      '72 % battery, just now',
    ]);
    expect(large(carRead(0, { rangeKm: null }))[0]).toBe('72 % battery');
    expect(arranged(carRead(0, { socPct: null })).battery).toBeUndefined();
  });
});

test('tire alerts give one mark, until they are dismissed', () => {
  const markFor = (...tireAlerts) =>
    arranged(carRead(0, {}, { tireAlerts })).tires;
  expect(textOf(markFor({ wheel: 'fl' }, { wheel: 'fl' }))).toBe(
    'Tire front left',
  );
  expect(textOf(markFor({ wheel: 'fl' }, { wheel: 'rr' }))).toBe(
    'Tires 2 to check',
  );
  expect(markFor({ wheel: 'fl', dismissed: true })).toBeNull();
});

test.each([
  ['a minute of driving', MINUTE_MS, {}, { km: 22, rangeKm: 28 }],
  ['a charge on the way', MINUTE_MS, { energyAddedKwh: 12 }, BRISK],
  ['a night of standing', 9 * HOUR_MS, {}, BRISK],
  ['a reply with no odometer', MINUTE_MS, { odometerKm: null }, BRISK],
])('the range spent after %s', (_, gapMs, fields, use) => {
  const earlier = readingAt(gapMs);
  const later = mergeLatest(
    earlier,
    readingAt(0, { odometerKm: 12_002, rangeKm: 357, ...fields }),
  );
  expect(extendRangeUse(BRISK, earlier, later)).toEqual(use);
});
