// Widgets and watches cannot work out an outlook, so they get it for the hours ahead, as stages.
import { range } from 'd3-array';
import { outlookAt } from '@/models/outlook/outlook';
import { briefNote } from '@/models/outlook/outlookWords';
import { MINUTE_MS } from '@/utils/time';

// A day with no check puts any reading in doubt, and the last stage holds from then on.
const MINUTES_AHEAD = [...range(0, 10, 2), ...range(15, 24 * 60 + 1, 15)];

function stageOf(outlook, units) {
  const note = briefNote(outlook, units) ?? '';
  const doubtful = outlook.mayHaveChanged;
  return {
    note,
    doubtful,
    estimatePct: note && !doubtful ? Math.round(outlook.socPct) : 0,
  };
}

/** Each change that the outlook will go through if nothing more is heard of the car, as `{fromMs, note, doubtful, estimatePct}`. */
export function stagesFrom(facts, units, nowMs) {
  const heardAtMs = Math.min(
    nowMs,
    facts.checks.at(-1)?.atMs ?? facts.reading.takenAtMs,
  );
  return MINUTES_AHEAD.map(minutes => heardAtMs + minutes * MINUTE_MS)
    .map((atMs, index) => ({
      fromMs: index === 0 ? 0 : atMs,
      ...stageOf(outlookAt(facts, atMs), units),
    }))
    .filter(({ note }, index, all) => note !== all[index - 1]?.note);
}

// An Android widget may be redrawn from a record that was stored before there were stages.
export const stageAt = ({ stages = [] }, nowMs) =>
  stages.findLast(({ fromMs }) => fromMs <= nowMs) ?? { estimatePct: 0 };
