import { Glyphs, Group, Path } from '@shopify/react-native-skia';
import Sprite, { SpritePair } from '../Sprite';
import inks from './inks';

export default function MechaScene({ art, live, noticeInk }) {
  const { tape, smallFont, numeralFont } = art;
  return (
    <>
      <Sprite of={art.backdrop} blendMode="src" />
      {art.segments.map((segment, index) => (
        <SpritePair key={index} of={segment} opacity={live(`light${index}`)} />
      ))}
      <Sprite of={art.thrust} clip={live('thrustWindow')} />
      <Group clip={tape.window}>
        <Group transform={live('tapeShift')}>
          <Sprite of={tape.ticks} />
          <Glyphs
            font={smallFont}
            glyphs={live('tapeLabels')}
            color={inks.accent}
          />
        </Group>
      </Group>
      <Sprite of={tape.cover} />
      <Path
        path={noticeInk ? art.noticePlate : art.unitPlate}
        color={noticeInk ?? inks.accent}
      />
      <Glyphs font={smallFont} glyphs={art.legend} color={inks.quiet} />
      <Glyphs
        font={art.headingFont}
        glyphs={live('heading')}
        color={inks.figure}
      />
      <Glyphs
        font={numeralFont}
        glyphs={live('spareZeros')}
        color={inks.unlit}
      />
      <Glyphs
        font={numeralFont}
        glyphs={live('numerals')}
        color={live('numeralInk')}
      />
    </>
  );
}
