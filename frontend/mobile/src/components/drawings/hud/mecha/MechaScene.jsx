import { Glyphs, Group, Path } from '@shopify/react-native-skia';
import Meters from '../Meters';
import SpeedNumerals from '../SpeedNumerals';
import Sprite, { SpritePair } from '../Sprite';
import WarningLine, { uncoveredLegend } from './WarningLine';

export default function MechaScene({ art, live, shares, warning, noticeInk }) {
  const { inks, tape, smallFont, numeralFont } = art;
  return (
    <>
      <Sprite of={art.backdrop} blendMode="src" />
      {art.segments.map((segment, index) => (
        <SpritePair key={index} of={segment} opacity={live(`light${index}`)} />
      ))}
      <Meters of={art.meters} shares={shares} />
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
      <Glyphs
        font={smallFont}
        glyphs={uncoveredLegend(art, warning)}
        color={inks.quiet}
      />
      <Glyphs
        font={art.headingFont}
        glyphs={live('heading')}
        color={inks.figure}
      />
      {warning && <WarningLine art={art} warning={warning} />}
      <SpeedNumerals font={numeralFont} live={live} />
    </>
  );
}
