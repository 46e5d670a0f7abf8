import { Mutex } from 'async-mutex';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import modelFile from '@/assets/lamps/lamps.tflite';

/** Resolves to a function from the model's input to its scores. */
export async function loadLampModel() {
  const model = await loadTensorflowModel(modelFile, []);
  // Runs share one interpreter and one output buffer, so they take turns.
  const turns = new Mutex();
  return input =>
    turns.runExclusive(async () => {
      const [scores] = await model.run([input.buffer]);
      return [...new Float32Array(scores)];
    });
}
