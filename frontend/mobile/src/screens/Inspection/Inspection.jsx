import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import GroupHeading from '@/components/common/GroupHeading';
import RecordRow from '@/components/common/RecordRow';
import DeleteButton from '@/components/forms/DeleteButton';
import Page from '@/components/layout/Page';
import { useInspection } from '@/hooks/inspection';
import { countOf } from '@/utils/text';
import LoadedReport from './LoadedReport';
import Progress from './Progress';
import ReportSummary from './ReportSummary';

function NextSteps({ report, exportPdf, onOpenSection }) {
  const unfinished = report.sections.find(({ tally }) => tally.unchecked > 0);
  return (
    <>
      {unfinished && (
        <ActionButton onPress={() => onOpenSection(unfinished.id)}>
          {report.tally.checked > 0 ? 'Continue checking' : 'Start checking'}
        </ActionButton>
      )}
      <ActionButton
        mode={unfinished ? 'outlined' : 'contained'}
        icon="file-pdf-box"
        busy={exportPdf.busy}
        onPress={exportPdf.run}
      >
        Export PDF
      </ActionButton>
      <FailureNotice error={exportPdf.error} />
    </>
  );
}

export default function Inspection({ navigation, route }) {
  const { reportId } = route.params;
  const { query, exportPdf, remove } = useInspection(reportId);

  const openSection = (sectionId, itemNo) =>
    navigation.navigate('InspectionSection', { reportId, sectionId, itemNo });

  return (
    <LoadedReport query={query}>
      {report => (
        <Page>
          <Panel>
            <ReportSummary report={report} />
          </Panel>
          <NextSteps
            report={report}
            exportPdf={exportPdf}
            onOpenSection={openSection}
          />

          {report.failures.length > 0 && (
            <GroupHeading>
              {countOf(report.failures.length, 'failed item')}
            </GroupHeading>
          )}
          {report.failures.map(({ itemNo, text, note, sectionId }) => (
            <RecordRow
              key={itemNo}
              icon="alert-circle-outline"
              title={`${itemNo}. ${text}`}
              notes={[note]}
              onPress={() => openSection(sectionId, itemNo)}
            />
          ))}

          <GroupHeading>Sections</GroupHeading>
          {report.sections.map(({ id, title, tally }) => (
            <Panel key={id} title={title} onPress={() => openSection(id)}>
              <Progress tally={tally} />
            </Panel>
          ))}

          <ActionButton
            mode="text"
            icon="pencil-outline"
            onPress={() => navigation.navigate('EditInspection', { reportId })}
          >
            Edit car details
          </ActionButton>
          <DeleteButton
            noun="inspection"
            message="Its marks, notes and photos are deleted from this phone."
            onDelete={remove}
            onDeleted={() => navigation.popTo('Inspections')}
          />
        </Page>
      )}
    </LoadedReport>
  );
}
