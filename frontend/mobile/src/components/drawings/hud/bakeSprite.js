import {
  BlurStyle,
  PaintStyle,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';

const GLOW_REACH_SIGMAS = 2.5;

// `along` is a line for the inks to run down; with `radius` they run out from the middle.
function shaderFor({ inks, along, radius }) {
  const colors = inks.map(ink => Skia.Color(ink));
  if (radius) {
    return Skia.Shader.MakeRadialGradient(
      { x: 0, y: 0 },
      radius,
      colors,
      null,
      TileMode.Clamp,
    );
  }
  const [start, end] = along.map(([x, y]) => ({ x, y }));
  return Skia.Shader.MakeLinearGradient(
    start,
    end,
    colors,
    null,
    TileMode.Clamp,
  );
}

function paintFor({ ink, gradient, stroke, glow, opacity = 1 }) {
  const paint = Skia.Paint();
  if (gradient) {
    paint.setShader(shaderFor(gradient));
  } else {
    paint.setColor(Skia.Color(ink));
  }
  paint.setAlphaf(opacity);
  if (stroke) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(stroke);
  }
  if (glow) {
    paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, glow, true));
  }
  return paint;
}

/** The whole pixels that hold every layer along one axis, as `[first, count]`. */
function pixelSpan(layers, start, size, density) {
  const edges = layers.flatMap(({ outline, stroke = 0, glow = 0 }) => {
    const bounds = outline.computeTightBounds();
    const margin = stroke + glow * GLOW_REACH_SIGMAS + 1;
    return [bounds[start] - margin, bounds[start] + bounds[size] + margin];
  });
  const first = Math.floor(Math.min(...edges) * density);
  return [first, Math.ceil(Math.max(...edges) * density) - first];
}

/**
 * Paints layers of `{path, ink or gradient, stroke, glow, opacity}` once, at `density` pixels a unit.
 * Copying the result each frame costs a fraction of drawing curves and blurs again.
 */
export default function bakeSprite(density, described) {
  const layers = described.map(layer => ({
    ...layer,
    outline: Skia.Path.MakeFromSVGString(layer.path),
  }));
  const [left, width] = pixelSpan(layers, 'x', 'width', density);
  const [top, height] = pixelSpan(layers, 'y', 'height', density);
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  canvas.translate(-left, -top);
  canvas.scale(density, density);
  for (const layer of layers) {
    const paint = paintFor(layer);
    canvas.drawPath(layer.outline, paint);
    paint.dispose();
    layer.outline.dispose();
  }
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return {
    image,
    rect: {
      x: left / density,
      y: top / density,
      width: width / density,
      height: height / density,
    },
  };
}
