// Vectors along the phone's three axes, as `{x, y, z}`.

export const ZERO = { x: 0, y: 0, z: 0 };
export const PHONE_AXES = ['x', 'y', 'z'].map(name => ({ ...ZERO, [name]: 1 }));

export const dot = (a, b) => a.x * b.x + a.y * b.y + a.z * b.z;
export const lengthOf = a => Math.sqrt(dot(a, a));

/** `a` plus `factor` times `b`. */
export const plus = (a, b, factor = 1) => ({
  x: a.x + b.x * factor,
  y: a.y + b.y * factor,
  z: a.z + b.z * factor,
});

export const minus = (a, b) => plus(a, b, -1);
export const scaled = (a, factor) => plus(ZERO, a, factor);
export const unit = a => scaled(a, 1 / (lengthOf(a) || 1));

/** The point that lies `share` of the way from `a` to `b`. */
export const toward = (a, b, share) => plus(a, minus(b, a), share);

export const meanOf = vectors =>
  vectors.reduce((sum, each) => plus(sum, each, 1 / vectors.length), ZERO);

/** What is left of `a` without its part along the unit vector `up`. */
export const levelled = (a, up) => plus(a, up, -dot(a, up));

export const cross = (a, b) => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});
