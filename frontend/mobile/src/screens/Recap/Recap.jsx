import { StyleSheet, View } from 'react-native';
import { IconButton, Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import FullScreenDialog from '@/components/layout/FullScreenDialog';
import Page from '@/components/layout/Page';
import { COLUMN_MAX_WIDTH, space } from '@/config/theme';
import useNow from '@/hooks/common/useNow';
import { useCarFacts } from '@/hooks/hud/recap';
import { describeTimes } from '@/models/ledger/trips/origin';
import DriveSummary from './DriveSummary';
import KeepQuestion from './KeepQuestion';

/**
 * A finished drive over the whole screen. `onDone` follows `keep` or `discard`,
 * and `onDismiss` leaves the question open.
 */
export default function Recap({ drive, unit, onDismiss, ...answers }) {
  const { colors } = useTheme();
  const facts = useCarFacts(drive);
  const times = describeTimes(drive, useNow());

  return (
    <FullScreenDialog
      label="Your drive"
      backgroundColor={colors.background}
      onDismiss={onDismiss}
    >
      <Page>
        <View style={styles.heading}>
          <View style={styles.fill}>
            <Text role="heading" variant="headlineSmall">
              Your drive
            </Text>
            <Caption variant="bodyMedium">{times}</Caption>
          </View>
          <IconButton
            icon="close"
            accessibilityLabel="Close the recap"
            onPress={onDismiss}
            style={styles.close}
          />
        </View>
        <DriveSummary drive={drive} facts={facts} unit={unit} />
      </Page>
      <View style={[styles.foot, { borderColor: colors.outlineVariant }]}>
        <KeepQuestion facts={facts} unit={unit} {...answers} />
      </View>
    </FullScreenDialog>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  close: { width: 48, height: 48, margin: 0 },
  foot: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_MAX_WIDTH,
    gap: space.gap,
    paddingHorizontal: space.page,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
