import { onCompass, toRadians } from '@/utils/angles';
import { KMH_PER_MPS } from '@/utils/units';

// The share of a leg over which the driver eases the pedal or the wheel in, and again out.
const EASED_SHARE = 0.3;
const PEAK_RATE = 1 / (1 - EASED_SHARE);

/** How much of a change is `done` at this share of its leg, and at what `rate` it is going. */
function ease(share) {
  if (share > 0.5) {
    const { done, rate } = ease(1 - share);
    return { done: 1 - done, rate };
  }
  const eased = Math.min(share, EASED_SHARE);
  const rate = (PEAK_RATE * eased) / EASED_SHARE;
  return { done: rate * (share - eased / 2), rate };
}

/**
 * A car that starts from rest and drives `{seconds, toKmh, turnDeg}` legs, over and over.
 * `carAt(atS)` gives its motion; lateral acceleration is positive to the right.
 */
export function scriptedDrive(script) {
  let end = { atS: 0, speedMps: 0, headingDeg: 0 };
  const legs = script.map(({ seconds, toKmh, turnDeg = 0 }) => {
    const start = end;
    end = {
      atS: start.atS + seconds,
      speedMps: toKmh / KMH_PER_MPS,
      headingDeg: start.headingDeg + turnDeg,
    };
    return { start, seconds, turnDeg, gainMps: end.speedMps - start.speedMps };
  });
  const durationS = end.atS;

  function carAt(atS) {
    const lapS = Math.max(0, atS) % durationS;
    const { start, seconds, gainMps, turnDeg } = legs.findLast(
      leg => leg.start.atS <= lapS,
    );
    const { done, rate } = ease((lapS - start.atS) / seconds);
    const speedMps = start.speedMps + gainMps * done;
    const turnRadPerS = (toRadians(turnDeg) * rate) / seconds;
    return {
      speedMps,
      forwardMps2: (gainMps * rate) / seconds,
      lateralMps2: speedMps * turnRadPerS,
      headingDeg: onCompass(start.headingDeg + turnDeg * done),
    };
  }

  return { durationS, carAt };
}
