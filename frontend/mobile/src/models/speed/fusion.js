// Two views of the speed compete: the lag bank's, which needs the phone to sit firmly, and
// that of GPS alone. Trust goes to whichever has lately foretold the fixes better.
import { SECOND_MS } from '@/utils/time';
import {
  asShares,
  blend,
  createFilterGroup,
  SWITCH_CHANCE,
} from './filterGroup';
import { createLagBank, createLagOdds } from './lagBank';
import { createRepeatWatch } from './repeats';
import { axisOf, speedAfter, stateAfter, withDriftWithin } from './speedFilter';
import { minus, ZERO } from './vector';

const GPS_TEMPERS = [
  { noiseMps: 0.15, wanderMps2: 0.5 },
  { noiseMps: 0.3, wanderMps2: 3 },
  { noiseMps: 1.2, wanderMps2: 0.5 },
];

// Hard acceleration ends without warning, so GPS alone is never carried forward faster than this.
const BLIND_LIMIT_MPS2 = 2.5;

// With nothing else to go by, GPS alone may smooth a plausible fix but not argue with it.
const LEFT_BEHIND_MPS = 2;

// The log of the odds against the learnt mounting at which it is learnt afresh.
const RELEARN_AT = 7;
const MOST_DOUBT_A_FIX = 2;

export function createFusion() {
  const odds = createLagOdds();
  const gpsAlone = createFilterGroup(GPS_TEMPERS, null);
  const noveltyOf = createRepeatWatch();
  let trail = null;
  let bank = null;
  let trust = 0;
  let doubt = 0;
  let last = null;
  let forecast = { axis: ZERO };

  const blindSpan = ms => ({
    seconds: Math.max(0, ms) / SECOND_MS,
    gained: ZERO,
  });

  /** Blends every filter into one state, so that reading the speed costs next to nothing. */
  function updateForecast() {
    const blind = stateAfter(
      withDriftWithin(gpsAlone.state(), BLIND_LIMIT_MPS2),
      blindSpan(odds.likelyMs()),
    );
    const mounted = bank?.stateAt(last.atMs) ?? blind;
    forecast = {
      state: blend([mounted, blind], [trust, 1 - trust]),
      axis: axisOf(mounted),
      gained: trail?.gainedBy(last.atMs),
    };
  }

  function compete(measured) {
    const blindFit = gpsAlone.correct(measured);
    const [blindMps] = gpsAlone.state();
    if (
      trust < 0.5 &&
      Math.abs(blindMps - measured.speedMps) > LEFT_BEHIND_MPS
    ) {
      gpsAlone.restart(measured);
    }
    if (bank) {
      // Foretelling a standstill proves nothing, but failing to does.
      const limit = measured.speedMps === 0 ? 1 : Infinity;
      const advantage = Math.min(limit, bank.correct(measured) / blindFit);
      [trust] = asShares([
        (trust + SWITCH_CHANCE) * advantage,
        1 - trust + SWITCH_CHANCE,
      ]);
      doubt = Math.max(
        0,
        doubt + Math.min(-Math.log(advantage), MOST_DOUBT_A_FIX),
      );
    }
  }

  const STEPS = {
    new: compete,
    stale(measured) {
      gpsAlone.nudge(measured);
      bank?.nudge(measured);
    },
    insistent(measured) {
      compete(measured);
      gpsAlone.restart(measured);
    },
    afresh(measured) {
      gpsAlone.restart(measured);
      bank?.restart(measured);
    },
  };

  return {
    /** Follows a new motion trail, or none. */
    mount(nextTrail) {
      trail = nextTrail;
      bank = null;
      trust = 0;
      if (last) {
        updateForecast();
      }
    },

    /** Takes `{atMs, speedMps, extraNoiseMps}`; `afresh` if it owes nothing to the one before. */
    add(measured, afresh) {
      const { atMs, speedMps } = measured;
      const novelty = noveltyOf(speedMps, bank?.expectedMps(atMs) ?? null);
      gpsAlone.advance(blindSpan(last ? atMs - last.atMs : 0));
      STEPS[afresh ? 'afresh' : novelty](measured);
      if (trail && (!bank || doubt > RELEARN_AT)) {
        bank = createLagBank(trail, odds, measured);
        trust = 0.5;
        doubt = 0;
      }
      last = measured;
      updateForecast();
    },

    /** What the accelerometer says the next fix should read, or null if it cannot tell. */
    expectedMps: fixMs =>
      bank && trust > 0.9 ? bank.expectedMps(fixMs) : null,

    forwardAxis: () => forecast.axis,

    speedAt: atMs =>
      speedAfter(forecast.state, {
        seconds: (atMs - last.atMs) / SECOND_MS,
        gained: trail ? minus(trail.gainedBy(atMs), forecast.gained) : ZERO,
      }),
  };
}
