import { createSignal } from '@/utils/signal';
import { SECOND_MS } from '@/utils/time';
import { createAngle } from './angle';
import { locate } from './timeline';

export const TICK_MS = 40;
const LONGEST_LEAD_S = 0.12;
const PATIENCE_TICKS = (10 * SECOND_MS) / TICK_MS;
// The screen is told of progress no more finely than this.
const SHOWN_STEP_S = 0.2;

/**
 * Plays a timeline through the angles that have joined, given a `tick` every `TICK_MS`.
 * The slowest angle sets the pace and any that gets ahead waits for it: making the slow one
 * seek instead would only load a struggling decoder more.
 */
export function createPlayback(timeline) {
  const angles = new Set();
  const changed = createSignal();
  let { segment, offsetS } = locate(timeline, 0);
  let shown = { segment, positionS: 0, status: 'playing' };
  let reading = false;
  let idleTicks = 0;

  function show(status = shown.status) {
    shown = { segment, positionS: segment.fromS + offsetS, status };
    changed.emit();
  }

  function seek(positionS) {
    ({ segment, offsetS } = locate(timeline, positionS));
    idleTicks = 0;
    angles.forEach(angle => angle.displace());
    show(shown.status === 'ended' ? 'paused' : shown.status);
  }

  function stop(status) {
    angles.forEach(angle => angle.setRunning(false));
    show(status);
  }

  function finishSegment() {
    if (segment === timeline.segments.at(-1)) {
      offsetS = segment.lengthS;
      stop('ended');
    } else {
      seek(segment.fromS + segment.lengthS);
    }
  }

  /** A frozen clip must not hold up the rest for ever. */
  function waitFor(late) {
    idleTicks += 1;
    if (idleTicks > PATIENCE_TICKS) {
      idleTicks = 0;
      late.forEach(angle => angle.onStall());
    }
  }

  function keepInStep(all) {
    const slowestS = Math.min(...all.map(angle => angle.reachedS()));
    if (slowestS === Infinity) {
      finishSegment();
      return;
    }
    if (slowestS === offsetS) {
      waitFor(all.filter(angle => angle.reachedS() === slowestS));
    } else {
      offsetS = slowestS;
      idleTicks = 0;
    }
    all.forEach(angle =>
      angle.setRunning(angle.reachedS() - offsetS <= LONGEST_LEAD_S),
    );
    if (Math.abs(segment.fromS + offsetS - shown.positionS) >= SHOWN_STEP_S) {
      show();
    }
  }

  const unplaced = () => [...angles].filter(angle => !angle.isPlaced());

  async function tick() {
    if (reading || (shown.status !== 'playing' && unplaced().length === 0)) {
      return;
    }
    reading = true;
    await Promise.all([...angles].map(angle => angle.read()));
    reading = false;

    angles.forEach(angle => angle.approach(offsetS));
    if (unplaced().length > 0) {
      waitFor(unplaced());
    } else if (shown.status === 'playing') {
      keepInStep([...angles]);
    }
  }

  return {
    tick,
    seek,
    subscribe: changed.listen,

    /** `{segment, positionS, status}`: 'playing', 'paused' or 'ended'. */
    current: () => shown,

    play() {
      if (shown.positionS >= timeline.totalS) {
        seek(0);
      }
      show('playing');
    },

    pause() {
      if (shown.status === 'playing') {
        stop('paused');
      }
    },

    /** Adds a video of the current segment, which the others wait for. Returns the function that removes it. */
    join(video) {
      const angle = createAngle(video);
      angles.forEach(other => other.setRunning(false));
      angles.add(angle);
      return () => {
        angles.delete(angle);
      };
    },
  };
}
