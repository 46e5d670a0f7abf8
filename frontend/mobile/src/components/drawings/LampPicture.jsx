import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { Image, StyleSheet } from 'react-native';
import artwork from '@/assets/lamps/artwork.json';
import { radius } from '@/config/theme';
import { symbolOf } from '@/models/lamps/catalogue';

// A lamp keeps its own colour in both schemes, so it always sits on a dark instrument panel.
const PANEL = '#0B0F0D';
const INKS = {
  red: '#FF4F45',
  amber: '#FFB520',
  green: '#35D06A',
  blue: '#4C96FF',
  grey: '#B4BABF',
};
const ARTWORK_SIDE = 100;
const SHARPNESS = 3;

function paintFor({ strokeWidth, isCut }, ink) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(isCut ? PANEL : ink));
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  return paint;
}

function draw(lamp) {
  const surface = Skia.Surface.Make(
    ARTWORK_SIDE * SHARPNESS,
    ARTWORK_SIDE * SHARPNESS,
  );
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(PANEL));
  canvas.scale(SHARPNESS, SHARPNESS);
  for (const shape of artwork[symbolOf(lamp)]) {
    canvas.drawPath(
      Skia.Path.MakeFromSVGString(shape.path),
      paintFor(shape, INKS[lamp.color]),
    );
  }
  const snapshot = surface.makeImageSnapshot();
  const uri = `data:image/png;base64,${snapshot.encodeToBase64()}`;
  [snapshot, surface].forEach(resource => resource.dispose());
  return { uri };
}

const sources = {};

/** Drawn once into an image, because a browser allows a page only about 16 live canvases. */
export default function LampPicture({ lamp, size }) {
  sources[lamp.id] ??= draw(lamp);
  return (
    <Image
      aria-hidden
      source={sources[lamp.id]}
      style={[styles.picture, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radius.card },
});
