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
  LIDS,
  MIRROR,
  PATTERNS,
  TAIL_LAMP,
} from './carShapes';

const NOSE_TO_TAIL = { start: { x: 0, y: 0 }, end: { x: 0, y: FRAME.height } };
const SIDE_TO_SIDE = { start: { x: -96, y: 0 }, end: { x: 96, y: 0 } };

/** Paint or wrap, panel lines, lamps and glass. */
export default function CarBody({ inks, wrap }) {
  const { paint } = wrap ?? inks;
  const { shade, sheen } = inks;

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
      <Path path={BODY}>
        <LinearGradient
          {...SIDE_TO_SIDE}
          colors={[shade, '#0000', '#FFF0', sheen, '#FFF0', '#0000', shade]}
          positions={[0, 0.17, 0.17, 0.38, 0.8, 0.8, 1]}
        />
      </Path>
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
