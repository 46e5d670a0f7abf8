// A picture is `{width, height, data}` with RGBA bytes, like a canvas's ImageData.
// A raster is `{width, height, rgb}`: opaque, with three floats a pixel.
// A box is `{left, top, right, bottom}` in pixels; right and bottom lie just outside it.

export const widthOf = box => box.right - box.left;
export const heightOf = box => box.bottom - box.top;
export const longSideOf = box => Math.max(widthOf(box), heightOf(box));

export const wholeOf = ({ width, height }) => ({
  left: 0,
  top: 0,
  right: width,
  bottom: height,
});

/** A box of another size around the same centre. */
export function resized(box, width, height) {
  const left = (box.left + box.right - width) / 2;
  const top = (box.top + box.bottom - height) / 2;
  return { left, top, right: left + width, bottom: top + height };
}

export const within = (box, bounds) => ({
  left: Math.max(box.left, bounds.left),
  top: Math.max(box.top, bounds.top),
  right: Math.min(box.right, bounds.right),
  bottom: Math.min(box.bottom, bounds.bottom),
});

/** The whole number that `share` of the values, all from 0 to 511, do not exceed. Counting is much faster than sorting. */
export function percentile(values, share) {
  const counts = new Uint32Array(512);
  for (let index = 0; index < values.length; index++) {
    counts[Math.round(values[index])] += 1;
  }
  let seen = 0;
  return counts.findIndex(count => (seen += count) >= share * values.length);
}

/** How far a colour is from grey. */
export const tintOf = (red, green, blue) =>
  Math.max(red, green, blue) - Math.min(red, green, blue);

/** The median colour of the pixels at `indexes`. */
export const typicalColor = ({ rgb }, indexes) =>
  [0, 1, 2].map(channel =>
    percentile(
      indexes.map(index => rgb[index * 3 + channel]),
      0.5,
    ),
  );

/** Puts a see-through picture on black if its artwork is pale, and otherwise on white. */
export function flattened(picture) {
  const { data } = picture;
  let brightness = 0;
  let coverage = 0;
  for (let at = 0; at < data.length; at += 4) {
    brightness += (data[at] + data[at + 1] + data[at + 2]) * data[at + 3];
    coverage += data[at + 3];
  }
  if (coverage === (data.length / 4) * 255) {
    return picture;
  }
  const backing = brightness / 3 / coverage > 160 ? 0 : 255;
  const opaque = new Uint8ClampedArray(data.length).fill(255);
  for (let at = 0; at < data.length; at += 4) {
    for (let byte = at; byte < at + 3; byte++) {
      opaque[byte] = backing + ((data[byte] - backing) * data[at + 3]) / 255;
    }
  }
  return { width: picture.width, height: picture.height, data: opaque };
}

// A tent filter: it averages when shrinking and interpolates when enlarging.
function tapsAlong(from, to, count, limit) {
  const step = (to - from) / count;
  const reach = Math.max(1, step * 0.75);
  return Array.from({ length: count }, (_, index) => {
    const centre = from + (index + 0.5) * step - 0.5;
    const first = Math.max(0, Math.floor(centre - reach) + 1);
    const weights = [];
    for (let at = first; at < Math.min(limit, centre + reach); at++) {
      weights.push(1 - Math.abs(at - centre) / reach);
    }
    return { first, weights };
  });
}

/** The part of a picture under `box` as a raster. What lies beyond the picture is NaN. */
export function resample(picture, box, width, height) {
  const { data, width: stride } = picture;
  const columns = tapsAlong(box.left, box.right, width, stride);
  const rows = tapsAlong(box.top, box.bottom, height, picture.height);
  const rgb = new Float32Array(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    const row = rows[Math.floor(index / width)];
    const column = columns[index % width];
    let red = 0;
    let green = 0;
    let blue = 0;
    let total = 0;
    for (let y = 0; y < row.weights.length; y++) {
      let at = ((row.first + y) * stride + column.first) * 4;
      for (let x = 0; x < column.weights.length; x++, at += 4) {
        const weight = row.weights[y] * column.weights[x];
        red += data[at] * weight;
        green += data[at + 1] * weight;
        blue += data[at + 2] * weight;
        total += weight;
      }
    }
    rgb[index * 3] = red / total;
    rgb[index * 3 + 1] = green / total;
    rgb[index * 3 + 2] = blue / total;
  }
  return { width, height, rgb };
}

/** The part of a picture under `box` as a raster of the same shape, at most `longestSide` long. */
export function shrunk(picture, box, longestSide) {
  const scale = Math.min(1, longestSide / longSideOf(box));
  const [width, height] = [widthOf(box), heightOf(box)].map(side =>
    Math.ceil(side * scale),
  );
  return resample(picture, box, width, height);
}
