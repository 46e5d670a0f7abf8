// A picked file cannot be a route's parameter, so one that was given to Restore waits here for the import's screen.
let waiting = null;

/** Whether the picked file is a CSV, and so now waits. */
export function handOverIfCsv(picked) {
  waiting = /\.(csv|tsv|txt)$/i.test(picked.name) ? [picked] : null;
  return waiting !== null;
}

export function takeHandedOverFiles() {
  const files = waiting;
  waiting = null;
  return files;
}
