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

function PosedScene({
  theme,
  layout,
  density,
  typefaces,
  unit,
  frame,
  warnAbove,
  leftShare,
  rightShare,
  noticeInk,
}) {
  const { build, pose, Scene, inks } = theme;
  const { art, rig } = useMemo(
    () =>
      build(layout, {
        typefaces,
        unit,
        inks,
        bake: layers => bakeSprite(density, layers),
      }),
    [build, layout, density, typefaces, unit, inks],
  );
  const posed = useDerivedValue(() => pose(frame.get(), rig));
  return (
    <Scene
      art={art}
      live={name => select(posed, name)}
      shares={[leftShare, rightShare]}
      warning={
        warnAbove && { speed: warnAbove, sweep: sweepOf(unit, warnAbove) }
      }
      noticeInk={noticeInk}
    />
  );
}

/** A theme, fitted to `size` and driven by the shared value `gauge`. */
function HudCanvas({ theme, size, gauge, ...rest }) {
  const typefaces = useTypefaces();
  const frame = useHudFrame(gauge);
  const { layout, scale } = fitLayout(theme, size);
  const fitted = [
    { translateX: PixelRatio.roundToNearestPixel(size.width / 2) },
    { translateY: PixelRatio.roundToNearestPixel(size.height / 2) },
    { scale },
  ];

  return (
    <Canvas style={styles.canvas}>
      <Group transform={fitted}>
        {typefaces && (
          <PosedScene
            key={theme.key}
            theme={theme}
            layout={layout}
            density={scale * PixelRatio.get()}
            typefaces={typefaces}
            frame={frame}
            {...rest}
          />
        )}
      </Group>
    </Canvas>
  );
}

export default memo(HudCanvas);

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
