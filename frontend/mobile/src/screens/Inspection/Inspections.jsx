import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import EmptyState from '@/components/common/EmptyState';
import Loaded from '@/components/common/Loaded';
import Page from '@/components/layout/Page';
import PageList from '@/components/layout/PageList';
import { useInspections } from '@/hooks/inspection';
import ReportSummary from './ReportSummary';

export default function Inspections({ navigation }) {
  const { query } = useInspections();

  const startButton = (
    <ActionButton
      icon="plus"
      onPress={() => navigation.navigate('NewInspection')}
    >
      New inspection
    </ActionButton>
  );

  const renderReport = ({ item }) => (
    <Panel
      onPress={() => navigation.navigate('Inspection', { reportId: item.id })}
    >
      <ReportSummary report={item} />
    </Panel>
  );

  return (
    <Loaded query={query}>
      {reports =>
        reports.length > 0 ? (
          <PageList
            header={startButton}
            data={reports}
            keyExtractor={({ id }) => id}
            renderItem={renderReport}
          />
        ) : (
          <Page>
            <EmptyState
              icon="clipboard-check-outline"
              title="No inspections yet"
              message="Walk around the car with 136 checks before you accept it. Add notes and photos, then hand the seller an A4 report."
            >
              {startButton}
            </EmptyState>
          </Page>
        )
      }
    </Loaded>
  );
}
