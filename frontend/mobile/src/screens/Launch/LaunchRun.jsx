import Caption from '@/components/common/Caption';
import LoadedRecord from '@/components/common/LoadedRecord';
import DeleteButton from '@/components/forms/DeleteButton';
import Page from '@/components/layout/Page';
import { useLaunchRun } from '@/hooks/launch';
import RunResult from './RunResult';
import { formatRunDate } from './words';

export default function LaunchRun({ navigation, route }) {
  const { runId } = route.params;
  const { query, remove } = useLaunchRun(runId);

  return (
    <Page>
      <LoadedRecord query={query} id={runId} noun="run">
        {run => (
          <>
            <Caption variant="bodyMedium">{formatRunDate(run.atMs)}</Caption>
            <RunResult run={run} />
            <DeleteButton
              noun="run"
              onDelete={remove}
              onDeleted={() => navigation.popTo('Launch')}
            />
          </>
        )}
      </LoadedRecord>
    </Page>
  );
}
