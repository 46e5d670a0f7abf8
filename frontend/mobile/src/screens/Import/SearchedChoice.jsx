import { useState } from 'react';
import { TextInput } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import LinkRow from '@/components/common/LinkRow';
import Sheet from '@/components/common/Sheet';

/** A row that shows a choice, and a search to change it. `find(typed)` gives `{value, title, description}` for each match. */
export default function SearchedChoice({
  icon,
  title,
  placeholder,
  shown,
  find,
  onChoose,
}) {
  // Null while the search is closed.
  const [typed, setTyped] = useState(null);
  const matches = typed ? find(typed) : [];
  const close = () => setTyped(null);

  return (
    <>
      <LinkRow
        icon={icon}
        title={title}
        description={shown}
        onPress={() => setTyped('')}
      />
      <Sheet
        visible={typed !== null}
        title={title}
        onDismiss={close}
        actions={
          <ActionButton mode="text" onPress={close}>
            Cancel
          </ActionButton>
        }
      >
        <TextInput
          mode="outlined"
          label={placeholder}
          aria-label={placeholder}
          autoFocus
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
        {matches.map(({ value, ...words }) => (
          <LinkRow
            key={value}
            {...words}
            onPress={() => {
              onChoose(value);
              close();
            }}
          />
        ))}
        {typed && matches.length === 0 ? (
          <Caption>Nothing found. Try the country’s name in English.</Caption>
        ) : null}
      </Sheet>
    </>
  );
}
