import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import { space } from '@/config/theme';
import { useCarStatus } from '@/hooks/cockpit';
import { warningsAbout } from '@/models/cockpit/warnings';
import { isFollowed } from '@/models/garage/following';
import { describeVehicle } from '@/models/garage/vin';
import { describeChargeNow } from '@/models/status/statusWords';
import { badgeOf } from '@/models/tires/tireWords';
import { capitalize, withoutOrphan } from '@/utils/text';
import { formatAge } from '@/utils/time';
import ChargeBar from '../headline/ChargeBar';
import { inksFor } from '../headline/inks';

const LOCK_WORDS = { true: 'Locked', false: 'Unlocked' };

const dotted = (...parts) => parts.filter(Boolean).join(' · ');

function summarize({ reading, state, alerts, outlook }, nowMs) {
  const { freshness, measuredAtMs, words } = outlook;
  const tireBadges = new Set(alerts.map(alert => `Tire: ${badgeOf(alert)}`));
  return {
    charge: reading.socPct === null ? null : `${reading.socPct}%`,
    lines: [
      dotted(capitalize(formatAge(measuredAtMs, nowMs)), words.note?.headline),
      words.note?.ifNotDriven,
      dotted(
        LOCK_WORDS[reading.locked],
        describeChargeNow({ reading, state, freshness, nowMs }),
      ),
    ].filter(Boolean),
    badges: [
      ...warningsAbout(reading, outlook),
      ...[...tireBadges].map(badge => ({ badge, tone: 'error' })),
    ],
  };
}

function Badge({ badge, tone }) {
  const { colors } = useTheme();
  const look = {
    color: colors[tone],
    backgroundColor: colors[`${tone}Container`],
  };
  return (
    <Text variant="labelMedium" style={[styles.badge, look]}>
      {badge}
    </Text>
  );
}

/** A car in the switcher, with its charge, plug, lock, age and alerts unless the plan has `locked` it. */
export default function CarSummaryRow({
  car,
  checked,
  locked,
  nowMs,
  onPress,
}) {
  const { colors } = useTheme();
  const status = useCarStatus(car, nowMs).currentData;
  const { reading, outlook } = (!locked && status) || {};
  const {
    charge,
    lines = [],
    badges = [],
  } = reading ? summarize(status, nowMs) : {};
  const about = dotted(
    describeVehicle(car),
    !isFollowed(car) && 'Not followed',
    locked ? 'Upgrade to open' : status?.reading === null && 'No data yet',
  );
  const label = [
    car.displayName,
    about,
    charge,
    ...lines,
    ...badges.map(({ badge }) => badge),
  ];

  return (
    <Panel
      role="radio"
      aria-checked={checked}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.row,
        {
          backgroundColor: colors.background,
          borderColor: checked ? colors.primary : colors.background,
        },
      ]}
      contentStyle={styles.content}
    >
      <View style={styles.heading}>
        <View style={styles.name}>
          <Text variant="titleMedium">{car.displayName}</Text>
          <Caption>{about}</Caption>
        </View>
        {charge ? <Text variant="titleLarge">{charge}</Text> : null}
      </View>
      {reading ? (
        <ChargeBar
          reading={reading}
          outlook={outlook}
          inks={inksFor(outlook.mayHaveChanged ? 'doubtful' : 'older', colors)}
        />
      ) : null}
      {lines.map((line, index) => (
        <Text key={line} variant={index === 0 ? 'labelMedium' : 'bodySmall'}>
          {withoutOrphan(line)}
        </Text>
      ))}
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map(({ badge, tone }) => (
            <Badge key={badge} badge={badge} tone={tone} />
          ))}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -12, borderWidth: 2 },
  content: { gap: 2, paddingHorizontal: 12, paddingVertical: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  name: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
  badge: {
    paddingHorizontal: space.gap,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
  },
});
