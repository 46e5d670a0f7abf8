import { useNavigation } from '@react-navigation/native';
import ActionButton from './ActionButton';
import EmptyState from './EmptyState';
import Loaded from './Loaded';

/** `Loaded` for the record with an `id`, which may be gone. Without an id, `children` gets null: a new record. */
export default function LoadedRecord({ query, id, noun, children }) {
  const navigation = useNavigation();
  return (
    <Loaded query={query}>
      {record =>
        record || !id ? (
          children(record)
        ) : (
          <EmptyState
            icon="file-question-outline"
            title={`This ${noun} is not available`}
            message="Choose another from the list."
          >
            <ActionButton mode="outlined" onPress={navigation.popToTop}>
              Go back
            </ActionButton>
          </EmptyState>
        )
      }
    </Loaded>
  );
}
