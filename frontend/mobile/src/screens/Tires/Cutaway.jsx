import { View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import TireDiagram from '@/components/cards/TireDiagram';
import Caption from '@/components/common/Caption';
import {
  describeRecommended,
  describeSensorAge,
} from '@/models/tires/tireWords';
import { formatAsOf } from '@/utils/time';
import { formatTemperature } from '@/utils/units';
import styles from './styles';

/** The large drawing with the cabin's temperature on it, and how old it all is. */
export default function Cutaway({ nowMs, ...diagram }) {
  const { colors } = useTheme();
  const { reading, units } = diagram;
  const tireNote = [
    describeRecommended(reading, units),
    describeSensorAge(reading, nowMs),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.cutaway}>
      <TireDiagram {...diagram}>
        {reading.cabinC !== null && (
          <View
            aria-hidden
            style={[styles.pill, { backgroundColor: colors.primary }]}
          >
            <Icon
              source={reading.climateOn ? 'fan' : 'thermometer'}
              size={14}
              color={colors.onPrimary}
            />
            <Text
              variant="labelLarge"
              maxFontSizeMultiplier={1}
              style={{ color: colors.onPrimary }}
            >
              {formatTemperature(reading.cabinC, units)}
            </Text>
          </View>
        )}
      </TireDiagram>
      {tireNote ? <Caption style={styles.centred}>{tireNote}</Caption> : null}
      <Caption style={styles.centred}>
        {formatAsOf(reading.takenAtMs, nowMs)}
      </Caption>
    </View>
  );
}
