import fc from 'fast-check';
import { bodyTextOf, guideById, GUIDES } from './guides';
import { searchGuides } from './search';

const textOf = guide => `${guide.summary} ${bodyTextOf(guide)}`;
const idsFor = query => searchGuides(query).map(({ id }) => id);
const repeatsIn = values =>
  values.filter((value, index) => values.indexOf(value) !== index);

describe('the guides', () => {
  test('number 126, each with an id and a title of its own', () => {
    expect(GUIDES).toHaveLength(126);
    expect(repeatsIn(GUIDES.map(({ id }) => id))).toEqual([]);
    expect(repeatsIn(GUIDES.map(({ title }) => title))).toEqual([]);
  });

  test('run from 120 to 250 words', () => {
    const lengths = GUIDES.map(guide => textOf(guide).split(' ').length);
    expect(Math.min(...lengths)).toBeGreaterThanOrEqual(120);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(250);
  });

  test('share no sentence', () => {
    const sentences = GUIDES.flatMap(guide => textOf(guide).split(/(?<=\.) /));
    expect(repeatsIn(sentences)).toEqual([]);
  });

  test('name their cars and link only to other guides that exist', () => {
    const faulty = GUIDES.filter(
      ({ id, appliesTo, related }) =>
        !appliesTo || related.some(other => other === id || !guideById(other)),
    );
    expect(faulty).toEqual([]);
  });
});

describe('search', () => {
  test('puts each guide first for its own title', () => {
    const outranked = GUIDES.filter(({ id, title }) => idsFor(title)[0] !== id);
    expect(outranked.map(({ id }) => id)).toEqual([]);
  });

  test.each([
    ['tyre', 'tire'],
    [' TYRES? ', 'tire'],
    ['bonnet', 'hood'],
    ['caravan', 'trailer'],
    ['windscreen chip', 'windshield chip'],
    ['kerb', 'curb'],
    ['tier', 'tire'],
    ['tyer', 'tire'],
    ['won’t charge', "won't charge"],
    ['ｔｉｒé', 'tire'],
  ])('reads "%s" as "%s"', (typed, meant) => {
    expect(idsFor(meant).length).toBeGreaterThan(0);
    expect(idsFor(typed)).toEqual(idsFor(meant));
  });

  test.each([
    ['flat tyre', 'flat-tire'],
    ['how do I jump start it', 'jump-starting'],
    ['car wont charge', 'charging-wont-start'],
    ['vampire drain', 'parked-drain'],
    ['batery degredation', 'battery-aging'],
    ['supercharjer', 'supercharging'],
    ['precon', 'preconditioning'],
    ['loading the boot', 'rear-trunk'],
    ['dash cam', 'dashcam'],
    ['carwash', 'washing'],
    ['A/C', 'hot-weather'],
    ['charger stuck', 'stuck-charge-cable'],
    ['recall', 'booking-service'],
    ['turtle zzzzqq', 'power-limited-lamp'],
  ])('answers "%s" with %s', (typed, id) => {
    expect(idsFor(typed)[0]).toBe(id);
  });

  test('ranks titles first, and takes no real word for a typo', () => {
    const [first, second, third] = searchGuides('tire');
    for (const { title } of [first, second, third]) {
      expect(title).toMatch(/tire/i);
    }
    expect(idsFor('tire')).not.toContain('vehicle-fire');
  });

  test('lists only the guides that answer, not all that mention a car', () => {
    const ids = idsFor('car is dead');
    expect(ids.slice(0, 5)).toEqual(
      expect.arrayContaining([
        'hood-without-power',
        'jump-starting',
        'low-voltage-battery',
        'out-of-charge',
      ]),
    );
    expect(ids.length).toBeLessThan(10);
    expect(idsFor('car').length).toBeGreaterThan(100);
  });

  test('tells nothing typed from nothing found', () => {
    expect(searchGuides('  how do I ')).toBeNull();
    expect(searchGuides('zzzzqq')).toEqual([]);
    expect(searchGuides('轮胎')).toEqual([]);
  });

  test('gives only guides, each once, whatever is typed', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 300 }), typed => {
        const found = searchGuides(typed) ?? [];
        expect(found).not.toContain(null);
        expect(repeatsIn(found)).toEqual([]);
      }),
      { seed: 126, numRuns: 60, examples: [['constructor __proto__']] },
    );
  });
});
