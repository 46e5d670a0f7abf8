import { Text } from 'react-native-paper';
import { SECTIONS } from '@/models/handbook/guides';
import GuideList from './GuideList';
import NotInHandbook from './NotInHandbook';

export default function HandbookSection({ route }) {
  const section = SECTIONS.find(({ id }) => id === route.params.sectionId);
  return section ? (
    <GuideList
      guides={section.guides}
      header={
        <Text role="heading" variant="headlineSmall">
          {section.title}
        </Text>
      }
    />
  ) : (
    <NotInHandbook />
  );
}
