import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

const HEIGHT = 12;
const STRIPE_PITCH = 7;

/** Stripes over the stretch between the measured level and the estimated one. A percent is never wider than a stripe. */
function Hatching({ fromPct, toPct, color }) {
  const widthPct = Math.abs(toPct - fromPct);
  return (
    <View
      style={[
        styles.hatching,
        { left: `${Math.min(fromPct, toPct)}%`, width: `${widthPct}%` },
      ]}
    >
      {range(widthPct + 1).map(index => (
        <View
          key={index}
          style={[
            styles.stripe,
            { left: index * STRIPE_PITCH, backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
}

/** The measured level, solid, and the limit as a tick. The outlook's estimate is hatched. */
export default function ChargeBar({ reading, outlook, inks }) {
  const { socPct, chargeLimitPct: limitPct } = reading;
  const estimatePct =
    outlook.words.note?.tone === 'estimate' ? outlook.socPct : null;
  const accent = { backgroundColor: inks.accent };
  const solidPct = Math.min(socPct, estimatePct ?? socPct);
  const label = [
    socPct === null ? 'Charge unknown' : `Charge ${socPct}%`,
    estimatePct !== null && `probably ${estimatePct}% now`,
    limitPct !== null && `limit ${limitPct}%`,
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={label.filter(Boolean).join(', ')}
      style={styles.bar}
    >
      <View style={styles.tube}>
        <View style={[styles.band, styles.track, accent]} />
        <Animated.View
          style={[styles.band, EASED, accent, { width: `${solidPct}%` }]}
        />
        {estimatePct !== null && (
          <Hatching fromPct={socPct} toPct={estimatePct} color={inks.accent} />
        )}
      </View>
      {limitPct !== null && (
        <View
          style={[
            styles.limit,
            accent,
            { left: `${limitPct}%`, borderColor: inks.fill },
          ]}
        />
      )}
    </View>
  );
}

const EASED = { transitionProperty: 'width', transitionDuration: 600 };

const styles = StyleSheet.create({
  bar: { height: 22, justifyContent: 'center' },
  tube: { height: HEIGHT, borderRadius: HEIGHT / 2, overflow: 'hidden' },
  band: { position: 'absolute', height: HEIGHT },
  track: { width: '100%', opacity: 0.2 },
  hatching: { position: 'absolute', height: HEIGHT, overflow: 'hidden' },
  stripe: {
    position: 'absolute',
    top: -HEIGHT / 2,
    width: 2.5,
    height: 2 * HEIGHT,
    transform: [{ rotate: '30deg' }],
  },
  limit: {
    position: 'absolute',
    width: 5,
    height: 22,
    marginLeft: -3,
    borderWidth: 1,
    borderRadius: 2,
  },
});
