import {
  BlurMask,
  Group,
  LinearGradient,
  Path,
  RoundedRect,
} from '@shopify/react-native-skia';
import { BothSides, Stroke } from './carParts';
import { CABIN } from './carShapes';

const DASHBOARD = 'M-72,150 H72 V184 C40,177 -40,177 -72,184 Z';
const DASHBOARD_INLAY = 'M-68,177 C-38,170 38,170 68,177';
const STEERING =
  'M-38,182 V192 M-53,196 C-47,190 -29,190 -23,196 C-29,200 -47,200 -53,196';
const AIRFLOW = [24, 38, 52]
  .map(x => `M${x},185 q-5,9 0,18 t0,18 t0,18`)
  .join(' ');

const SEATS = [
  { x: -38, y: 208, width: 48 },
  { x: 38, y: 208, width: 48 },
  { x: 0, y: 308, width: 34 },
  { x: -39, y: 308, width: 44 },
  { x: 39, y: 308, width: 44 },
];

function Pad({ width, ...rest }) {
  return <RoundedRect x={-width / 2} width={width} {...rest} />;
}

function Seat({ x, y, width, inks }) {
  const half = width / 2 - 6;
  const backrest = `M${-half},45 Q0,57 ${half},45`;
  return (
    <Group transform={[{ translateX: x }, { translateY: y }]}>
      <Pad y={3} width={width} height={58} r={13} color={inks.shadow}>
        <BlurMask blur={3} />
      </Pad>
      <Pad y={0} width={width} height={52} r={12} color={inks.bolster} />
      <Pad y={1} width={width - 15} height={46} r={8} color={inks.seat} />
      <Stroke
        path={`M${4 - half},16 H${half - 4} M${4 - half},29 H${half - 4}`}
        color={inks.bolster}
      />
      <Stroke path={backrest} color={inks.seam} width={14.5} />
      <Stroke path={backrest} color={inks.seat} width={13} />
      <Pad y={53.3} width={23.4} height={12.4} r={6} color={inks.seam} />
      <Pad y={54} width={22} height={11} r={5.5} color={inks.bolster} />
    </Group>
  );
}

/** The interior with the roof cut away and the steering wheel on the left. */
export default function CarCabin({ inks, climateOn }) {
  return (
    <>
      <Path path={CABIN} color={inks.floor} />
      <Group clip={CABIN}>
        <Stroke path={CABIN} color={inks.shadow} width={8}>
          <BlurMask blur={4} />
        </Stroke>
        <Path path={DASHBOARD} color={inks.trim} />
        <Stroke path={DASHBOARD_INLAY} color={inks.bolster} width={2.5} />
        <Pad y={176} width={18} height={92} r={7} color={inks.trim} />
        <Pad y={196} width={12} height={16} r={3} color={inks.glass[0]} />
        <Stroke path="M0,221 v0.1 M0,231 v0.1" color={inks.floor} width={7} />
        <Pad y={240} width={13} height={25} r={5} color={inks.bolster} />
        <Pad y={181} width={34} height={8} r={2.5} color={inks.trim} />
        <Pad y={184} width={30} height={3} r={1.5} color={inks.lamp} />
        <Stroke path={STEERING} color={inks.tire} width={4} />
        {SEATS.map(seat => (
          <Seat key={`${seat.x},${seat.y}`} inks={inks} {...seat} />
        ))}
        {climateOn && (
          <BothSides>
            <Stroke path={AIRFLOW} width={2.5}>
              <LinearGradient
                start={{ x: 0, y: 205 }}
                end={{ x: 0, y: 242 }}
                colors={[inks.air, `${inks.air}00`]}
              />
            </Stroke>
          </BothSides>
        )}
      </Group>
      <Stroke path={CABIN} color={inks.edge} />
    </>
  );
}
