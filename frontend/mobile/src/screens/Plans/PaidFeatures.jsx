import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { space } from '@/config/theme';
import { PAID_FEATURES } from '@/models/plan/planWords';

export default function PaidFeatures({ unlocked }) {
  const { colors } = useTheme();
  return PAID_FEATURES.map(({ name, onFree }) => (
    <View key={name} style={styles.feature}>
      <Icon
        source={unlocked ? 'check' : 'plus'}
        size={20}
        color={colors.primary}
      />
      <Text variant="bodyMedium" style={styles.words}>
        {name}
        {onFree && !unlocked ? (
          <Caption variant="bodyMedium">{` (free:\u00A0${onFree})`}</Caption>
        ) : null}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', gap: space.gap },
  words: { flex: 1 },
});
