// Muon: momentum whose step is made orthogonal. It needs far fewer examples than plain momentum does.
import * as tf from '@tensorflow/tfjs';

const MOMENTUM = 0.9;
const WEIGHT_DECAY = 0.03;

// The published Newton-Schulz iteration, which pushes every singular value toward 1.
function orthogonalized(tensor) {
  let matrix = tensor
    .reshape([-1, tensor.shape.at(-1)])
    .div(tensor.square().sum().sqrt().add(1e-7));
  for (let round = 0; round < 4; round++) {
    const gram = matrix.transpose().matMul(matrix);
    matrix = matrix
      .mul(3.4445)
      .add(matrix.matMul(gram.mul(-4.775).add(gram.matMul(gram).mul(2.0315))));
  }
  return matrix.reshape(tensor.shape);
}

/** Returns `step(gradients, rate)`, which moves the layers' variables. */
export function createOptimizer(layers) {
  const velocities = new Map(
    layers
      .flatMap(({ weights, bias }) => [weights, bias])
      .map(variable => [variable, tf.variable(tf.zerosLike(variable))]),
  );

  function heading(variable, gradient) {
    const velocity = velocities.get(variable);
    velocity.assign(velocity.mul(MOMENTUM).add(gradient));
    return velocity.mul(MOMENTUM).add(gradient);
  }

  return (gradients, rate) =>
    layers.forEach(({ weights, bias }, index) => {
      const move = orthogonalized(heading(weights, gradients[index].weights));
      weights.assign(weights.mul(1 - rate * WEIGHT_DECAY).sub(move.mul(rate)));
      bias.assign(bias.sub(heading(bias, gradients[index].bias).mul(rate / 2)));
    });
}
