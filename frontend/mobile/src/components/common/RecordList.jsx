import PageList from '@/components/layout/PageList';
import Loaded from './Loaded';

/** A query's records under a `header` that stays while they load. A paged query loads more as it scrolls. */
export default function RecordList({
  query,
  items = [],
  renderRecord,
  empty,
  ...rest
}) {
  return (
    <PageList
      data={query.error ? [] : items}
      keyExtractor={record => record.id}
      renderItem={({ item, index }) => renderRecord(item, index)}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onEndReachedThreshold={1}
      empty={<Loaded query={query}>{() => empty}</Loaded>}
      {...rest}
    />
  );
}
