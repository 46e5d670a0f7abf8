import { useNavigation } from '@react-navigation/native';
import ActionButton from '@/components/common/ActionButton';
import EmptyState from '@/components/common/EmptyState';

export default function NotInHandbook() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="book-search-outline"
      title="The handbook has no such page"
    >
      <ActionButton onPress={() => navigation.popTo('Handbook')}>
        Open the handbook
      </ActionButton>
    </EmptyState>
  );
}
