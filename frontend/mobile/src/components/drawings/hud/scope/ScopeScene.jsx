import { Glyphs, Group, Points } from '@shopify/react-native-skia';
import { polar } from '../geometry';
import Meters from '../Meters';
import Sprite, { SpritePart } from '../Sprite';
import WarningBadge from '../WarningBadge';
import { degreesAt } from './dial';

const onDial = ({ dialCentre: [translateX, translateY] }) => [
  { translateX },
  { translateY },
];

export function ScopeBackdrop({ art, shares }) {
  const { inks } = art;
  return (
    <>
      <Group transform={onDial(art)}>
        <Sprite of={art.backdrop} />
        <Glyphs font={art.scaleFont} glyphs={art.scale} color={inks.quiet} />
      </Group>
      <Meters of={art.meters} shares={shares} />
      <Glyphs font={art.nameFont} glyphs={art.names} color={inks.quiet} />
    </>
  );
}

export default function ScopeScene({ art, live, warning }) {
  const { inks } = art;
  return (
    <>
      <Group transform={onDial(art)}>
        <SpritePart of={art.litRing} strip={live('litBand')} />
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
        {warning && (
          <WarningBadge
            of={art.badge}
            scale={art.badgeScale}
            speed={warning.speed}
            at={polar(art.badgeRadius, degreesAt(warning.sweep))}
          />
        )}
      </Group>
      <Glyphs
        font={art.figureFont}
        glyphs={live('figures')}
        color={inks.accent}
      />
    </>
  );
}
