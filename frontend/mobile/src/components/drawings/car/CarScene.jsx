import { BlurMask, Group, RoundedRect } from '@shopify/react-native-skia';
import CarBody from './CarBody';
import CarCabin from './CarCabin';
import CarOpenings from './CarOpenings';
import { BothSides, FLIPPED, Stroke } from './carParts';
import { AXLE_Y, BODY, FRAME } from './carShapes';

const TIRES = [
  { wheel: 'fl', y: AXLE_Y.front, side: FLIPPED },
  { wheel: 'fr', y: AXLE_Y.front, side: [] },
  { wheel: 'rl', y: AXLE_Y.rear, side: FLIPPED },
  { wheel: 'rr', y: AXLE_Y.rear, side: [] },
];

const RUBBER = { x: 80, y: -33, width: 24, height: 66, r: 8 };
const TREAD = [
  'M89,-30 V30 M95,-30 V30',
  ...[-24, -16, -8, 0, 8, 16, 24].map(
    y => `M82,${y + 1} l4,-2 M102,${y + 1} l-4,-2`,
  ),
].join(' ');
const SENTRY_WAVES = 'M9,129 q5,7 0,14 M16,125 q8,11 0,22';

function Tire({ y, side, faulty, inks }) {
  return (
    <Group transform={side}>
      <Group clip={BODY}>
        <RoundedRect
          x={76}
          y={y - 37}
          width={40}
          height={74}
          r={12}
          color={inks.well}
        />
      </Group>
      <Group transform={[{ translateY: y }]}>
        {faulty && (
          <RoundedRect {...RUBBER} color={inks.fault} opacity={0.7}>
            <BlurMask blur={7} />
          </RoundedRect>
        )}
        <RoundedRect {...RUBBER} color={faulty ? inks.fault : inks.tire} />
        <Stroke path={TREAD} color={inks.tread} width={1.2} />
      </Group>
    </Group>
  );
}

/** The top-down cutaway, `height` high and as wide as `FRAME` makes it. */
export default function CarScene({
  height,
  inks,
  wrap,
  reading = {},
  faultyWheels = [],
}) {
  const fit = [
    { scale: height / FRAME.height },
    { translateX: FRAME.width / 2 },
  ];

  return (
    <Group transform={fit}>
      <CarBody inks={inks} wrap={wrap} />
      {TIRES.map(({ wheel, ...place }) => (
        <Tire
          key={wheel}
          faulty={faultyWheels.includes(wheel)}
          inks={inks}
          {...place}
        />
      ))}
      <Group transform={reading.rightHandDrive ? FLIPPED : []}>
        <CarCabin inks={inks} climateOn={reading.climateOn} />
        <CarOpenings inks={inks} openings={reading.openings ?? []} />
      </Group>
      {reading.sentryOn && (
        <BothSides>
          <Stroke path="M0,136 v0.1" color={inks.sentry} width={9} />
          <Stroke path={SENTRY_WAVES} color={inks.sentry} width={2} />
        </BothSides>
      )}
    </Group>
  );
}
