import { randomLcg, randomNormal } from 'd3-random';

/** Repeatable chance for the demo, simulations and benchmarks. Never for secrets. */
export function seededRandom(seed) {
  // Neighbouring seeds start a linear generator on neighbouring values; the sine spreads them.
  const next = randomLcg(Math.abs(Math.sin(seed + 1) * 1e4) % 1);
  const standardNormal = randomNormal.source(next)();
  return {
    next,
    between: (low, high) => low + next() * (high - low),
    chance: probability => next() < probability,
    pick: items => items[Math.floor(next() * items.length)],
    normal: (mean = 0, deviation = 1) => mean + deviation * standardNormal(),
  };
}
