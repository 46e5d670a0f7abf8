import StatTile from '@/components/cards/StatTile';
import { formatNumber } from '@/utils/text';
import { distanceFigure } from '@/utils/units';

/** A drive's top speed and peak g, for a `TileRow`. */
export default function PeakTiles({ route, unit, minWidth }) {
  return (
    <>
      <StatTile
        minWidth={minWidth}
        label="Top speed"
        value={`${distanceFigure(route.topKmh, unit)} ${unit.label}`}
      />
      <StatTile
        minWidth={minWidth}
        label="Peak"
        value={`${formatNumber(route.peakG, 2)} g`}
      />
    </>
  );
}
