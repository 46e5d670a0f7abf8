import { Line } from '@shopify/react-native-skia';
import { bothSides } from '../geometry';
import WarningBadge from '../WarningBadge';

const point = ([x, y]) => ({ x, y });

const BADGE_REACH = { x: 36, y: 20 };

const badgePlace = (bar, { sweep }) => bar.labels(bar.edge(sweep))[0];

/** The legend's glyphs, without any figure that the warning's badge would half cover. */
export function uncoveredLegend({ legend, bar }, warning) {
  const [x, y] = warning ? badgePlace(bar, warning) : [Infinity, Infinity];
  return legend
    .filter(
      ({ at }) =>
        Math.abs(at[0] - x) > BADGE_REACH.x ||
        Math.abs(at[1] - y) > BADGE_REACH.y,
    )
    .flatMap(({ glyphs }) => glyphs);
}

/** A line across both speed bars at the warning speed, with its number in the scale. */
export default function WarningLine({ art: { bar, badge, inks }, warning }) {
  return (
    <>
      {bothSides([bar.edge(warning.sweep)]).map(([from, to], side) => (
        <Line
          key={side}
          p1={point(from)}
          p2={point(to)}
          strokeWidth={4}
          color={inks.marker}
        />
      ))}
      <WarningBadge
        of={badge}
        speed={warning.speed}
        at={badgePlace(bar, warning)}
      />
    </>
  );
}
