import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import ActionButton from '@/components/common/ActionButton';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import EmptyState from '@/components/common/EmptyState';
import FailureNotice from '@/components/common/FailureNotice';
import Page from '@/components/layout/Page';
import { useRestore } from '@/hooks/backup';
import { useLogSharing } from '@/hooks/log';
import { useFreshStart } from '@/hooks/storage';
import RestoreDialogs from '../Settings/RestoreDialogs';

const WORDS = {
  damaged: {
    title: 'Your records are damaged',
    message:
      'The file that holds them on this phone cannot be read in full. Whatever you choose, that file is kept.',
  },
  lost: {
    title: 'Your records are missing',
    message:
      'The file that held them on this phone is gone or empty. If you have a backup, you can restore it now.',
  },
};

/** Stands in for the whole app until the owner has decided about a damaged or lost database. */
export default function Recovery({ trouble, carryOn, onRecovered }) {
  const restore = useRestore();
  const freshStart = useFreshStart();
  const sharing = useLogSharing();
  const [asking, setAsking] = useState(false);

  const finish = useEffectEvent(onRecovered);
  useEffect(() => {
    if (restore.restored) {
      finish();
    }
  }, [restore.restored]);

  async function startAfresh() {
    setAsking(false);
    if ((await freshStart.run(trouble)).ok) {
      onRecovered();
    }
  }

  return (
    <SafeAreaView style={styles.screen}>
      <Page>
        <FailureNotice
          error={restore.error ?? freshStart.error ?? sharing.error}
        />
        <EmptyState icon="database-alert-outline" {...WORDS[trouble]}>
          <ActionButton busy={restore.busy} onPress={restore.start}>
            Restore a backup
          </ActionButton>
          <ActionButton
            mode="outlined"
            busy={freshStart.busy}
            onPress={() => setAsking(true)}
          >
            Start afresh
          </ActionButton>
          {carryOn && (
            <ActionButton mode="outlined" onPress={carryOn}>
              Use what can be read
            </ActionButton>
          )}
          <ActionButton mode="text" busy={sharing.busy} onPress={sharing.run}>
            Share the problem log
          </ActionButton>
        </EmptyState>
      </Page>
      <RestoreDialogs restore={restore} />
      <ConfirmDialog
        visible={asking}
        title="Start with no records?"
        message="Your settings, sign-in and plan stay. You can still restore a backup later, in Settings."
        confirmLabel="Start"
        onConfirm={startAfresh}
        onCancel={() => setAsking(false)}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
