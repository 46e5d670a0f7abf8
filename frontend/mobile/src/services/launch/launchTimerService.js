import { v4 as newId } from 'uuid';
import { clock } from '@/device/clock';
import { playHaptic } from '@/device/haptics';
import { watchFixes } from '@/device/location';
import { watchMotion } from '@/device/motion';
import { createLaunchTimer, isOver } from '@/models/launch/launchTimer';

const TICK_MS = 100;

// The driver's eyes are on the road, so each turn of events can be felt.
const CUES = {
  ready: 'nudge',
  running: 'thump',
  reached: 'thump',
  done: 'success',
  invalid: 'failure',
  cancelled: 'failure',
};

/**
 * Runs one attempt, telling `listener` its state ten times a second. A finished state's `run` is
 * ready to save. The sensors stop when the attempt is over or the returned function is called.
 */
export function armLaunchTimer(targetKmh, listener) {
  const timer = createLaunchTimer(targetKmh);
  let lastPhase = null;
  let locationOff = false;

  function tick() {
    const atMs = clock.now();
    const { result, ...state } = locationOff
      ? { phase: 'cancelled', reason: 'locationOff' }
      : timer.read(atMs);
    if (state.phase !== lastPhase && CUES[state.phase]) {
      playHaptic(CUES[state.phase]);
    }
    lastPhase = state.phase;
    if (isOver(state)) {
      disarm();
    }
    listener({ ...state, run: result && { ...result, id: newId(), atMs } });
  }

  const ticker = setInterval(tick, TICK_MS);
  const stopFixes = watchFixes(timer.addFix, () => (locationOff = true));
  const stopMotion = watchMotion(timer.addMotion);

  function disarm() {
    clearInterval(ticker);
    stopFixes();
    stopMotion();
  }

  return disarm;
}
