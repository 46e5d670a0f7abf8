import ActionButton from './ActionButton';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

/** A query's loading and error states; `children(data)` once it has data for its current arguments. */
export default function Loaded({ query, children }) {
  if (query.error) {
    return (
      <EmptyState
        icon="database-alert-outline"
        title="This could not be opened"
        message={query.error.message}
      >
        <ActionButton onPress={query.refetch}>Try again</ActionButton>
      </EmptyState>
    );
  }
  return query.currentData === undefined ? (
    <Spinner />
  ) : (
    children(query.currentData)
  );
}
