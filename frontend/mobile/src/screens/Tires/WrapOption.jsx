import { useWindowDimensions, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import styles from './styles';

const MIN_WIDTH = 80;

const PATTERN_ICONS = {
  stripes: 'pause',
  weave: 'texture',
  hexagons: 'hexagon-multiple-outline',
  waves: 'waves',
};

/** A swatch to choose. A null `wrap` is the bare car. */
export default function WrapOption({ wrap, chosen, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { name, paint, ink } = wrap ?? {
    name: 'No wrap',
    paint: [colors.background],
    ink: colors.outline,
  };
  const icon = wrap ? PATTERN_ICONS[wrap.pattern] : 'cancel';

  return (
    <Panel
      role="radio"
      aria-checked={chosen}
      aria-label={name}
      onPress={onPress}
      style={[
        styles.option,
        { flexBasis: MIN_WIDTH * fontScale },
        chosen && { borderColor: colors.primary },
      ]}
      contentStyle={styles.optionContent}
    >
      <View style={[styles.swatch, { borderColor: colors.outline }]}>
        <View style={styles.bands}>
          {paint.map(backgroundColor => (
            <View
              key={backgroundColor}
              style={[styles.band, { backgroundColor }]}
            />
          ))}
        </View>
        {icon && <Icon source={icon} size={22} color={ink} />}
      </View>
      <Text variant="labelMedium" style={styles.centred}>
        {name}
      </Text>
    </Panel>
  );
}
