import {
  BlurMask,
  Group,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';
import { brand } from '@/config/palette';
import { BothSides, Stroke } from './carParts';
import {
  BODY,
  DOOR_SEAMS,
  FRAME,
  GLASS,
  GLINTS,
  HEADLAMP,
  HOOD_CREASE,
  HOOD_SHEEN,
  LIDS,
  MIRROR,
  PATTERNS,
  TAIL_LAMP,
} from './carShapes';

const NOSE_TO_TAIL = { start: { x: 0, y: 0 }, end: { x: 0, y: FRAME.height } };

/** Paint or wrap, panel lines, lamps and glass. */
export default function CarBody({ inks, wrap }) {
  const { paint } = wrap ?? inks;

  return (
    <>
      <Path path={BODY} color={inks.shadow} transform={[{ translateY: 3 }]}>
        <BlurMask blur={5} />
      </Path>
      <BothSides>
        <Path path={MIRROR} color={paint[0]} />
        <Stroke path={MIRROR} color={inks.edge} width={1.4} />
      </BothSides>
      <Path path={BODY}>
        <LinearGradient {...NOSE_TO_TAIL} colors={paint} />
      </Path>
      {wrap?.pattern && (
        <Group clip={BODY}>
          <Path style="stroke" color={wrap.ink} {...PATTERNS[wrap.pattern]} />
        </Group>
      )}
      <Group clip={BODY}>
        <Stroke path={BODY} color={inks.shade} width={14}>
          <BlurMask blur={6} />
        </Stroke>
        <Stroke path={HOOD_SHEEN} color={inks.sheen} width={34}>
          <BlurMask blur={12} />
        </Stroke>
      </Group>
      <Stroke path={BODY} color={inks.edge} width={1.6} />
      <Stroke path={`${LIDS.frunk} ${LIDS.trunk}`} color={inks.seam} />
      <BothSides>
        <Stroke path={DOOR_SEAMS} color={inks.seam} />
        <Stroke path={HOOD_CREASE} color={inks.seam} width={0.5} />
        <Path path={HEADLAMP} color={inks.lamp} />
        <Stroke path={HEADLAMP} color={inks.trim} width={1.4} />
        <Stroke path={TAIL_LAMP} color={brand.red} width={3.5} />
      </BothSides>
      <Path path={GLASS}>
        <LinearGradient {...NOSE_TO_TAIL} colors={inks.glass} />
      </Path>
      <Group clip={GLASS}>
        <Path path={GLINTS} color="#FFFFFF1C" />
      </Group>
    </>
  );
}
