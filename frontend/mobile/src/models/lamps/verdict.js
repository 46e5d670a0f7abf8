import { greatest, sum } from 'd3-array';
import { LAMPS, symbolOf } from './catalogue';

const LEAST_CONFIDENCE = 0.7;
const LEAST_SHAPE_CONFIDENCE = 0.4;
const AGREEING_FRAMES = 3;

/** How many frames a scan looks at before it admits to being unsure. */
export const PATIENCE_FRAMES = 6;

export const NOTHING_SEEN = { lampId: null, confidence: 0, lookalikeIds: [] };

/**
 * The likeliest lamp in one frame's scores. `lampId` is null below 70 %, and so whenever "none" wins, and for a lamp
 * whose colour is not among the picture's `colors`. `lookalikeIds` are the lamps of its shape, if that shape is likely.
 */
export function verdictOf(scores, colors) {
  const scoreOf = lamp => scores[LAMPS.indexOf(lamp)];
  const best = greatest(LAMPS, scoreOf);
  const sameShape = LAMPS.filter(lamp => symbolOf(lamp) === symbolOf(best));
  const confidence = scoreOf(best);
  return {
    lampId:
      confidence >= LEAST_CONFIDENCE && colors.includes(best.color)
        ? best.id
        : null,
    confidence,
    lookalikeIds:
      sum(sameShape, scoreOf) >= LEAST_SHAPE_CONFIDENCE
        ? sameShape.map(({ id }) => id)
        : [],
  };
}

/** The least confident of the latest frames if they all name one lamp, or else null. */
export function agreedVerdict(verdicts) {
  const latest = verdicts.slice(-AGREEING_FRAMES);
  const agree =
    latest.length === AGREEING_FRAMES &&
    latest.every(({ lampId }) => lampId && lampId === latest[0].lampId);
  return agree ? latest.sort((a, b) => a.confidence - b.confidence)[0] : null;
}
