import {
  Glyphs,
  Group,
  LinearGradient,
  Path,
  Rect,
} from '@shopify/react-native-skia';
import { HUD_INKS } from '../inks';
import inks from './inks';
import { UNLIT } from './pose';

const RED_FROM_SHARE = 0.75;
const FADED_ENDS = ['#000', '#0000', '#0000', '#000'];

function HeadingTape({ art, live }) {
  const { ticks, labels, window, pointer } = art.tape;
  return (
    <>
      <Group clip={window} opacity={live('tapeLight')} color={inks.accent}>
        <Group transform={live('tapeShift')}>
          <Path path={ticks} style="stroke" strokeWidth={1.5} />
          <Glyphs font={art.smallFont} glyphs={labels} />
        </Group>
      </Group>
      <Rect {...window} x={window.x - 1} width={window.width + 2}>
        <LinearGradient
          start={{ x: window.x, y: 0 }}
          end={{ x: -window.x, y: 0 }}
          colors={FADED_ENDS}
        />
      </Rect>
      <Path path={pointer} color={inks.figure} />
      <Glyphs
        font={art.headingFont}
        glyphs={live('heading')}
        color={inks.figure}
      />
    </>
  );
}

export default function MechaScene({ art, live, noticeInk }) {
  const frameInk = noticeInk ?? inks.accent;
  const firstRed = art.segments.length * RED_FROM_SHARE;
  return (
    <>
      <Group style="stroke" strokeWidth={2} color={inks.line}>
        <Path path={art.armour} />
        <Path path={art.housing} />
        <Path path={art.clamps} strokeWidth={4} color={frameInk} />
      </Group>
      <Path
        path={noticeInk ? art.noticePlate : art.unitPlate}
        color={frameInk}
      />
      <HeadingTape art={art} live={live} />
      {art.segments.map((segment, index) => (
        <Path
          key={index}
          path={segment}
          color={index < firstRed ? inks.accent : HUD_INKS.alarm}
          opacity={live(`light${index}`)}
        />
      ))}
      <Group color={inks.accent}>
        <Path path={art.thrust} opacity={UNLIT} />
        <Path path={art.thrust} clip={live('thrustWindow')} />
      </Group>
      <Glyphs font={art.smallFont} glyphs={art.legend} color={inks.quiet} />
      <Glyphs
        font={art.numeralFont}
        glyphs={live('spareZeros')}
        color={inks.panel}
      />
      <Glyphs
        font={art.numeralFont}
        glyphs={live('numerals')}
        color={live('numeralInk')}
      />
    </>
  );
}
