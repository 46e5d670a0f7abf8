// Two views of the speed compete: the lag bank's, which needs the phone to sit firmly, and
// that of GPS alone. Trust goes to whichever has lately predicted the fixes better.
import { SECOND_MS } from '@/utils/time';
import { meanState } from './filterGroup';
import { createFirstMove } from './firstMove';
import { createForecastError } from './forecastError';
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

// With no fixes, the speed is carried on while its standard deviation stays within this.
const COASTS_WITHIN_MPS = 1.7;
const CHECK_EVERY_MS = 250;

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
  let forecastError = createForecastError();
  let coasting = { isAllowed: false };

  /** Blends every filter into one state, so that reading the speed costs next to nothing. */
  function updateForecast() {
    const { atMs } = last;
    const blind = gpsAlone.state();
    const mounted = bank?.stateAt(atMs) ?? blind;
    const state = meanState([mounted, blind], [trust.weight, 1 - trust.weight]);
    const certainty = bank?.certainty() ?? 0;
    const deltaV = trail?.deltaVAt(atMs);
    forecast = {
      atMs,
      axis: axisOf(mounted),
      certainty,
      isLearnt: isFirm(trust) && certainty > BEYOND_DOUBT,
      speedAt: laterMs =>
        speedAfter(state, {
          seconds: (laterMs - atMs) / SECOND_MS,
          deltaV: trail ? minus(trail.deltaVAt(laterMs), deltaV) : ZERO,
        }),
    };
    forecastError.add(forecast);
    coasting = { isAllowed: forecast.isLearnt, checkedAtMs: atMs };
  }

  /** The filters' own uncertainty, widened by how far their recent forecasts have missed. */
  function speedDeviationAt(atMs) {
    const blindS = (atMs - last.atMs + posterior.meanLagMs()) / SECOND_MS;
    return Math.hypot(
      bank.speedDeviationAt(atMs),
      forecastError.rmsMps2() * blindS,
    );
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
      forecastError = createForecastError();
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
      const carriedMps = forecast.speedAt(atMs);
      const boldMps = Math.max(0, carriedMps - last.speedMps - UNFELT_LEAD_MPS);
      return carriedMps - boldMps * (1 - forecast.certainty);
    },

    /** Whether the accelerometer alone still knows the speed. Once it does not, it waits for a fix. */
    canCoastTo(atMs) {
      if (coasting.isAllowed && atMs - coasting.checkedAtMs >= CHECK_EVERY_MS) {
        const isAllowed = speedDeviationAt(atMs) <= COASTS_WITHIN_MPS;
        coasting = { isAllowed, checkedAtMs: atMs };
      }
      return coasting.isAllowed;
    },
  };
}
