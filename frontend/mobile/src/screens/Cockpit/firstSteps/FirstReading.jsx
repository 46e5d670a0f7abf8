import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import SleepingCar from '@/components/drawings/SleepingCar';
import { space } from '@/config/theme';
import IconLine from '../IconLine';

const WAYS = [
  {
    icon: 'alarm',
    text: 'Tap Wake car to wake it this once. It uses very little charge.',
  },
  {
    icon: 'car-door',
    text: 'Or open one of its doors, and keep this screen open for a minute.',
  },
];

/** Stands in for the range card until the car has been read, and says how to get there while it is `resting`. */
export default function FirstReading({ resting, withPicture }) {
  const { colors } = useTheme();

  return (
    <Panel
      style={{ backgroundColor: colors.hero }}
      contentStyle={styles.content}
    >
      {withPicture && <SleepingCar style={styles.picture} />}
      <Text variant="titleLarge" style={{ color: colors.onHero }}>
        No data yet; open the app while the car is awake.
      </Text>
      {resting &&
        WAYS.map(({ icon, text }) => (
          <IconLine
            key={icon}
            icon={icon}
            iconColor={colors.accent}
            color={colors.onHeroVariant}
          >
            {text}
          </IconLine>
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: space.page + 4 },
  picture: { aspectRatio: 2, maxHeight: 200, width: '100%' },
});
