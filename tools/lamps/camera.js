// What a lens, a sensor and compression do to a canvas.

// Mixes each byte with those `step` before and after it.
function blur(data, step, strength) {
  const sharp = data.slice();
  for (let at = step; at < data.length - step; at++) {
    data[at] =
      sharp[at] +
      strength * (sharp[at - step] + sharp[at + step] - 2 * sharp[at]);
  }
}

// JPEG and video keep one colour for each two by two pixels.
function coarsenColor({ data, width, height }) {
  const lumaAt = at =>
    0.3 * data[at] + 0.59 * data[at + 1] + 0.11 * data[at + 2];
  for (let y = 0; y + 1 < height; y += 2) {
    for (let x = 0; x + 1 < width; x += 2) {
      const first = (y * width + x) * 4;
      const block = [
        first,
        first + 4,
        first + width * 4,
        first + width * 4 + 4,
      ];
      const lumas = block.map(lumaAt);
      for (let channel = 0; channel < 3; channel++) {
        const tint =
          block.reduce(
            (sum, at, index) => sum + data[at + channel] - lumas[index],
            0,
          ) / 4;
        block.forEach(
          (at, index) => (data[at + channel] = lumas[index] + tint),
        );
      }
    }
  }
}

function expose(random, { data, width, height }, exposure) {
  const gains = [0, 1, 2].map(() => exposure * random.normal(1, 0.03));
  const [slopeX, slopeY] = [random.normal(0, 14), random.normal(0, 14)];
  const [haze, grain] = [random.between(0, 20), random.between(0, 20)];
  for (let index = 0; index < width * height; index++) {
    const light =
      haze +
      (slopeX * (index % width)) / width +
      (slopeY * index) / width / height +
      grain * (random.next() - 0.5);
    for (let channel = 0; channel < 3; channel++) {
      data[index * 4 + channel] =
        data[index * 4 + channel] * gains[channel] + light;
    }
  }
}

export function captured(random, context, { isPhoto, isDark }) {
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  const picture = { width, height, data };
  if (isPhoto || random.chance(0.2)) {
    const strength = random.between(0, 0.33);
    blur(data, 4, strength);
    blur(data, width * 4, strength);
  }
  if (random.chance(0.25)) {
    coarsenColor(picture);
  }
  if (isPhoto) {
    // A camera brightens a dark screen and dims a bright one.
    expose(
      random,
      picture,
      isDark ? random.between(0.8, 1.4) : random.between(0.65, 1.05),
    );
  }
  return picture;
}
