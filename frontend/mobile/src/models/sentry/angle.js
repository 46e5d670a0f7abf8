const SAME_FRAME_S = 0.02;
const LANDED_WITHIN_S = 0.1;
// Some 2019 clips begin after zero, and a player will go no further back than their first frame.
const MOST_LATE_READS = 12;

/**
 * One camera's video, as playback steers it. A `player` has `seek(seconds)`, `setRunning(boolean)` and
 * `position()`, which resolves to seconds, to null while it has no picture, or to Infinity at its end.
 * Players report the end of a seek unreliably, so arrival is judged by position alone.
 */
export function createAngle({ player, durationS, onStall }) {
  let phase = 'astray';
  let running = false;
  let hasPicture = false;
  let atS = 0;
  let targetS = 0;
  let lateReads = 0;

  const isOver = () => Math.max(atS, targetS) >= durationS - SAME_FRAME_S;
  const isWithin = seconds => Math.abs(atS - targetS) <= seconds;

  function setRunning(next) {
    if (next !== running) {
      running = next;
      player.setRunning(next);
    }
  }

  function setOutFor(offsetS) {
    targetS = Math.min(offsetS, durationS);
    lateReads = 0;
    if (isWithin(SAME_FRAME_S)) {
      phase = 'placed';
    } else {
      phase = 'seeking';
      player.seek(targetS);
    }
  }

  function checkArrival() {
    lateReads += atS > targetS ? 1 : 0;
    if (isOver() || isWithin(LANDED_WITHIN_S) || lateReads > MOST_LATE_READS) {
      phase = 'placed';
    }
  }

  return {
    onStall,
    setRunning,

    async read() {
      const positionS = await player.position();
      hasPicture = positionS !== null;
      atS = positionS ?? atS;
    },

    /** How far it has played; Infinity once it has nothing more to show. */
    reachedS: () => (isOver() ? Infinity : atS),

    isPlaced: () => phase === 'placed',

    displace() {
      phase = 'astray';
      setRunning(false);
    },

    /** One step of the way to `offsetS`. */
    approach(offsetS) {
      if (hasPicture && phase === 'astray') {
        setOutFor(offsetS);
      } else if (hasPicture && phase === 'seeking') {
        checkArrival();
      }
    },
  };
}
