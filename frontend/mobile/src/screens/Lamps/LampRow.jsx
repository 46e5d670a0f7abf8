import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import LampPicture from '@/components/drawings/LampPicture';
import { space } from '@/config/theme';
import { COLOR_NAMES, SEVERITIES } from '@/models/lamps/catalogue';

export default function LampRow({ lamp, onPress }) {
  return (
    <Panel onPress={onPress} contentStyle={styles.row}>
      <LampPicture lamp={lamp} size={56} />
      <View style={styles.words}>
        <Text variant="titleMedium">{lamp.name}</Text>
        <Caption variant="bodyMedium">
          {COLOR_NAMES[lamp.color]} · {SEVERITIES[lamp.severity]}
        </Caption>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: space.gap,
  },
  words: { flex: 1 },
});
