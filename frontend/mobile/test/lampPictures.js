// Pictures for scanner tests. Callers draw Material Design Icons, which the model was not trained on.
const { createCanvas, Path2D } = require('@napi-rs/canvas');

/** Paints an icon's path in the middle of a canvas, or `offset` pixels to the right. A null `ground` is left as it is. */
function paintIcon(
  context,
  icon,
  { ink, ground = '#101418', size, offset = 0 },
) {
  const { width, height } = context.canvas;
  context.save();
  context.fillStyle = ground ?? 'transparent';
  context.fillRect(0, 0, width, height);
  context.translate((width - size) / 2 + offset, (height - size) / 2);
  context.scale(size / 24, size / 24);
  context.fillStyle = ink;
  context.fill(new Path2D(icon));
  context.restore();
}

function paintedCanvas(width, height, paint) {
  const canvas = createCanvas(width, height);
  paint(canvas.getContext('2d'));
  return canvas;
}

module.exports = { paintedCanvas, paintIcon };
