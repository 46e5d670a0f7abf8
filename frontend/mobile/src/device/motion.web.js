import { clock } from './clock';

export function watchMotion(onSample) {
  function report({ accelerationIncludingGravity: reading, timeStamp }) {
    const { x = null, y, z } = reading ?? {};
    // A computer with no accelerometer fires one event with no values.
    if (x !== null) {
      const ageMs = performance.now() - timeStamp;
      onSample({ atMs: clock.now() - ageMs, x, y, z });
    }
  }

  window.addEventListener('devicemotion', report);
  return () => window.removeEventListener('devicemotion', report);
}
