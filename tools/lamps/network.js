import * as tf from '@tensorflow/tfjs';
import { LAMPS } from '@/models/lamps/catalogue';

export const CLASS_COUNT = LAMPS.length + 1;

// A convolution's weights are [height, width, in, out], a dense layer's [in, out].
// A stride of 2 halves the picture: 40, 20, 10, 10, 5, 5.
const LAYERS = [
  { shape: [4, 4, 3, 16], stride: 2 },
  { shape: [4, 4, 16, 32], stride: 2 },
  { shape: [3, 3, 32, 48], stride: 1 },
  { shape: [4, 4, 48, 64], stride: 2 },
  { shape: [3, 3, 64, 64], stride: 1 },
  { shape: [5 * 5 * 64, 96] },
  { shape: [96, CLASS_COUNT] },
];

export function createLayers(random) {
  return LAYERS.map(({ shape, stride }) => {
    const size = tf.util.sizeFromShape(shape);
    const deviation = Math.sqrt((2 * shape.at(-1)) / size);
    const values = Float32Array.from({ length: size }, () =>
      random.normal(0, deviation),
    );
    return {
      stride,
      weights: tf.variable(tf.tensor(values, shape)),
      bias: tf.variable(tf.zeros([shape.at(-1)])),
    };
  });
}

// The WebAssembly backend has no kernel for this, but it is a convolution with batch and channels swapped.
function filterGradient(input, slope, stride) {
  return tf
    .conv2d(
      input.transpose([3, 1, 2, 0]),
      slope.transpose([1, 2, 0, 3]),
      1,
      1,
      'NHWC',
      stride,
    )
    .transpose([1, 2, 0, 3]);
}

function inputGradient(slope, { weights, stride }) {
  return stride === 1
    ? tf.conv2d(
        slope,
        weights.reverse([0, 1]).transpose([0, 1, 3, 2]),
        1,
        'same',
      )
    : spreadBack(slope, weights);
}

// Undoes a stride of 2 as four small convolutions, one for each place in a 2 by 2 block.
function spreadBack(slope, weights) {
  const [batch, side] = slope.shape;
  const [, , inputs, outputs] = weights.shape;
  const filter = weights
    .reshape([2, 2, 2, 2 * inputs, outputs])
    .reverse([0, 2])
    .transpose([0, 2, 4, 1, 3])
    .reshape([2, 2, outputs, 4 * inputs]);
  return tf
    .conv2d(slope, filter, 1, 1)
    .reshape([batch * (side + 1), side + 1, 2, 2 * inputs])
    .transpose([0, 2, 1, 3])
    .reshape([batch, 2 * side + 2, -1])
    .slice([0, 1, inputs], [batch, 2 * side, 2 * side * inputs]);
}

const asRows = tensor => tensor.reshape([tensor.shape[0], -1]);

/** The input of every layer and, last, the logits. */
export function forward(layers, pictures) {
  const values = [pictures];
  for (const layer of layers) {
    const { weights, bias, stride } = layer;
    const activation = layer === layers.at(-1) ? 'linear' : 'relu';
    values.push(
      stride
        ? tf.fused.conv2d({
            x: values.at(-1),
            filter: weights,
            strides: stride,
            pad: 'same',
            bias,
            activation,
          })
        : tf.fused.matMul({
            a: asRows(values.at(-1)),
            b: weights,
            bias,
            activation,
          }),
    );
  }
  return values;
}

/** Each layer's `{weights, bias}` gradient, given `forward`'s values and the loss's slope at the logits. */
export function backward(layers, values, logitSlope) {
  const gradients = [];
  let slope = logitSlope;
  for (let index = layers.length - 1; index >= 0; index--) {
    const [layer, input] = [layers[index], values[index]];
    const perOutput = slope.reshape([-1, layer.bias.size]);
    gradients[index] = {
      weights: layer.stride
        ? filterGradient(input, slope, layer.stride)
        : asRows(input).transpose().matMul(slope),
      bias: tf.ones([1, perOutput.shape[0]]).matMul(perOutput).flatten(),
    };
    if (index > 0) {
      const passed = layer.stride
        ? inputGradient(slope, layer)
        : slope.matMul(layer.weights.transpose());
      slope = passed.reshape(input.shape).mul(input.step());
    }
  }
  return gradients;
}
