import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import { space } from '@/config/theme';
import Caption from './Caption';

/** A list's row: a title with its figure opposite, over lines of notes. A `picture` replaces the icon. */
export default function RecordRow({
  icon,
  picture,
  title,
  figure,
  notes,
  onPress,
}) {
  const { colors } = useTheme();
  const lines = notes.filter(Boolean);

  return (
    <Panel
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[title, figure, ...lines].filter(Boolean).join(', ')}
      onPress={onPress}
      contentStyle={styles.row}
    >
      {picture ?? <Icon source={icon} size={24} color={colors.primary} />}
      <View style={styles.words}>
        <View style={styles.headline}>
          <Text variant="titleMedium" style={styles.title}>
            {title}
          </Text>
          {figure ? <Text variant="titleMedium">{figure}</Text> : null}
        </View>
        {lines.map((line, index) => (
          <Caption key={index} numberOfLines={3}>
            {line}
          </Caption>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 12,
  },
  words: { flex: 1, gap: 2 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.gap,
  },
  title: { flexBasis: 100, flexGrow: 1, maxWidth: '100%' },
});
