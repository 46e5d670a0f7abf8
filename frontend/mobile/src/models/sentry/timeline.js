import { MINUTE_MS, SECOND_MS } from '@/utils/time';

const lengthOf = clips =>
  Math.max(...Object.values(clips).map(clip => clip.durationS ?? 0));

/** Where a time of the car's clock falls, or null if no footage is near it. */
function positionOfMoment(segments, momentMs) {
  const segment = segments.filter(({ startMs }) => startMs <= momentMs).at(-1);
  if (!segment) {
    return null;
  }
  const intoMs = momentMs - segment.startMs;
  // The car may note the time a little after its last frame.
  return intoMs <= segment.lengthS * SECOND_MS + MINUTE_MS / 4
    ? segment.fromS + Math.min(intoMs / SECOND_MS, segment.lengthS)
    : null;
}

/**
 * Lays `{startMs, clips}` segments end to end. Each lasts as long as its longest clip,
 * and one with nothing to play goes into `skipped`.
 */
export function timelineOf(recorded, triggerMs) {
  const segments = [];
  const skipped = [];
  let totalS = 0;
  for (const segment of recorded) {
    const lengthS = lengthOf(segment.clips);
    if (lengthS > 0) {
      segments.push({ ...segment, fromS: totalS, lengthS });
      totalS += lengthS;
    } else {
      skipped.push(segment);
    }
  }
  return {
    segments,
    skipped,
    totalS,
    triggerS: triggerMs && positionOfMoment(segments, triggerMs),
  };
}

/** `{segment, offsetS}` for a position, which is first brought within the timeline. */
export function locate({ segments, totalS }, positionS) {
  const withinS = Math.min(Math.max(positionS, 0), totalS);
  const segment = segments.filter(({ fromS }) => fromS <= withinS).at(-1);
  return { segment, offsetS: withinS - segment.fromS };
}
