import {
  Glyphs,
  Group,
  ImageShader,
  Points,
  Vertices,
} from '@shopify/react-native-skia';
import Sprite, { COPIED } from '../Sprite';
import inks from './inks';
import { TRAIL_STRETCHES } from './trail';

export default function ScopeScene({ art, live }) {
  const [translateX, translateY] = art.dialCentre;
  return (
    <>
      <Group transform={[{ translateX }, { translateY }]}>
        <Sprite of={art.backdrop} blendMode="src" />
        <Vertices mode="triangleStrip" vertices={live('litBand')}>
          <ImageShader
            {...art.litRing}
            fit="fill"
            tx="clamp"
            ty="clamp"
            sampling={COPIED}
          />
        </Vertices>
        <Sprite
          of={art.needle}
          opacity={live('needleLight')}
          transform={live('needleTurn')}
        />
        {TRAIL_STRETCHES.map(({ name, width, ink }) => (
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
