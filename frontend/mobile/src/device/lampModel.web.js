import {
  getGlobalLiteRtPromise,
  loadAndCompile,
  loadLiteRt,
  Tensor,
} from '@litertjs/core';
import runtimeScript from '@litertjs/core/wasm/litert_wasm_compat_internal.js?url';
import runtimeBinary from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm?url';
import modelUrl from '@/assets/lamps/lamps.tflite';
import { INPUT_SHAPE } from '@/models/lamps/modelInput';

// LiteRT always claims a graphics card as it starts, and warns if there is none. This model needs none.
const NO_GRAPHICS_CARD = {
  requestAdapter: () => ({
    limits: {},
    features: new Set(),
    requestDevice: () => null,
  }),
};

async function startRuntime() {
  // The runtime logs its routine notes as errors; real failures are thrown.
  window.Module = { locateFile: () => runtimeBinary, printErr: () => {} };
  Object.defineProperty(navigator, 'gpu', {
    value: NO_GRAPHICS_CARD,
    configurable: true,
  });
  await loadLiteRt(runtimeScript).finally(() => delete navigator.gpu);
}

export async function loadLampModel() {
  await (getGlobalLiteRtPromise() ?? startRuntime());
  const model = await loadAndCompile(modelUrl, { accelerator: 'wasm' });
  return async values => {
    const input = new Tensor(values, INPUT_SHAPE);
    const [output] = await model.run(input);
    const scores = [...output.toTypedArray()];
    [input, output].forEach(tensor => tensor.delete());
    return scores;
  };
}
