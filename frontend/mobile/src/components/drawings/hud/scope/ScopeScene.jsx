import {
  Glyphs,
  Group,
  ImageShader,
  Points,
  Vertices,
} from '@shopify/react-native-skia';
import { polar } from '../geometry';
import Meters from '../Meters';
import SpeedNumerals from '../SpeedNumerals';
import Sprite, { COPIED } from '../Sprite';
import WarningBadge from '../WarningBadge';
import { degreesAt } from './dial';

export default function ScopeScene({ art, live, shares, warning }) {
  const { inks } = art;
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
        {art.trail.map(({ name, width, ink }) => (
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
        {warning && (
          <WarningBadge
            of={art.badge}
            scale={art.badgeScale}
            speed={warning.speed}
            at={polar(art.badgeRadius, degreesAt(warning.sweep))}
          />
        )}
      </Group>
      <Meters of={art.meters} shares={shares} />
      <Glyphs font={art.nameFont} glyphs={art.names} color={inks.quiet} />
      <Glyphs
        font={art.figureFont}
        glyphs={live('figures')}
        color={inks.accent}
      />
      <SpeedNumerals font={art.numeralFont} live={live} />
    </>
  );
}
