import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import RecordRow from '@/components/common/RecordRow';
import { eventColors } from './eventColors';
import { describeEvent } from './eventWords';

const BADGE_SIZE = 36;

export default function EventRow({ event, context }) {
  const navigation = useNavigation();
  const theme = useTheme();
  const { icon, title, change, notes, link } = describeEvent(event, context);
  const look =
    event.kind === 'unseen'
      ? [styles.unseen, { borderColor: theme.colors.outline }]
      : { backgroundColor: eventColors(theme)[event.kind] };

  return (
    <RecordRow
      picture={
        <View style={[styles.badge, look]}>
          <Icon source={icon} size={20} color={theme.colors.onSurface} />
        </View>
      }
      title={title}
      figure={change}
      notes={notes}
      onPress={link && (() => navigation.navigate(...link))}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
  },
  unseen: { borderWidth: 1, borderStyle: 'dashed' },
});
