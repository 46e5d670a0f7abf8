// What the pasts of a guess (see guess.js) agree on. An unseen charge is one that the counter does not hold.
import { sort, sum } from 'd3-array';
import { ROUTINES, usesHome } from './routines';

// The middle past would round every stop that is less likely than not down to none, and a month's cost with it.
const AWAY_QUANTILE = 0.6;
const NEGLIGIBLE_SHARE = 1e-4;

const hasUnseenCharge = past => past.chargedKm > 1;

/** `{past, share}` for the pasts that matter, of those that `holds` for, at some odds of the routines. */
function likelyOf(pasts, odds, holds) {
  const total = sum(
    pasts,
    (some, index) => odds[index] * sum(some, past => holds(past) * past.weight),
  );
  return pasts.flatMap((some, index) =>
    some
      .filter(
        past =>
          past.weight * odds[index] > total * NEGLIGIBLE_SHARE && holds(past),
      )
      .map(past => ({ past, share: (past.weight * odds[index]) / total })),
  );
}

const meanOf = (likely, valueOf) =>
  sum(likely, ({ past, share }) => share * valueOf(past));

export const chanceOfUnseenCharge = ({ pasts, odds }) =>
  meanOf(
    likelyOf(pasts, odds, () => true),
    hasUnseenCharge,
  );

/** Given an unseen charge: by how many deviations the car used more than expected, and the share of variance left. */
export function surpriseIn({ pasts, odds }) {
  const likely = likelyOf(pasts, odds, hasUnseenCharge);
  const surprise = meanOf(likely, past => past.surprise);
  const variance = meanOf(likely, past => (past.surprise - surprise) ** 2);
  return { surprise, doubt: Math.min(1, variance || 1) };
}

/** If the owner charges at home at all: how much of `unseenKwh` was charged away, and whether `countedKwh` was. */
export function chargedAway({ pasts, odds }, unseenKwh, countedKwh) {
  const likely = likelyOf(
    pasts,
    ROUTINES.map((routine, index) => usesHome(routine) * odds[index]),
    past => unseenKwh === 0 || hasUnseenCharge(past),
  );
  const awayKwhOf = ({ past }) =>
    (unseenKwh && (unseenKwh * past.awayKm) / past.chargedKm) +
    past.latestWasAway * countedKwh;
  let left = AWAY_QUANTILE;
  const chosen = sort(likely, awayKwhOf).find(
    ({ share }) => (left -= share) <= 0,
  );
  const awayKwh = chosen ? awayKwhOf(chosen) : 0;
  const countedWasAway =
    meanOf(likely, past => past.latestWasAway) > 0.5 ||
    awayKwh > unseenKwh + countedKwh / 2;
  return {
    countedWasAway,
    unseenAwayKwh: Math.max(
      0,
      Math.min(unseenKwh, awayKwh - countedWasAway * countedKwh),
    ),
  };
}
