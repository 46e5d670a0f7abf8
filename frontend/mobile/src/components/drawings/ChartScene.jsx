import {
  DashPathEffect,
  Group,
  Line,
  Path,
  Points,
  Rect,
} from '@shopify/react-native-skia';

// With this much room for each point, every reading gets a dot of its own.
const ROOMY_PX_PER_POINT = 8;

const corner = (left, top) => `${left.toFixed(1)} ${top.toFixed(1)}`;

const strokeOf = run =>
  `M${run.map(({ left, top }) => corner(left, top)).join('L')}`;

function bandOf(run) {
  const upper = run.map(({ left, highTop }) => corner(left, highTop));
  const lower = run.map(({ left, lowTop }) => corner(left, lowTop));
  return `M${[...upper, ...lower.reverse()].join('L')}Z`;
}

const spreadOf = ({ left, lowTop, highTop }) =>
  `M${corner(left, lowTop)}L${corner(left, highTop)}`;

function Level({ plot, top, ...paint }) {
  const y = Math.round(top) + 0.5;
  return (
    <Line
      p1={{ x: plot.left, y }}
      p2={{ x: plot.right, y }}
      strokeWidth={1}
      {...paint}
    />
  );
}

function SeriesLine({ color, runs, bridges, plot }) {
  const joined = runs.filter(run => run.length > 1);
  const roomy =
    runs.flat().length * ROOMY_PX_PER_POINT <= plot.right - plot.left;
  const alone = runs.filter(run => run.length === 1).flat();
  const dots = roomy ? runs.flat() : alone;

  return (
    <Group color={color} strokeCap="round" strokeJoin="round">
      {bridges.length > 0 && (
        <Path
          path={bridges.map(strokeOf).join('')}
          style="stroke"
          strokeWidth={1.5}
          opacity={0.8}
        >
          <DashPathEffect intervals={[0.1, 4]} />
        </Path>
      )}
      {joined.length > 0 && (
        <>
          <Path path={joined.map(bandOf).join('')} opacity={0.16} />
          <Path
            path={joined.map(strokeOf).join('')}
            style="stroke"
            strokeWidth={2}
          />
        </>
      )}
      {alone.length > 0 && (
        <Path
          path={alone.map(spreadOf).join('')}
          style="stroke"
          strokeWidth={5}
          opacity={0.25}
        />
      )}
      {dots.length > 0 && (
        <Points
          mode="points"
          points={dots.map(({ left, top }) => ({ x: left, y: top }))}
          style="stroke"
          strokeWidth={5}
        />
      )}
    </Group>
  );
}

/** The grid and lines of a chart laid out by `layOutChart`. */
export default function ChartScene({ layout, colors }) {
  const { plot, yTicks, spans, lines, referenceTop } = layout;
  return (
    <>
      {spans.map(({ left, width, color }, index) => (
        <Rect
          key={index}
          x={left}
          y={plot.top}
          width={width}
          height={plot.bottom - plot.top}
          color={color}
        />
      ))}
      {yTicks.map(({ top }) => (
        <Level key={top} plot={plot} top={top} color={colors.outlineVariant} />
      ))}
      {referenceTop !== null && (
        <Level plot={plot} top={referenceTop} color={colors.onSurfaceVariant}>
          <DashPathEffect intervals={[5, 4]} />
        </Level>
      )}
      {lines.map(({ name, ...line }) => (
        <SeriesLine key={name} plot={plot} {...line} />
      ))}
    </>
  );
}
