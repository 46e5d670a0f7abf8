import { Canvas, Group, select, useTypeface } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import interLight from '@/assets/fonts/Inter-Light.ttf';
import interSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';
import oxanium from '@/assets/fonts/Oxanium-SemiBold.ttf';
import useHudFrame from '@/hooks/hud/useHudFrame';
import { sweepOf } from '@/models/hud/speedUnits';
import bakeSprite from './bakeSprite';
import SpeedNumerals from './SpeedNumerals';
import { fitLayout } from './themes';

function useTypefaces() {
  const light = useTypeface(interLight);
  const strong = useTypeface(interSemiBold);
  const angular = useTypeface(oxanium);
  return useMemo(
    () => light && strong && angular && { light, strong, angular },
    [light, strong, angular],
  );
}

function PosedScene({ theme: { pose, Scene }, rig, frame, ...drawn }) {
  const posed = useDerivedValue(() => pose(frame.get(), rig));
  return <Scene {...drawn} live={name => select(posed, name)} />;
}

/** A canvas `height` high about the layout's point `centre`, which becomes its origin. */
function Layer({ size, scale, centre: [x, y] = [0, 0], height, children }) {
  const onPixel = PixelRatio.roundToNearestPixel;
  const halfHeight = onPixel(height / 2);
  const top = onPixel(size.height / 2 + y * scale) - halfHeight;
  const fitted = [
    { translateX: onPixel(size.width / 2 + x * scale) },
    { translateY: halfHeight },
    { scale },
  ];
  return (
    <Canvas style={{ ...styles.layer, top, height: 2 * halfHeight }}>
      <Group transform={fitted}>{children}</Group>
    </Canvas>
  );
}

/** A theme, fitted to `size` and driven by the shared value `gauge`. Of its three layers, only the scene is drawn each frame. */
function HudCanvas({
  theme,
  size,
  unit,
  gauge,
  warnAbove,
  leftShare,
  rightShare,
  noticeInk,
}) {
  const { build, Backdrop, inks } = theme;
  const typefaces = useTypefaces();
  const frame = useHudFrame(gauge);
  const { layout, scale } = fitLayout(theme, size);
  const density = scale * PixelRatio.get();
  const { art, rig } = useMemo(() => {
    const bake = layers => bakeSprite(density, layers);
    return typefaces ? build(layout, { typefaces, unit, inks, bake }) : {};
  }, [build, layout, density, typefaces, unit, inks]);
  const drawn = {
    art,
    shares: [leftShare, rightShare],
    warning: warnAbove && { speed: warnAbove, sweep: sweepOf(unit, warnAbove) },
    noticeInk,
  };

  const fit = { size, scale, height: size.height };

  return (
    <>
      <Layer {...fit}>{art && <Backdrop {...drawn} />}</Layer>
      <Layer {...fit}>
        {art && (
          <PosedScene
            key={theme.key}
            theme={theme}
            rig={rig}
            frame={frame}
            {...drawn}
          />
        )}
      </Layer>
      <Layer
        {...fit}
        centre={layout.numerals.centre}
        height={layout.numerals.size * scale}
      >
        {art && (
          <SpeedNumerals
            key={theme.key}
            of={art.numerals}
            inks={inks}
            gauge={gauge}
          />
        )}
      </Layer>
    </>
  );
}

export default memo(HudCanvas);

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0 },
});
