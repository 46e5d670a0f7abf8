// Two views of the speed compete: the lag bank's, which needs the phone to sit firmly, and
// that of GPS alone. Trust goes to whichever has lately foretold the fixes better.
import { SECOND_MS } from '@/utils/time';
import { blend } from './filterGroup';
import { createFirstMove } from './firstMove';
import { createGpsAlone } from './gpsAlone';
import { createLagBank } from './lagBank';
import { createReceiverOdds } from './receivers';
import { createRepeatWatch } from './repeats';
import { axisOf, speedAfter } from './speedFilter';
import { BEYOND_DOUBT, isFirm, isLost, trustAfter, trustOf } from './trust';
import { minus, ZERO } from './vector';

// Foretelling a standstill proves nothing, but doing this much worse than GPS alone does.
const PLAIN_FAILURE = 0.25;

// With nothing else to go by, GPS alone may smooth a plausible fix but not argue with it.
const LEFT_BEHIND_MPS = 2;

// Until the axis is known the phone cannot feel acceleration end, so it leads a fix by no more than this.
const UNFELT_LEAD_MPS = 1.2;

export function createFusion() {
  const odds = createReceiverOdds();
  const gpsAlone = createGpsAlone(odds);
  const noveltyOf = createRepeatWatch();
  let trail = null;
  let bank = null;
  let firstMove = null;
  let trust = trustOf(0);
  let last = null;
  let forecast = { axis: ZERO };

  /** Blends every filter into one state, so that reading the speed costs next to nothing. */
  function updateForecast() {
    const blind = gpsAlone.state();
    const mounted = bank?.stateAt(last.atMs) ?? blind;
    const certainty = bank?.certainty() ?? 0;
    forecast = {
      state: blend([mounted, blind], [trust.share, 1 - trust.share]),
      axis: axisOf(mounted),
      certainty,
      isLearnt: isFirm(trust) && certainty > BEYOND_DOUBT && odds.knowsLag(),
      gained: trail?.gainedBy(last.atMs),
    };
  }

  function compete(measured) {
    const blindFit = gpsAlone.correct(measured);
    if (trust.share < 0.5 && gpsAlone.missMps(measured) > LEFT_BEHIND_MPS) {
      gpsAlone.restart(measured);
    }
    const advantage = bank ? bank.correct(measured) / blindFit : null;
    if (bank && (measured.speedMps > 0 || advantage < PLAIN_FAILURE)) {
      trust = trustAfter(trust, advantage);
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

  function aimIfSettingOff(measured) {
    const push = bank && firstMove.add(measured);
    if (push) {
      // Starting over from before the push, the filters know all the speed that it has given.
      const [first, second] = push.stoodAtMs.map(atMs => ({ ...last, atMs }));
      bank = createLagBank(trail, odds, first);
      bank.aim(push.forward);
      bank.correct(second);
      trust = trustOf(BEYOND_DOUBT);
    }
  }

  function relearnIfInDoubt(measured) {
    if (
      trail &&
      (!bank || isLost(trust) || firstMove.mayHaveReversed(measured))
    ) {
      bank = createLagBank(trail, odds, measured);
      firstMove = createFirstMove(trail, measured);
      trust = trustOf(0.5);
    }
  }

  return {
    /** Follows a new motion trail, or none. */
    mount(nextTrail) {
      trail = nextTrail;
      bank = null;
      trust = trustOf(0);
      if (last) {
        updateForecast();
      }
    },

    /** Takes `{atMs, speedMps, extraNoiseMps}`; `afresh` if it owes nothing to the one before. */
    add(measured, afresh) {
      const expectedMps = bank?.expectedMps(measured.atMs) ?? null;
      const novelty = noveltyOf(measured.speedMps, expectedMps, isFirm(trust));
      aimIfSettingOff(measured);
      STEPS[afresh ? 'afresh' : novelty](measured);
      relearnIfInDoubt(measured);
      last = measured;
      updateForecast();
    },

    /** What the accelerometer says the next fix should read, or null if it cannot tell. */
    expectedMps: fixMs => (isFirm(trust) ? bank.expectedMps(fixMs) : null),

    forwardAxis: () => forecast.axis,

    speedAt(atMs) {
      const carriedMps = speedAfter(forecast.state, {
        seconds: (atMs - last.atMs) / SECOND_MS,
        gained: trail ? minus(trail.gainedBy(atMs), forecast.gained) : ZERO,
      });
      const boldMps = Math.max(0, carriedMps - last.speedMps - UNFELT_LEAD_MPS);
      return carriedMps - boldMps * (1 - forecast.certainty);
    },

    /** As much of a speed as is borne out: by a learnt mounting and lag, or else by the last fix. */
    sureOf: speedMps =>
      forecast.isLearnt ? speedMps : Math.min(speedMps, last.speedMps),
  };
}
