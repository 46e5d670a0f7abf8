import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureNotice from '@/components/common/FailureNotice';
import { space } from '@/config/theme';
import useAction from '@/hooks/common/useAction';
import { formatDistance } from '@/utils/units';

function wordsFor({ isRuledOut, distanceKm, carName = 'your car' }, unit) {
  const distance = formatDistance(distanceKm, unit, 1);
  return isRuledOut
    ? {
        title: 'This drive was in another car',
        detail: `The odometer of ${carName} does not show it, so it is not kept.`,
      }
    : {
        title: 'Keep this drive?',
        detail: `${distance} goes to the trips of ${carName}. Discard it if you were in another car.`,
      };
}

/** The phone may have been in another car. The owner is asked, unless the odometer has answered. */
export default function KeepQuestion({ facts, unit, keep, discard, onDone }) {
  const { isRuledOut } = facts;
  const { title, detail } = wordsFor(facts, unit);
  const { run, busy, error } = useAction(write => write());
  const answerWith = write => async () => (await run(write)).ok && onDone();

  const discardUnasked = useEffectEvent(() => run(discard));
  useEffect(() => {
    if (isRuledOut) {
      discardUnasked();
    }
  }, [isRuledOut]);

  return (
    <>
      <FailureNotice error={error} />
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="titleMedium">{title}</Text>
          <Caption>{detail}</Caption>
        </View>
        <View style={[styles.row, styles.answers]}>
          {error && (
            <ActionButton mode="text" onPress={onDone}>
              Leave anyway
            </ActionButton>
          )}
          <ActionButton
            mode={isRuledOut ? 'contained' : 'outlined'}
            disabled={busy}
            onPress={answerWith(discard)}
          >
            {isRuledOut ? 'Done' : 'Discard'}
          </ActionButton>
          {!isRuledOut && (
            <ActionButton disabled={busy} onPress={answerWith(keep)}>
              Keep trip
            </ActionButton>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.gap,
  },
  words: { flexGrow: 1, flexBasis: 240 },
  answers: { flexShrink: 1 },
});
