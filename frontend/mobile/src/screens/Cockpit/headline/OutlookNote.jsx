import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { withoutOrphan } from '@/utils/text';
import IconLine from '../IconLine';

const TONES = {
  estimate: { fill: 'hero', ink: 'onHero', soft: 'onHeroVariant' },
  doubt: { fill: 'warningContainer', ink: 'warning', soft: 'warning' },
};

/** What follows from the snapshot, or why it is in doubt. */
export default function OutlookNote({
  tone,
  icon,
  headline,
  detail,
  ifNotDriven,
}) {
  const { colors } = useTheme();
  const { fill, ink, soft } = TONES[tone];

  return (
    <View accessible style={[styles.note, { backgroundColor: colors[fill] }]}>
      <IconLine
        icon={icon}
        variant="titleMedium"
        iconColor={colors[ink]}
        color={colors[ink]}
      >
        {headline}
      </IconLine>
      <Text variant="bodyMedium" style={{ color: colors[soft] }}>
        {detail}
      </Text>
      {ifNotDriven && (
        <Text variant="titleMedium">{withoutOrphan(ifNotDriven)}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: 4, padding: 12, borderRadius: 12 },
});
