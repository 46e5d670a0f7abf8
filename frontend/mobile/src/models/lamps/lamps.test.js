import fc from 'fast-check';
import { guideById } from '@/models/handbook/guides';
import { COLOR_NAMES, inOtherColors, LAMPS, SEVERITIES } from './catalogue';
import { INPUT_SHAPE, symbolIn } from './modelInput';
import { agreedVerdict, verdictOf } from './verdict';

describe('the catalogue', () => {
  test.each(['id', 'name', 'meaning'])(
    'has 54 lamps, each with its own %s',
    field => {
      expect(LAMPS).toHaveLength(54);
      expect(new Set(LAMPS.map(lamp => lamp[field])).size).toBe(54);
    },
  );

  test('has a guide behind every lamp', () => {
    expect(LAMPS.filter(lamp => !guideById(lamp.guideId))).toEqual([]);
  });

  test('gives every lamp a severity and a colour that no lamp of the same symbol has', () => {
    for (const lamp of LAMPS) {
      expect(SEVERITIES).toHaveProperty(lamp.severity);
      expect(COLOR_NAMES).toHaveProperty(lamp.color);
      expect(inOtherColors(lamp).map(twin => twin.color)).not.toContain(
        lamp.color,
      );
    }
  });
});

describe('a verdict', () => {
  const scoresFor = (lampId, score) => [
    ...LAMPS.map(lamp => (lamp.id === lampId ? score : 0)),
    1 - score,
  ];
  const frames = (...lampIds) =>
    lampIds.map((lampId, index) => ({ lampId, confidence: 0.9 - index / 100 }));

  test.each([
    [0.7, 'abs'],
    [0.699, null],
    [0.01, null],
  ])('at a score of %d names %s', (confidence, lampId) => {
    expect(verdictOf(scoresFor('abs', confidence), ['amber'])).toMatchObject({
      lampId,
      confidence,
    });
  });

  test('needs three frames in a row, and reports the weakest', () => {
    expect(agreedVerdict(frames('abs', 'abs'))).toBeNull();
    expect(agreedVerdict(frames('abs', 'abs', null, 'abs'))).toBeNull();
    expect(agreedVerdict(frames('abs', 'airbag', 'abs'))).toBeNull();
    expect(agreedVerdict(frames(null, null, null))).toBeNull();
    expect(agreedVerdict(frames('airbag', 'abs', 'abs', 'abs'))).toEqual({
      lampId: 'abs',
      confidence: 0.87,
    });
  });
});

test('any picture gives either no input or a whole and finite one', () => {
  const side = fc.integer({ min: 1, max: 150 });
  fc.assert(
    fc.property(
      side,
      side,
      fc.uint8Array({ minLength: 1, maxLength: 400, size: 'max' }),
      (width, height, bytes) => {
        const data = new Uint8ClampedArray(width * height * 4).map(
          (_, at) => bytes[at % bytes.length],
        );
        const input = symbolIn({ width, height, data })?.input ?? null;
        const length = INPUT_SHAPE.reduce((product, size) => product * size);
        return (
          input === null ||
          (input.length === length && input.every(Number.isFinite))
        );
      },
    ),
    { seed: 54, numRuns: 150 },
  );
});
