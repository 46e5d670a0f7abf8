import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import EmptyState from '@/components/common/EmptyState';
import FactLine from '@/components/common/FactLine';
import FailureNotice from '@/components/common/FailureNotice';
import Loaded from '@/components/common/Loaded';
import Page from '@/components/layout/Page';
import useNow from '@/hooks/common/useNow';
import { useLog, useLogClearing, useLogSharing } from '@/hooks/log';
import { formatNumber } from '@/utils/text';
import { formatMoment } from '@/utils/time';

export default function ProblemLog() {
  const log = useLog();
  const sharing = useLogSharing();
  const clearing = useLogClearing();
  const nowMs = useNow();

  return (
    <Loaded query={log}>
      {entries =>
        entries.length === 0 ? (
          <EmptyState
            icon="check-circle-outline"
            title="No problems noted"
            message="If something goes wrong, the app notes it here for you to send with a report."
          />
        ) : (
          <Page>
            <Panel title="For a problem report">
              <Text variant="bodyMedium">
                The app notes what goes wrong, without your sign-in, VIN or
                positions. The log leaves this phone only if you share it.
              </Text>
              <FactLine
                label="Problems noted"
                value={formatNumber(entries.length)}
              />
              <FactLine
                label="Latest"
                value={formatMoment(entries[0].atMs, nowMs)}
              />
            </Panel>
            <FailureNotice error={sharing.error ?? clearing.error} />
            <ActionButton
              icon="export-variant"
              busy={sharing.busy}
              onPress={sharing.run}
            >
              Share the log
            </ActionButton>
            <ActionButton mode="outlined" onPress={clearing.run}>
              Clear the log
            </ActionButton>
          </Page>
        )
      }
    </Loaded>
  );
}
