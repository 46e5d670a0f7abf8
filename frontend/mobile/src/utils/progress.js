/** Starts a step of long work, and gives the function that counts its parts. `onProgress` gets `{step, fraction}`. */
export function startStep(onProgress, step, total = null) {
  let done = 0;
  onProgress({ step, fraction: total === null ? null : 0 });
  return (count = 1) => {
    done += count;
    onProgress({ step, fraction: done < total ? done / total : 1 });
  };
}
