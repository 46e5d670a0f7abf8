import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { badgeOf, WHEEL_NAMES } from '@/models/tires/tireWords';
import { capitalize } from '@/utils/text';
import { formatPressure, pressureFigure } from '@/utils/units';

// The figure and its badge must fit beside the car.
const MAX_TEXT_SCALE = 1.3;

/** One wheel's pressure, with a badge for each of its `alerts` and the `age` of an old value. */
export default function TirePressure({
  wheel,
  psi,
  age,
  alerts,
  units,
  large,
}) {
  const { colors } = useTheme();
  const badges = alerts.map(badgeOf);
  const label = [
    capitalize(WHEEL_NAMES[wheel]),
    psi === null ? 'unknown' : formatPressure(psi, units),
    ...badges,
    age,
  ];

  return (
    <View
      accessible
      role="group"
      aria-label={label.filter(Boolean).join(', ')}
      style={styles.wheel}
    >
      <Text
        variant={large ? 'headlineMedium' : 'titleLarge'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={badges.length > 0 && { color: colors.error }}
      >
        {pressureFigure(psi, units)}
      </Text>
      <Caption>{units.pressure}</Caption>
      {age ? <Caption style={styles.age}>{age}</Caption> : null}
      {badges.map(badge => (
        <Text
          key={badge}
          variant="labelMedium"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[
            styles.badge,
            { color: colors.error, backgroundColor: colors.errorContainer },
          ]}
        >
          {badge}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { alignItems: 'center' },
  age: { textAlign: 'center' },
  badge: {
    marginTop: 3,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
    textAlign: 'center',
  },
});
