import { useRef } from 'react';
import { Text } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureNotice from '@/components/common/FailureNotice';
import Page from '@/components/layout/Page';
import { space } from '@/config/theme';
import { useInspection } from '@/hooks/inspection';
import { isUntouched } from '@/models/inspection/checklist';
import ItemCard from './ItemCard';
import LoadedReport from './LoadedReport';
import Progress from './Progress';

export default function InspectionSection({ navigation, route }) {
  const { reportId, sectionId, itemNo } = route.params;
  const { query, passRest } = useInspection(reportId);
  const page = useRef(null);
  const scrollToItem = ({ nativeEvent: { layout } }) => {
    page.current.scrollTo({ y: layout.y - space.gap, animated: false });
    navigation.setParams({ itemNo: undefined });
  };

  function renderSection({ sections }) {
    const section = sections.find(({ id }) => id === sectionId) ?? sections[0];
    const position = sections.indexOf(section) + 1;
    const untouchedCount = section.items.filter(isUntouched).length;
    const next = sections[position];

    return (
      <Page ref={page} key={section.id}>
        <Caption>
          Section {position} of {sections.length} · saved as you go
        </Caption>
        <Text role="heading" variant="titleLarge">
          {section.title}
        </Text>
        <Text variant="bodyMedium">{section.advice}</Text>
        <Progress tally={section.tally} />
        {section.items.map(item => (
          <ItemCard
            key={item.itemNo}
            reportId={reportId}
            item={item}
            onLayout={item.itemNo === Number(itemNo) ? scrollToItem : undefined}
          />
        ))}
        <FailureNotice error={passRest.error} />
        {untouchedCount > 0 && (
          <ActionButton
            mode="outlined"
            icon="check-all"
            onPress={() => passRest.run(section.id)}
          >
            {`Pass the ${untouchedCount} unchecked`}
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
