import { Text } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureNotice from '@/components/common/FailureNotice';
import Page from '@/components/layout/Page';
import { useInspection } from '@/hooks/inspection';
import ItemCard from './ItemCard';
import LoadedReport from './LoadedReport';
import Progress from './Progress';

export default function InspectionSection({ navigation, route }) {
  const { reportId, sectionId } = route.params;
  const { query, passRest } = useInspection(reportId);

  function renderSection({ sections }) {
    const section = sections.find(({ id }) => id === sectionId) ?? sections[0];
    const position = sections.indexOf(section) + 1;
    const next = sections[position];

    return (
      <Page key={section.id}>
        <Caption>
          Section {position} of {sections.length} · saved as you go
        </Caption>
        <Text role="heading" variant="titleLarge">
          {section.title}
        </Text>
        <Text variant="bodyMedium">{section.advice}</Text>
        <Progress tally={section.tally} />
        {section.items.map(item => (
          <ItemCard key={item.itemNo} reportId={reportId} item={item} />
        ))}
        <FailureNotice error={passRest.error} />
        {section.tally.unchecked > 0 && (
          <ActionButton
            mode="outlined"
            icon="check-all"
            onPress={() => passRest.run(section.id)}
          >
            {`Pass the ${section.tally.unchecked} unchecked`}
          </ActionButton>
        )}
        {next ? (
          <ActionButton
            onPress={() => navigation.setParams({ sectionId: next.id })}
          >
            {`Next: ${next.title}`}
          </ActionButton>
        ) : (
          <ActionButton
            onPress={() => navigation.popTo('Inspection', { reportId })}
          >
            Review and export
          </ActionButton>
        )}
      </Page>
    );
  }

  return <LoadedReport query={query}>{renderSection}</LoadedReport>;
}
