import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import ActionButton from '@/components/common/ActionButton';
import Notice from '@/components/common/Notice';
import { useLastSaved } from '@/hooks/ledger/lastSaved';
import { capitalize } from '@/utils/text';

/** Says where the record last saved went, if a list's `items` do not show it. `useRecord(id)` is its hook. */
export default function SavedNotice({
  noun,
  formRoute,
  useRecord,
  list,
  describe,
}) {
  const navigation = useNavigation();
  const [id, setId] = useLastSaved(noun);
  const record = useRecord(id).query.currentData;
  const isSettled = list.items && !list.query.isFetching;
  const isListed = isSettled && list.items.some(item => item.id === id);

  // Once it has been seen in the list, another month or filter is no news.
  useEffect(() => {
    if (isListed) {
      setId(undefined);
    }
  });

  return record && isSettled && !isListed ? (
    <Notice
      icon="check-circle-outline"
      title={`${capitalize(noun)} saved`}
      message={describe(record)}
    >
      <ActionButton
        mode="outlined"
        onPress={() => navigation.navigate(formRoute, { id })}
      >
        Correct it
      </ActionButton>
      <ActionButton mode="text" onPress={() => setId(undefined)}>
        OK
      </ActionButton>
    </Notice>
  ) : null;
}
