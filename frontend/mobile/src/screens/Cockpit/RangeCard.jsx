import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import { fonts, space } from '@/config/theme';
import { knownAtMs } from '@/models/status/latestReading';
import { isCharging, isDriving } from '@/models/status/reading';
import { describeChargeNow } from '@/models/status/statusWords';
import { UNKNOWN } from '@/utils/text';
import { formatAsOf } from '@/utils/time';
import { distanceFigure, formatDistance } from '@/utils/units';
import ChargeBar from './ChargeBar';

// The figures are already several times the body size.
const FIGURE_MAX_SCALE = 1.25;

const OTHER_FIELDS = { socPct: 'Charge', chargingState: 'Charging status' };

function iconFor(reading) {
  if (isDriving(reading)) {
    return 'steering';
  }
  if (isCharging(reading)) {
    return 'lightning-bolt';
  }
  return reading.chargingState === 'Disconnected'
    ? 'power-plug-off-outline'
    : 'power-plug-outline';
}

function Gauge({ reading, state, units, nowMs }) {
  const { colors } = useTheme();
  const soft = { color: colors.onHeroVariant };
  const { rangeKm, socPct } = reading;
  const rangeAtMs = knownAtMs(reading, 'rangeKm');
  const datedApart = Object.keys(OTHER_FIELDS).filter(
    field => reading[field] !== null && knownAtMs(reading, field) !== rangeAtMs,
  );

  return (
    <>
      <View style={styles.figures}>
        <View
          accessible
          role="group"
          aria-label={`Range ${formatDistance(rangeKm, units)}`}
          style={styles.range}
        >
          <Text
            maxFontSizeMultiplier={FIGURE_MAX_SCALE}
            style={[styles.rangeFigure, { color: colors.onHero }]}
          >
            {distanceFigure(rangeKm, units)}
          </Text>
          <Text
            maxFontSizeMultiplier={FIGURE_MAX_SCALE}
            style={[styles.unit, soft]}
          >
            {units.distance}
          </Text>
        </View>
        <Text
          maxFontSizeMultiplier={FIGURE_MAX_SCALE}
          style={[styles.percent, { color: colors.accent }]}
        >
          {socPct === null ? UNKNOWN : `${socPct}%`}
        </Text>
      </View>
      <ChargeBar
        socPct={socPct}
        limitPct={reading.chargeLimitPct}
        charging={isCharging(reading)}
      />
      <View style={styles.words}>
        <View style={styles.status}>
          <Icon source={iconFor(reading)} size={18} color={colors.accent} />
          <Text
            variant="titleSmall"
            style={[styles.statusText, { color: colors.onHero }]}
          >
            {describeChargeNow({ reading, state, nowMs })}
          </Text>
        </View>
        <Text variant="bodySmall" style={soft}>
          {formatAsOf(rangeAtMs, nowMs)}
        </Text>
        {datedApart.map(field => (
          <Text key={field} variant="bodySmall" style={soft}>
            {OTHER_FIELDS[field]} {formatAsOf(knownAtMs(reading, field), nowMs)}
          </Text>
        ))}
      </View>
    </>
  );
}

export default function RangeCard({ reading, state, units, nowMs }) {
  const { colors } = useTheme();

  return (
    <Panel style={{ backgroundColor: colors.hero }}>
      {reading ? (
        <Gauge reading={reading} state={state} units={units} nowMs={nowMs} />
      ) : (
        <View style={styles.empty}>
          <Icon source="sleep" size={40} color={colors.accent} />
          <Text
            variant="titleMedium"
            style={[styles.emptyText, { color: colors.onHero }]}
          >
            No data yet; open the app while the car is awake.
          </Text>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  range: { flexDirection: 'row', alignItems: 'baseline', gap: space.gap },
  rangeFigure: {
    fontFamily: fonts.semiBold,
    fontSize: 62,
    lineHeight: 68,
    letterSpacing: -1.5,
  },
  unit: { fontSize: 20 },
  percent: { fontFamily: fonts.semiBold, fontSize: 32 },
  words: { gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { flexShrink: 1 },
  empty: { alignItems: 'center', gap: space.gap, padding: space.page },
  emptyText: { textAlign: 'center' },
});
