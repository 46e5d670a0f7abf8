import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import { useUsualPctPerDay } from '@/hooks/cockpit';
import { describeUsualDays } from '@/models/cockpit/usualUse';
import { knownAtMs } from '@/models/status/latestReading';
import { isCharging, isDriving, rangeToShowKm } from '@/models/status/reading';
import { describeChargeNow } from '@/models/status/statusWords';
import { formatAsOf } from '@/utils/time';
import IconLine from '../IconLine';
import ChargeBar from './ChargeBar';
import Figures from './Figures';
import { inksFor } from './inks';
import OutlookNote from './OutlookNote';

const AGE_ICONS = {
  fresh: 'check-circle',
  older: 'clock-outline',
  doubtful: 'clock-alert-outline',
};
// The card is dated by the charge level. These say so when they are of another time.
const OTHER_FIELDS = { rangeKm: 'Range', chargingState: 'Charging status' };

function plugIcon(reading) {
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

/** The lines under the bar, less those that the outlook's note says better. */
function useLines({ reading, state, outlook, nowMs }) {
  const pctPerDay = useUsualPctPerDay();
  const { freshness, mayHaveChanged, socPct, chargeToPct, words } = outlook;
  const chargeExpected = chargeToPct !== null;
  const underWay = chargeExpected || isCharging(reading) || isDriving(reading);
  return [
    {
      icon: plugIcon(reading),
      variant: 'titleSmall',
      text:
        !(words.note && underWay) &&
        describeChargeNow({ reading, state, freshness, nowMs }),
    },
    {
      icon: chargeExpected ? 'clock-start' : 'trending-down',
      text: !words.note && words.forecast,
    },
    {
      icon: 'calendar-range-outline',
      text:
        !mayHaveChanged &&
        !(chargeToPct > socPct) &&
        describeUsualDays(socPct, pctPerDay),
    },
  ].filter(({ text }) => text);
}

/** The measured range and charge under their age, and beside them what probably holds now. */
export default function RangeCard({ reading, state, outlook, units, nowMs }) {
  const { freshness, words } = outlook;
  const inks = inksFor(freshness, useTheme().colors);
  const lines = useLines({ reading, state, outlook, nowMs });
  const datedApart = Object.keys(OTHER_FIELDS).filter(
    field =>
      reading[field] !== null &&
      knownAtMs(reading, field) !== knownAtMs(reading, 'socPct'),
  );

  return (
    <Panel
      testID={`range-${freshness}`}
      style={[
        styles.card,
        { backgroundColor: inks.fill, borderColor: inks.edge },
      ]}
      contentStyle={styles.content}
    >
      <View>
        <IconLine
          icon={AGE_ICONS[freshness]}
          variant="titleMedium"
          iconColor={freshness === 'fresh' ? inks.accent : inks.text}
          color={inks.text}
        >
          {words.age}
        </IconLine>
        <Figures
          rangeKm={rangeToShowKm(reading)}
          socPct={reading.socPct}
          units={units}
          inks={inks}
        />
        <ChargeBar reading={reading} outlook={outlook} inks={inks} />
      </View>
      {words.note && <OutlookNote {...words.note} />}
      {lines.map(({ icon, variant, text }) => (
        <IconLine
          key={icon}
          icon={icon}
          variant={variant}
          iconColor={inks.accent}
          color={inks.figure}
        >
          {text}
        </IconLine>
      ))}
      {datedApart.map(field => (
        <Text key={field} variant="bodyMedium" style={{ color: inks.soft }}>
          {OTHER_FIELDS[field]} {formatAsOf(knownAtMs(reading, field), nowMs)}
        </Text>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1 },
  content: { padding: 15 },
});
