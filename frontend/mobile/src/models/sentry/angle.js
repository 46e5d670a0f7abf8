const SAME_FRAME_S = 0.02;
const LANDED_WITHIN_S = 0.1;

/**
 * One camera's video, as playback steers it. A `player` has `seek(seconds)`, `setRunning(boolean)` and
 * `position()`, which resolves to seconds, to null while it has no picture, or to Infinity at its end.
 * Players report the end of a seek unreliably, so arrival is judged by position alone.
 */
export function createAngle({ player, durationS, onStall }) {
  let phase = 'astray';
  let running = false;
  let atS = null;

  const isNear = (targetS, withinS) => Math.abs(atS - targetS) <= withinS;

  function setRunning(next) {
    if (next !== running) {
      running = next;
      player.setRunning(next);
    }
  }

  return {
    onStall,
    setRunning,

    async read() {
      atS = await player.position();
    },

    /** How far it has played; Infinity once it has nothing more to show. */
    reachedS: () => (atS >= durationS - SAME_FRAME_S ? Infinity : (atS ?? 0)),

    isPlaced: () => phase === 'placed',

    displace() {
      phase = 'astray';
      setRunning(false);
    },

    /** One step of the way to `offsetS`. */
    approach(offsetS) {
      if (atS === null || phase === 'placed') {
        return;
      }
      const targetS = Math.min(offsetS, durationS);
      if (phase === 'astray' && !isNear(targetS, SAME_FRAME_S)) {
        phase = 'seeking';
        player.seek(targetS);
      } else if (atS === Infinity || isNear(targetS, LANDED_WITHIN_S)) {
        phase = 'placed';
      }
    },
  };
}
