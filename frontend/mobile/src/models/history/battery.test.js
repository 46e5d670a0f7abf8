import { range } from 'd3-array';
import { seededRandom } from '@/utils/random';
import { DAY_MS } from '@/utils/time';
import { KM_PER_MILE } from '@/utils/units';
import { aReading } from '@test/fixtures';
import { estimateCapacityKwh } from './capacity';
import { assessHealth } from './health';
import { describeRetention } from './healthWords';

describe('capacity from one reading', () => {
  // As a 2023 Model 3 reported them after an 18 kWh charge.
  const afterCharge = changes =>
    aReading(0, {
      socPct: 75,
      shownSocPct: 75,
      usableSocPct: 75,
      rangeKm: 263.68 * KM_PER_MILE,
      energyAddedKwh: 18.47,
      rangeAddedKm: 84 * KM_PER_MILE,
      ...changes,
    });

  test.each([
    ['a real charge', {}],
    ['an unknown outside temperature', { outsideC: null }],
    ['levels that differ only by rounding', { shownSocPct: 76 }],
    ['a car that gives no usable level', { usableSocPct: null }],
  ])('is given for %s', (name, changes) => {
    expect(estimateCapacityKwh(afterCharge(changes))).toBeCloseTo(77.3, 1);
  });

  test.each([
    ['a small charge', { energyAddedKwh: 0.13, rangeAddedKm: 0.8 }],
    ['a cleared counter', { energyAddedKwh: 0, rangeAddedKm: 0 }],
    ['counters that disagree', { rangeAddedKm: 2 }],
    ['a missing counter', { rangeAddedKm: null }],
    ['a pack that holds charge back', { shownSocPct: 78 }],
    ['frost', { outsideC: -4 }],
    ['a nearly empty battery', { socPct: 8, shownSocPct: 8, usableSocPct: 8 }],
    ['an unknown level', { socPct: null }],
    ['an unknown range', { rangeKm: null }],
  ])('is unknown for %s', (name, changes) => {
    expect(estimateCapacityKwh(afterCharge(changes))).toBeNull();
  });
});

describe('health from many days', () => {
  const START_MS = new Date(2025, 2, 10, 12).getTime();
  const KM_PER_KWH = 6;
  const units = { distance: 'km' };
  const marginKwh = ({ uncertaintyKm }) => uncertaintyKm / KM_PER_KWH;
  const assess = (dayNumbers, kwhOn) => {
    const days = dayNumbers.map(day => {
      const capacityKwh = kwhOn(day);
      const fullRangeKm = capacityKwh * KM_PER_KWH;
      return { atMs: START_MS + day * DAY_MS, capacityKwh, fullRangeKm };
    });
    return assessHealth({ earliest: days, latest: days });
  };

  test('gives a figure from one day on', () => {
    expect(assess([], () => 75)).toEqual({ dayCount: 0, estimate: null });
    expect(assess([0], () => 75).estimate.fullRangeKm).toBe(450);
    expect(assess([0, 100, 200], () => 75).estimate.capacityKwh).toBe(75);
  });

  test('is not moved by one odd day', () => {
    const { estimate } = assess(range(9), day => (day === 8 ? 90 : 75));
    expect(estimate.capacityKwh).toBe(75);
  });

  test('is less sure of few days and of scattered ones', () => {
    const margin = (...days) => marginKwh(assess(...days).estimate);
    expect(margin(range(15), () => 75)).toBe(0.75);
    expect(margin(range(3), () => 75)).toBeGreaterThan(1.2);
    expect(margin(range(15), day => 72 + (day % 3) * 3)).toBeGreaterThan(2);
  });

  test('says nothing of ageing within the first weeks', () => {
    expect(assess(range(40), () => 75).estimate.retention).toBeNull();
  });

  test('compares a few recent days with a few from a year before', () => {
    const { estimate } = assess([0, 9, 20, 360, 365, 380], day =>
      day < 100 ? 80 : 76,
    );
    expect(estimate.capacityKwh).toBe(76);
    expect(describeRetention(estimate.retention, units)).toBe(
      'Down from 480 km in March 2025',
    );
  });

  test('claims no loss that lies within its margin', () => {
    const { estimate } = assess(range(120), day => 75 - day * 0.003);
    expect(describeRetention(estimate.retention, units)).toBe(
      'No clear loss since March 2025',
    );
  });

  test.each([3, 6, 15])(
    'holds the truth within its margin for 9 in 10 noisy cars with %i days',
    dayCount => {
      const random = seededRandom(dayCount);
      const held = range(500).filter(() => {
        const { estimate } = assess(range(dayCount), () =>
          random.normal(75, 1),
        );
        return Math.abs(estimate.capacityKwh - 75) <= marginKwh(estimate);
      });
      expect(held.length).toBeGreaterThanOrEqual(450);
    },
  );
});
