import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import styles from './styles';

export default function Fact({ label, value }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      style={styles.spread}
    >
      <Caption variant="bodyMedium">{label}</Caption>
      <Text variant="titleSmall">{value}</Text>
    </View>
  );
}
