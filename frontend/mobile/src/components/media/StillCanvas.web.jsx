import {
  AlphaType,
  ColorType,
  drawAsPicture,
  Skia,
} from '@shopify/react-native-skia';
import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

function paint(element, picture, scale) {
  const { width, height } = element;
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(scale, scale);
  canvas.drawPicture(picture);
  const image = new ImageData(width, height);
  image.data.set(
    canvas.readPixels(0, 0, {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    }),
  );
  surface.dispose();
  element.getContext('2d').putImageData(image, 0, 0);
}

/** Skia's own canvas compiles its shaders anew for each picture, which takes far longer than drawing once without WebGL. */
export default function StillCanvas({ width, height, children }) {
  const element = useRef(null);
  const { scale } = useWindowDimensions();

  useEffect(() => {
    let outdated = false;
    drawAsPicture(children).then(picture => {
      if (element.current && !outdated) {
        paint(element.current, picture, scale);
      }
      picture.dispose();
    });
    return () => {
      outdated = true;
    };
  }, [children, width, height, scale]);

  return (
    <canvas
      ref={element}
      width={Math.ceil(width * scale)}
      height={Math.ceil(height * scale)}
      style={{ width, height }}
    />
  );
}
