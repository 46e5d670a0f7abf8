import { LAMPS } from './catalogue';

const LEAST_CONFIDENCE = 0.7;
const AGREEING_FRAMES = 3;

/** How many frames a scan looks at before it admits to being unsure. */
export const PATIENCE_FRAMES = 6;

export const NOTHING_SEEN = { lampId: null, confidence: 0 };

/** The likeliest lamp in one frame's scores. `lampId` is null below 70 %, and so whenever "none" wins. */
export function verdictOf(scores) {
  const lampScores = scores.slice(0, LAMPS.length);
  const confidence = Math.max(...lampScores);
  const isSure = confidence >= LEAST_CONFIDENCE;
  return {
    lampId: isSure ? LAMPS[lampScores.indexOf(confidence)].id : null,
    confidence,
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
