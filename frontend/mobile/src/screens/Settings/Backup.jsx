import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureNotice from '@/components/common/FailureNotice';
import Notice from '@/components/common/Notice';
import Page from '@/components/layout/Page';
import { useBackup, useHoldings, useRestore } from '@/hooks/backup';
import OwnRecords from './OwnRecords';
import ProgressSheet from './ProgressSheet';
import RestoreDialogs from './RestoreDialogs';

export default function Backup({ navigation }) {
  const holdings = useHoldings();
  const backup = useBackup();
  const restore = useRestore({ onCsv: () => navigation.push('Import') });

  return (
    <Page>
      <Panel title="Back up">
        <Text variant="bodyMedium">
          One zip file with all your records, settings and inspection photos, on
          any plan. Save it somewhere other than this phone.
        </Text>
        <Caption variant="bodyMedium">
          It is not encrypted, and shows where the car has been. It holds no
          sign-in or plan.
        </Caption>
        <ActionButton
          icon="export-variant"
          busy={backup.busy}
          disabled={restore.busy}
          onPress={backup.run}
        >
          Back up now
        </ActionButton>
      </Panel>
      <FailureNotice error={backup.error} />

      <Panel title="Restore">
        <Text variant="bodyMedium">
          The app checks the file and shows what it holds before anything
          changes.
        </Text>
        <FailureNotice error={restore.error} />
        {restore.restored && (
          <Notice icon="check-circle-outline" title="Backup restored" />
        )}
        <ActionButton
          mode="outlined"
          icon="backup-restore"
          busy={restore.busy}
          disabled={backup.busy}
          onPress={restore.start}
        >
          Restore a backup
        </ActionButton>
      </Panel>
      <OwnRecords query={holdings} />

      {backup.progress && (
        <ProgressSheet title="Backing up" progress={backup.progress} />
      )}
      <RestoreDialogs restore={restore} replacing={holdings.data} />
    </Page>
  );
}
