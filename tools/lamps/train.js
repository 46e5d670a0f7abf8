// Trains the lamp model from nothing, and writes it with the app's lamp artwork. The same options give the same files.
import { fork } from 'node:child_process';
import { on } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { INPUT_SHAPE } from '@/models/lamps/modelInput';
import { seededRandom } from '@/utils/random';
import { appArtwork } from './appArtwork';
import { NONE_HEAD_START } from './examples';
import { backward, CLASS_COUNT, createLayers, forward } from './network';
import { createOptimizer } from './optimizer';
import { tfliteFile } from './tflite';

const ASSETS = path.join(__dirname, '../../frontend/mobile/src/assets/lamps');

// Drawing is slower than learning, so half of each batch is replayed from recent examples.
const FRESH_COUNT = 48;
const REPLAY_LIMIT = 12_000;
const PEAK_RATE = 0.02;
const WARM_UP_STEPS = 30;
const COOL_DOWN_STEPS = 1200;
const LABEL_SMOOTHING = 0.04;
const REPORT_EVERY = 100;

async function* batches(seed, steps) {
  const random = seededRandom(seed + 1);
  const renderer = fork(path.join(__dirname, 'renderer.js'), [seed + 2], {
    serialization: 'advanced',
  });
  const replies = on(renderer, 'message', { close: ['exit'] });
  const recent = [];
  // A few orders ahead, so that neither process waits for the other.
  Array.from({ length: 8 }, () => renderer.send(FRESH_COUNT));
  try {
    for (let step = 0; step < steps; step++) {
      const [fresh] = (await replies.next()).value;
      renderer.send(FRESH_COUNT);
      recent.push(...fresh);
      recent.splice(0, recent.length - REPLAY_LIMIT);
      yield [...fresh, ...fresh.map(() => random.pick(recent))];
    }
  } finally {
    renderer.kill();
  }
}

/** One step of learning. Returns the share of the fresh examples that were named right before it. */
function learn(layers, batch, applyGradients) {
  const pictures = tf.concat(
    batch.map(({ input }) => tf.tensor(input, INPUT_SHAPE)),
  );
  const labels = batch.map(({ label }) => label);
  const targets = tf
    .oneHot(labels, CLASS_COUNT)
    .toFloat()
    .mul(1 - LABEL_SMOOTHING)
    .add(LABEL_SMOOTHING / CLASS_COUNT);
  const values = forward(layers, pictures);
  const guesses = values.at(-1).argMax(1).arraySync().slice(0, FRESH_COUNT);
  applyGradients(
    backward(
      layers,
      values,
      values.at(-1).softmax().sub(targets).div(batch.length),
    ),
  );
  return (
    guesses.filter((guess, index) => guess === labels[index]).length /
    FRESH_COUNT
  );
}

async function train(seed, steps) {
  await tf.setBackend('wasm');
  const layers = createLayers(seededRandom(seed));
  const optimize = createOptimizer(layers);
  let step = 0;
  let rightShare = 0;
  for await (const batch of batches(seed, steps)) {
    step += 1;
    const rate =
      PEAK_RATE *
      Math.min(step / WARM_UP_STEPS, 1, (steps - step) / COOL_DOWN_STEPS);
    rightShare +=
      tf.tidy(() =>
        learn(layers, batch, gradients => optimize(gradients, rate)),
      ) / REPORT_EVERY;
    if (step % REPORT_EVERY === 0) {
      console.log(
        `step ${step} of ${steps}: ${(100 * rightShare).toFixed(1)} % of new examples right, ${Math.round(process.uptime())} s`,
      );
      rightShare = 0;
    }
  }
  // "None" needs many examples, but should not win every doubtful picture by numbers alone.
  const { bias } = layers.at(-1);
  bias.assign(bias.sub([...Array(CLASS_COUNT - 1).fill(0), NONE_HEAD_START]));
  return layers;
}

const { values: options } = parseArgs({
  options: {
    seed: { type: 'string', default: '55' },
    steps: { type: 'string', default: '4400' },
    out: { type: 'string', default: ASSETS },
  },
});

train(Number(options.seed), Number(options.steps)).then(layers => {
  fs.writeFileSync(path.join(options.out, 'lamps.tflite'), tfliteFile(layers));
  fs.writeFileSync(
    path.join(options.out, 'artwork.json'),
    `${JSON.stringify(appArtwork(), null, 2)}\n`,
  );
});
