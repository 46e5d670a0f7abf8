import { Circle, Group, Path } from '@shopify/react-native-skia';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import StillCanvas from '@/components/media/StillCanvas';
import { brand } from '@/config/palette';
import { LIGHT_INKS } from './car/carInks';
import CarScene from './car/CarScene';
import { FRAME } from './car/carShapes';

// Drawn in a square of this side, around its centre.
const SIDE = 300;
const CAR_HEIGHT = 250;
const MOON = 'M108,-132 a24,24 0 1 0 26,32 a20,20 0 0 1 -26,-32 z';
const HALO_RADII = [150, 118, 86];
const STARS = [
  [-128, -112, 2.5],
  [-96, -138, 1.5],
  [72, -140, 1.5],
  [142, -62, 2],
  [-140, 96, 1.5],
  [126, 118, 2.5],
];
const PARKED = [
  { rotate: 0.5 },
  { translateX: (-CAR_HEIGHT * FRAME.width) / FRAME.height / 2 },
  { translateY: -CAR_HEIGHT / 2 },
];

function NightScene({ width, height }) {
  const fit = [
    { translateX: width / 2 },
    { translateY: height / 2 },
    { scale: Math.min(width, height) / SIDE },
  ];

  return (
    <Group transform={fit}>
      {HALO_RADII.map(r => (
        <Circle
          key={r}
          cx={0}
          cy={0}
          r={r}
          color={brand.cream}
          opacity={0.06}
        />
      ))}
      {STARS.map(([cx, cy, r]) => (
        <Circle
          key={cx}
          cx={cx}
          cy={cy}
          r={r}
          color={brand.cream}
          opacity={0.8}
        />
      ))}
      <Path path={MOON} color={brand.cream} />
      <Group transform={PARKED}>
        <CarScene height={CAR_HEIGHT} inks={LIGHT_INKS} />
      </Group>
    </Group>
  );
}

/** A parked car under the moon, as large as the room that it is given. */
export default function SleepingCar({ style }) {
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });

  return (
    <View
      aria-hidden
      style={style}
      onLayout={event => setRoom(event.nativeEvent.layout)}
    >
      {width * height > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <StillCanvas width={width} height={height}>
            <NightScene width={width} height={height} />
          </StillCanvas>
        </View>
      )}
    </View>
  );
}
