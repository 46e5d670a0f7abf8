import {
  lengthOf,
  levelled,
  meanOf,
  minus,
  unit,
} from '@/models/hud/speed/vector';
import { SECOND_MS } from '@/utils/time';
import { GRAVITY_MPS2 } from '@/utils/units';
import { START_G } from './rules';

// Gravity is taken from a second that ended a little while ago, before any pedal travel.
const CALM_MS = SECOND_MS;
const KEPT_MS = {
  settling: CALM_MS + 500,
  // A steady creep feels like gravity too, so this reaches back further than GPS takes to show one.
  settled: CALM_MS + 3500,
};
const CALM_WITHIN_MPS2 = 0.15;

// Long enough to iron out a bass note or an idling engine.
const SMOOTHED_OVER_MS = 100;

// A slammed door pushes as hard as a start, but not for this long.
const SUSTAINED_MS = 250;

/** Watches a standing car's accelerometer for the moment that it passes 0.1 g. */
export function createStartWatch() {
  let recent = [];
  let gravity = null;
  let pushedSinceMs = null;

  function smoothedAt(atMs) {
    const window = recent.filter(
      ({ sample }) => atMs - sample.atMs < SMOOTHED_OVER_MS,
    );
    return {
      atMs: (window[0].sample.atMs + atMs) / 2,
      ...meanOf(window.map(({ sample }) => sample)),
    };
  }

  function learnGravity(nowMs) {
    const oldestMs = recent[0].sample.atMs;
    const calm = meanOf(
      recent
        .filter(({ sample }) => sample.atMs - oldestMs <= CALM_MS)
        .map(({ sample }) => sample),
    );
    const lately = meanOf(recent.map(({ sample }) => sample));
    const isQuiet = ({ smooth }) =>
      lengthOf(minus(smooth, calm)) < (START_G * GRAVITY_MPS2) / 2;
    if (
      nowMs - oldestMs > CALM_MS &&
      lengthOf(minus(lately, calm)) < CALM_WITHIN_MPS2 &&
      recent.every(isQuiet)
    ) {
      gravity = calm;
    }
  }

  return {
    isSettled: () => gravity !== null,
    isPushed: () => pushedSinceMs !== null,

    /** Returns `{startMs, gravity, samples}` once the car has set off, and null until then. */
    add(sample) {
      const { atMs } = sample;
      const entry = { sample };
      const keptMs = gravity ? KEPT_MS.settled : KEPT_MS.settling;
      recent = [
        ...recent.filter(kept => atMs - kept.sample.atMs < keptMs),
        entry,
      ];
      entry.smooth = smoothedAt(atMs);
      learnGravity(atMs);
      const pushed =
        gravity !== null &&
        lengthOf(levelled(entry.smooth, unit(gravity))) >
          START_G * GRAVITY_MPS2;
      pushedSinceMs = pushed ? (pushedSinceMs ?? entry.smooth.atMs) : null;
      return pushed && atMs - pushedSinceMs >= SUSTAINED_MS
        ? {
            startMs: pushedSinceMs,
            gravity,
            samples: recent.map(kept => kept.sample),
          }
        : null;
    },
  };
}
