// Runs the real model file on LiteRT's WebAssembly build, behind the library's own interface.
import fs from 'node:fs';
import path from 'node:path';
import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

const runtimeFile =
  require.resolve('@litertjs/core/wasm/litert_wasm_compat_internal.js');

// LiteRT expects to be in a browser's worker, and warns if it finds no graphics card there.
async function startRuntime() {
  const { warn } = console;
  Object.assign(globalThis, {
    self: globalThis,
    Module: { printErr: () => {} },
    importScripts(file) {
      // eslint-disable-next-line no-new-func
      const evaluate = new Function(
        'require',
        '__dirname',
        `${fs.readFileSync(file, 'utf8')};return ModuleFactory`,
      );
      globalThis.ModuleFactory = evaluate(require, path.dirname(file));
    },
  });
  console.warn = () => {};
  try {
    await loadLiteRt(runtimeFile);
  } finally {
    console.warn = warn;
    delete globalThis.importScripts;
  }
}

let starting = null;

export async function loadTensorflowModel(file, delegates) {
  if (!Array.isArray(delegates)) {
    throw new Error(
      'TfliteModule.createModel(...): expected an array of delegates',
    );
  }
  await (starting ??= startRuntime());
  const model = await loadAndCompile(new Uint8Array(fs.readFileSync(file)), {
    accelerator: 'wasm',
  });
  const [{ shape }] = model.getInputDetails();
  // Every run writes into the same buffer.
  let scores = null;
  return {
    async run([buffer]) {
      const input = new Tensor(new Float32Array(buffer), [...shape]);
      const [output] = await model.run(input);
      const fresh = output.toTypedArray();
      (scores ??= new Float32Array(fresh.length)).set(fresh);
      [input, output].forEach(tensor => tensor.delete());
      return [scores.buffer];
    },
  };
}
