import {
  Circle,
  Glyphs,
  Group,
  Path,
  Points,
  RadialGradient,
  SweepGradient,
} from '@shopify/react-native-skia';
import { mix, polar, times } from '../geometry';
import { RING_START_DEG } from './build';
import inks from './inks';
import { TRAIL_STRETCHES } from './pose';

const MIDDLE = { x: 0, y: 0 };
const GLOW_RADIUS = 24;
// Skia's sweep starts at three o'clock. A degree more takes in the whole of the first tick.
const FROM_RING_START = [{ rotate: ((RING_START_DEG - 91) * Math.PI) / 180 }];

const TRAIL = times(TRAIL_STRETCHES, index => {
  const age = index / (TRAIL_STRETCHES - 1);
  return {
    name: `trail${index}`,
    width: mix(8, 1.5, age),
    ink: `hsl(${mix(190, 216, age)}, 90%, ${mix(64, 12, age)}%)`,
  };
}).reverse();

function SpeedRing({ art, live }) {
  const r = art.dial.radius - 1;
  const rim = `M${polar(r, -135)}A${r},${r} 0 1 1 ${polar(r, 135)}`;
  return (
    <>
      <Group style="stroke">
        <SweepGradient
          c={MIDDLE}
          start={0}
          end={live('sweptDeg')}
          transform={FROM_RING_START}
          colors={[inks.deep, inks.accent, inks.unlit]}
          positions={[0, 0.999, 1]}
        />
        <Path path={rim} strokeWidth={5} />
        <Path path={art.ticks} strokeWidth={2} />
      </Group>
      <Path
        path={art.needle}
        color="white"
        opacity={live('needleLight')}
        transform={live('needleTurn')}
      />
      <Glyphs font={art.scaleFont} glyphs={art.scale} color={inks.quiet} />
    </>
  );
}

function ForceScope({ art, live }) {
  return (
    <>
      <Group style="stroke" strokeWidth={1.2} color={inks.line}>
        {art.ringRadii.map(radius => (
          <Circle key={radius} c={MIDDLE} r={radius} />
        ))}
        <Path path={art.crosshair} />
        {TRAIL.map(({ name, width, ink }) => (
          <Points
            key={name}
            mode="polygon"
            points={live(name)}
            strokeCap="round"
            strokeWidth={width}
            color={ink}
          />
        ))}
        <Circle c={live('peak')} r={5} strokeWidth={1.5} color={inks.figure} />
      </Group>
      <Circle c={live('dot')} r={GLOW_RADIUS}>
        <RadialGradient
          c={live('dot')}
          r={GLOW_RADIUS}
          colors={[inks.accent, `${inks.accent}40`, `${inks.accent}00`]}
        />
      </Circle>
      <Circle c={live('dot')} r={7} color="white" />
    </>
  );
}

export default function ScopeScene({ art, live }) {
  const [translateX, translateY] = art.dial.centre;
  return (
    <>
      <Group transform={[{ translateX }, { translateY }]}>
        <SpeedRing art={art} live={live} />
        <ForceScope art={art} live={live} />
      </Group>
      <Glyphs font={art.nameFont} glyphs={art.names} color={inks.quiet} />
      <Glyphs
        font={art.figureFont}
        glyphs={live('figures')}
        color={inks.figure}
      />
      <Glyphs
        font={art.numeralFont}
        glyphs={live('numerals')}
        color={live('numeralInk')}
      />
    </>
  );
}
