import {
  Glyphs,
  Group,
  ImageShader,
  Points,
  Vertices,
} from '@shopify/react-native-skia';
import { mix, times } from '../geometry';
import Sprite, { SMOOTH } from '../Sprite';
import inks from './inks';
import { TRAIL_STRETCHES } from './pose';

const TRAIL = times(TRAIL_STRETCHES, index => {
  const age = index / (TRAIL_STRETCHES - 1);
  return {
    name: `trail${index}`,
    width: 8.5 - index / 2,
    ink: `hsl(${mix(190, 216, age)}, 90%, ${mix(64, 18, age)}%)`,
  };
}).reverse();

export default function ScopeScene({ art, live }) {
  const [translateX, translateY] = art.dialCentre;
  return (
    <>
      <Group transform={[{ translateX }, { translateY }]}>
        <Sprite of={art.backdrop} />
        <Vertices mode="triangleStrip" vertices={live('litBand')}>
          <ImageShader
            {...art.litRing}
            fit="fill"
            tx="clamp"
            ty="clamp"
            sampling={SMOOTH}
          />
        </Vertices>
        <Sprite
          of={art.needle}
          opacity={live('needleLight')}
          transform={live('needleTurn')}
        />
        {TRAIL.map(({ name, width, ink }) => (
          <Points
            key={name}
            mode="points"
            points={live(name)}
            strokeCap="round"
            strokeWidth={width}
            color={ink}
          />
        ))}
        <Sprite of={art.peak} transform={live('peakPlace')} />
        <Sprite of={art.dot} transform={live('dotPlace')} />
        <Glyphs font={art.scaleFont} glyphs={art.scale} color={inks.quiet} />
      </Group>
      <Glyphs font={art.nameFont} glyphs={art.names} color={inks.quiet} />
      <Glyphs
        font={art.figureFont}
        glyphs={live('figures')}
        color={inks.accent}
      />
      <Glyphs
        font={art.numeralFont}
        glyphs={live('numerals')}
        color={live('numeralInk')}
      />
    </>
  );
}
