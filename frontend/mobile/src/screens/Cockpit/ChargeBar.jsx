import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated from 'react-native-reanimated';

export default function ChargeBar({ socPct, limitPct, charging }) {
  const { colors } = useTheme();
  const cream = { backgroundColor: colors.accent };
  const label = [
    socPct === null ? 'Charge unknown' : `Charge ${socPct}%`,
    limitPct !== null && `limit ${limitPct}%`,
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={label.filter(Boolean).join(', ')}
      style={styles.bar}
    >
      <View style={[styles.band, styles.track, cream]} />
      {charging && (
        <View
          style={[
            styles.band,
            styles.toCome,
            cream,
            { width: `${limitPct ?? 0}%` },
          ]}
        />
      )}
      <Animated.View
        style={[styles.band, EASED, cream, { width: `${socPct ?? 0}%` }]}
      />
      {limitPct !== null && (
        <View
          style={[
            styles.limit,
            {
              left: `${limitPct}%`,
              backgroundColor: colors.onHero,
              borderColor: colors.hero,
            },
          ]}
        />
      )}
    </View>
  );
}

const EASED = { transitionProperty: 'width', transitionDuration: 600 };

const styles = StyleSheet.create({
  bar: { height: 22, justifyContent: 'center' },
  band: { position: 'absolute', height: 12, borderRadius: 6 },
  track: { width: '100%', opacity: 0.2 },
  toCome: { opacity: 0.3 },
  limit: {
    position: 'absolute',
    width: 5,
    height: 22,
    marginLeft: -3,
    borderWidth: 1,
    borderRadius: 2,
  },
});
