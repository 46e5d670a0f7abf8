import { extent } from 'd3-array';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { space } from '@/config/theme';
import { timeAxis } from './chartAxes';
import ChartCursor from './ChartCursor';
import { layOutChart } from './chartLayout';
import ChartLegend from './ChartLegend';
import ChartPicture from './ChartPicture';
import ChartReadout from './ChartReadout';
import { pointsNearest, summarize } from './chartSeries';
import useScrubbing from './useScrubbing';

// Beyond this, axis labels would crowd out the lines. The readout scales in full.
const MAX_LABEL_SCALE = 1.4;

// Each keeps 4.5:1 on a card, since labels take their line's colour. Red is left for faults.
const LINE_COLORS = {
  light: ['#2C6E49', '#1F6596', '#86620F', '#77519E'],
  dark: ['#80C89E', '#7DB9E8', '#EBC46A', '#C5A6E8'],
};

// Holds the scrub position, so that a moving finger does not lay the chart out again.
function Scrubbable({ chart, layout, ...frame }) {
  const { left, gesture } = useScrubbing();
  const scrubbed = layout !== null && left !== null;
  const selection = pointsNearest(
    chart.series,
    scrubbed ? layout.scaleX.invert(left) : chart.restingX,
  );

  return (
    <>
      <View style={chart.hint && styles.hinted}>
        {chart.hint && !scrubbed ? (
          <Caption>{chart.hint}</Caption>
        ) : (
          <ChartReadout chart={chart} selection={selection} />
        )}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible role="img" {...frame}>
          {layout && <ChartPicture layout={layout} />}
          {scrubbed && <ChartCursor layout={layout} selection={selection} />}
        </View>
      </GestureDetector>
    </>
  );
}

/**
 * A line chart of one to four `series`: `{name, endLabel?, color?, points, before?, after?}`.
 * Points are `{x, y, low?, high?}` in display units, by rising x; `low` and `high` draw a band.
 * Points more than `gapX` apart are not joined, though up to `bridgeX` faint dots lead the eye across.
 * They also lead towards `before` and `after`, points beyond the chart's edges.
 * `spans` shade stretches of x: `{fromX, toX, label, color, icons}`.
 * The readout names a point by `describePoint`. Until a finger comes it shows the last one, the one at `restingX`, or a `hint`.
 * The y axis is `domainY`, or else fits the values and `reference` (`{y, label}`) over at least `minSpanY`.
 */
export default function TimeChart({
  series,
  height = 180,
  emptyMessage = 'No readings in this period.',
  ...options
}) {
  const { dark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);

  const points = series.flatMap(one => one.points);
  if (points.length === 0) {
    return <Caption variant="bodyMedium">{emptyMessage}</Caption>;
  }

  const [fromX, toX] = extent(points, point => point.x);
  const lineColors = LINE_COLORS[dark ? 'dark' : 'light'];
  const chart = {
    fromX,
    toX,
    restingX: toX,
    gapX: Infinity,
    bridgeX: 0,
    minSpanY: 1,
    xAxis: timeAxis,
    ...options,
    series: series.map((one, index) => ({
      ...one,
      color: one.color ?? lineColors[index],
    })),
  };
  const { reference, spans, formatY } = chart;
  const textScale = Math.min(fontScale, MAX_LABEL_SCALE);

  return (
    <View style={styles.chart}>
      <Scrubbable
        chart={chart}
        layout={
          width > 0 ? layOutChart(chart, { width, height, textScale }) : null
        }
        aria-label={summarize(chart)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height }}
      />
      {spans?.length > 0 && <ChartLegend spans={spans} />}
      {reference && (
        <Caption>{`Dashed: ${reference.label}, ${formatY(reference.y)}`}</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.gap },
  // The readout's height, so that the chart stays still under a finger.
  hinted: { minHeight: 48, justifyContent: 'center' },
});
