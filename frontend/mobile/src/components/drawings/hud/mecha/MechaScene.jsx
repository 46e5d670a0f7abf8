import { Glyphs, Group, Path } from '@shopify/react-native-skia';
import Meters from '../Meters';
import Sprite, { Pair, SpritePart } from '../Sprite';
import WarningLine, { uncoveredLegend } from './WarningLine';

export function MechaBackdrop({ art, shares, warning, noticeInk }) {
  const { inks } = art;
  return (
    <>
      <Sprite of={art.backdrop} />
      <Meters of={art.meters} shares={shares} />
      <Path
        path={noticeInk ? art.noticePlate : art.unitPlate}
        color={noticeInk ?? inks.accent}
      />
      <Glyphs
        font={art.smallFont}
        glyphs={uncoveredLegend(art, warning)}
        color={inks.quiet}
      />
    </>
  );
}

export default function MechaScene({ art, live, warning }) {
  const { inks, tape, smallFont } = art;
  return (
    <>
      <Pair>
        <SpritePart of={art.litBar} strip={live('litBand')} />
      </Pair>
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
      <Glyphs
        font={art.headingFont}
        glyphs={live('heading')}
        color={inks.figure}
      />
      {warning && <WarningLine art={art} warning={warning} />}
    </>
  );
}
