import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureNotice from '@/components/common/FailureNotice';
import Page from '@/components/layout/Page';
import { useCsvExport, useHoldings } from '@/hooks/backup';
import { useGarage } from '@/hooks/garage';
import { holdsAnything } from './Holdings';
import OwnRecords from './OwnRecords';
import ProgressSheet from './ProgressSheet';
import { describeUnits } from './unitWords';

export default function CsvExport() {
  const { units } = useGarage().settings;
  const holdings = useHoldings();
  const csv = useCsvExport();

  return (
    <Page>
      <Panel title="For a spreadsheet">
        <Text variant="bodyMedium">
          One file for each kind of record, with your whole history on any plan.
          The files hold your VIN and where the car has been.
        </Text>
        <Caption variant="bodyMedium">{`Times in UTC. Units: ${describeUnits(units)}.`}</Caption>
        <ActionButton
          icon="export-variant"
          busy={csv.busy}
          disabled={!holdsAnything(holdings.data ?? {})}
          onPress={csv.run}
        >
          Export CSV
        </ActionButton>
      </Panel>
      <FailureNotice error={csv.error} />
      <OwnRecords query={holdings} />
      {csv.progress && (
        <ProgressSheet title="Exporting" progress={csv.progress} />
      )}
    </Page>
  );
}
