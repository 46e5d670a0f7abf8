/** A bell curve with long tails, since people and cars do odd things. */
export function bell(off, spread) {
  const base = 1 + (off * off) / (4 * spread * spread);
  return 1 / (base * base * Math.sqrt(base) * spread);
}
