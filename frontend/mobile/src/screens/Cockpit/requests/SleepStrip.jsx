import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { bridgeSleep, timeSeenMs } from '@/models/cockpit/sleep';
import { formatDuration } from '@/utils/time';

const LABELS = { asleep: 'Asleep', online: 'Awake', unchecked: 'Not seen' };
const INKS = { asleep: 'secondary', online: 'primary', unchecked: 'outline' };

// Height tells the three apart as well as colour does.
function Mark({ seen, style }) {
  const backgroundColor = useTheme().colors[INKS[seen]];
  return <View style={[styles[seen], { backgroundColor }, style]} />;
}

/** When the app saw the car awake or asleep, from left to right. */
export default function SleepStrip({ runs }) {
  const summary = Object.entries(LABELS).map(
    ([seen, label]) =>
      `${label} about ${formatDuration(timeSeenMs(runs, seen))}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={summary.join(', ')}
      style={styles.strip}
    >
      {bridgeSleep(runs).map(({ startMs, seen, slots }) => (
        <Mark key={startMs} seen={seen} style={{ flex: slots }} />
      ))}
    </View>
  );
}

export const StripScale = ({ labels }) => (
  <View aria-hidden style={styles.scale}>
    {labels.map((label, index) => (
      <Caption key={index}>{label}</Caption>
    ))}
  </View>
);

export const StripLegend = () => (
  <View aria-hidden style={styles.legend}>
    {Object.entries(LABELS).map(([seen, label]) => (
      <View key={seen} style={styles.entry}>
        <Mark seen={seen} style={styles.sample} />
        <Caption>{label.toLowerCase()}</Caption>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', height: 20 },
  online: { height: 20, borderRadius: 3 },
  asleep: { height: 10, opacity: 0.45 },
  unchecked: { height: 1, opacity: 0.7 },
  scale: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -4,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  sample: { width: 10, maxHeight: 14 },
});
