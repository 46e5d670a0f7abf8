// Two views of the speed compete: the lag bank's, which needs the phone to sit firmly, and
// that of GPS alone. Trust goes to whichever has lately predicted the fixes better.
import { SECOND_MS } from '@/utils/time';
import { meanState } from './filterGroup';
import { createFirstMove } from './firstMove';
import { createGpsAlone } from './gpsAlone';
import { createLagBank } from './lagBank';
import { createReceiverPosterior } from './receivers';
import { createRepeatWatch } from './repeats';
import { axisOf, speedAfter } from './speedFilter';
import { BEYOND_DOUBT, isFirm, isLost, trustAfter, trustOf } from './trust';
import { minus, ZERO } from './vector';

// Predicting a standstill proves nothing, but doing this much worse than GPS alone does.
const PLAIN_FAILURE = 0.25;

// With nothing else to go by, GPS alone may smooth a plausible fix but not argue with it.
const LEFT_BEHIND_MPS = 2;

// Until the axis is known the phone cannot feel acceleration end, so it leads a fix by no more than this.
const UNFELT_LEAD_MPS = 1.2;

export function createFusion() {
  const posterior = createReceiverPosterior();
  const gpsAlone = createGpsAlone(posterior);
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
      state: meanState([mounted, blind], [trust.weight, 1 - trust.weight]),
      axis: axisOf(mounted),
      certainty,
      isLearnt:
        isFirm(trust) && certainty > BEYOND_DOUBT && posterior.knowsLag(),
      deltaV: trail?.deltaVAt(last.atMs),
    };
  }

  function compete(measured) {
    const blindLikelihood = gpsAlone.update(measured);
    if (
      trust.weight < 0.5 &&
      gpsAlone.residualMps(measured) > LEFT_BEHIND_MPS
    ) {
      gpsAlone.reset(measured);
    }
    const likelihoodRatio = bank
      ? bank.update(measured) / blindLikelihood
      : null;
    if (bank && (measured.speedMps > 0 || likelihoodRatio < PLAIN_FAILURE)) {
      trust = trustAfter(trust, likelihoodRatio);
    }
  }

  const STEPS = {
    new: compete,
    stale(measured) {
      gpsAlone.updateWeakly(measured);
      bank?.updateWeakly(measured);
    },
    insistent(measured) {
      compete(measured);
      gpsAlone.reset(measured);
    },
    afresh(measured) {
      gpsAlone.reset(measured);
      bank?.reset(measured);
    },
  };

  function alignIfSettingOff(measured) {
    const push = bank && firstMove.add(measured);
    if (push) {
      // Starting over from before the push, the filters know all the speed that it has given.
      const [first, second] = push.stoodAtMs.map(atMs => ({ ...last, atMs }));
      bank = createLagBank(trail, posterior, first);
      bank.updateAxis(push.forward);
      bank.update(second);
      trust = trustOf(BEYOND_DOUBT);
    }
  }

  function relearnIfInDoubt(measured) {
    if (
      trail &&
      (!bank || isLost(trust) || firstMove.mayHaveReversed(measured))
    ) {
      bank = createLagBank(trail, posterior, measured);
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
      alignIfSettingOff(measured);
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
        deltaV: trail ? minus(trail.deltaVAt(atMs), forecast.deltaV) : ZERO,
      });
      const boldMps = Math.max(0, carriedMps - last.speedMps - UNFELT_LEAD_MPS);
      return carriedMps - boldMps * (1 - forecast.certainty);
    },

    /** As much of a speed as is borne out: by a learnt mounting and lag, or else by the last fix. */
    sureOf: speedMps =>
      forecast.isLearnt ? speedMps : Math.min(speedMps, last.speedMps),
  };
}
