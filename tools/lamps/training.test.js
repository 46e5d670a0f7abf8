import * as tf from '@tensorflow/tfjs';
import artwork from '@/assets/lamps/artwork.json';
import { seededRandom } from '@/utils/random';
import { appArtwork } from './appArtwork';
import { example } from './examples';
import { backward, forward } from './network';

test('the app shows the artwork that the model was trained on', () => {
  expect(artwork).toEqual(appArtwork());
});

test('a seed always gives the same examples', () => {
  const inputsFrom = random =>
    Array.from({ length: 10 }, () => example(random).input.join());
  expect(inputsFrom(seededRandom(1))).toEqual(inputsFrom(seededRandom(1)));
  expect(inputsFrom(seededRandom(1))).not.toEqual(inputsFrom(seededRandom(2)));
});

test('the written-out gradients match automatic differentiation', async () => {
  tf.enableProdMode();
  await tf.setBackend('cpu');
  const noise = shape => tf.randomNormal(shape, 0, 0.3, 'float32', 54);
  const layer = (shape, stride) => ({
    stride,
    weights: tf.variable(noise(shape)),
    bias: tf.variable(noise(shape.slice(-1))),
  });
  const layers = [
    layer([3, 3, 3, 4], 1),
    layer([4, 4, 4, 5], 2),
    layer([3, 3, 5, 2], 1),
    layer([32, 6]),
  ];
  const [pictures, slope] = [noise([2, 8, 8, 3]), noise([2, 6])];

  const { grads } = tf.variableGrads(() =>
    forward(layers, pictures).at(-1).mul(slope).sum(),
  );

  backward(layers, forward(layers, pictures), slope).forEach(
    (gradient, index) => {
      for (const part of ['weights', 'bias']) {
        const expected = grads[layers[index][part].name];
        expect(
          gradient[part].sub(expected).abs().max().arraySync(),
        ).toBeLessThan(1e-5);
      }
    },
  );
});
