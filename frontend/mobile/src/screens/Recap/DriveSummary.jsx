import { StyleSheet, View } from 'react-native';
import StatTile from '@/components/cards/StatTile';
import PeakTiles from '@/components/hud/PeakTiles';
import RouteMap from '@/components/hud/RouteMap';
import SpeedTrace from '@/components/hud/SpeedTrace';
import TileRow from '@/components/layout/TileRow';
import { space } from '@/config/theme';
import { formatKwh } from '@/utils/energy';
import { formatMoney } from '@/utils/money';
import { formatDuration, MINUTE_MS } from '@/utils/time';
import { formatDistance } from '@/utils/units';

const TILE_WIDTH = 120;

const Tile = props => <StatTile minWidth={TILE_WIDTH} {...props} />;

export default function DriveSummary({ drive, facts, unit }) {
  const { route, startAtMs, endAtMs } = drive;
  const { distanceKm, energyKwh, cost } = facts;
  return (
    <>
      <View style={styles.halves}>
        <View style={styles.half}>
          <RouteMap route={route} unit={unit} />
        </View>
        <View style={styles.half}>
          <TileRow>
            <Tile
              label="Distance"
              value={formatDistance(distanceKm, unit, 1)}
            />
            <Tile
              label="Time"
              value={formatDuration(Math.max(MINUTE_MS, endAtMs - startAtMs))}
            />
            <PeakTiles route={route} unit={unit} minWidth={TILE_WIDTH} />
            {energyKwh && (
              <Tile
                label="Energy"
                value={formatKwh(energyKwh)}
                note="From the range used"
              />
            )}
            {cost && (
              <Tile
                label="Estimated cost"
                value={formatMoney(cost.minor, cost.currency)}
                note="At your usual price"
              />
            )}
          </TileRow>
        </View>
      </View>
      <SpeedTrace route={route} unit={unit} />
    </>
  );
}

const styles = StyleSheet.create({
  halves: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  half: { flexGrow: 1, flexBasis: 250, gap: space.gap },
});
