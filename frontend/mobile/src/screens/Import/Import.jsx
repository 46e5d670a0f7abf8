import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureNotice from '@/components/common/FailureNotice';
import Notice from '@/components/common/Notice';
import Page from '@/components/layout/Page';
import { useImport, useLastImport } from '@/hooks/import';
import { describeLeftOut } from '@/models/import/importWords';
import ProgressSheet from '../Settings/ProgressSheet';
import LastImport from './LastImport';
import Preview from './Preview';

function OutcomeNotice({ outcome }) {
  const leftOut = describeLeftOut(outcome).join(' ');
  return (
    <Notice
      icon={outcome.isNew ? 'check-circle-outline' : undefined}
      title={outcome.isNew ? 'History imported' : 'These files add nothing new'}
      message={leftOut && `Left out: ${leftOut}`}
    />
  );
}

function Start({ outcome, reading, pick, startOver }) {
  const lastImport = useLastImport();
  return (
    <Page>
      {outcome && <OutcomeNotice outcome={outcome} />}
      {lastImport.data?.length > 0 && (
        <LastImport parts={lastImport.data} onUndone={startOver} />
      )}
      <FailureNotice error={reading.error ?? lastImport.error?.message} />
      <Panel title="Bring your history">
        <Text variant="bodyMedium">
          Choose CSV files from TeslaFi or Tessie, or your charging history from
          the Tesla app. You see what they hold before anything changes.
        </Text>
        <Caption variant="bodyMedium">
          Choose all the files of an export together. They are read on this
          phone and sent nowhere.
        </Caption>
        <ActionButton
          icon="file-import-outline"
          busy={reading.busy}
          onPress={pick}
        >
          Choose files
        </ActionButton>
      </Panel>
    </Page>
  );
}

export default function Import() {
  const flow = useImport();
  const { draft, reading, storing } = flow;
  const running = [reading, storing].find(({ progress }) => progress);
  return (
    <>
      {draft ? (
        <Preview
          draft={draft}
          error={storing.error}
          busy={storing.busy}
          onImport={flow.store}
          onCancel={flow.startOver}
        />
      ) : (
        <Start {...flow} />
      )}
      {running && (
        <ProgressSheet
          title={running === reading ? 'Preparing a preview' : 'Importing'}
          progress={running.progress}
          onCancel={running.cancel}
        />
      )}
    </>
  );
}
