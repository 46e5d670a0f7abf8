import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Searchbar } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import EmptyState from '@/components/common/EmptyState';
import LinkRow from '@/components/common/LinkRow';
import Page from '@/components/layout/Page';
import { COLUMN_MAX_WIDTH, space } from '@/config/theme';
import { GUIDES, SECTIONS } from '@/models/handbook/guides';
import { MAX_QUERY_LENGTH, searchGuides } from '@/models/handbook/search';
import { countOf } from '@/utils/text';
import GuideList from './GuideList';

function Contents({ onOpen }) {
  return (
    <Page>
      {SECTIONS.map(({ id, icon, title, guides }) => (
        <LinkRow
          key={id}
          icon={icon}
          title={title}
          description={countOf(guides.length, 'guide')}
          onPress={() => onOpen(id)}
        />
      ))}
    </Page>
  );
}

function Results({ guides, onClear }) {
  return guides.length > 0 ? (
    <GuideList
      guides={guides}
      automaticallyAdjustKeyboardInsets
      header={
        <Caption role="status">{countOf(guides.length, 'guide')} found</Caption>
      }
    />
  ) : (
    <Page>
      <EmptyState
        icon="book-search-outline"
        title="No guide matches"
        message="Try the name of a part or a symptom, such as “wipers” or “slow charging”."
      >
        <ActionButton mode="outlined" onPress={onClear}>
          Browse the sections
        </ActionButton>
      </EmptyState>
    </Page>
  );
}

export default function Handbook({ navigation }) {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const found = useMemo(() => searchGuides(query), [query]);

  return (
    <>
      <View style={styles.search}>
        <Searchbar
          aria-label="Search the handbook"
          icon="magnify"
          clearIcon="close"
          placeholder={`Search ${GUIDES.length} guides`}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_QUERY_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      {found ? (
        // The key takes each new search back to the top of its list.
        <Results key={query} guides={found} onClear={() => setTyped('')} />
      ) : (
        <Contents
          onOpen={sectionId =>
            navigation.navigate('HandbookSection', { sectionId })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_MAX_WIDTH,
    paddingHorizontal: space.page,
    paddingBottom: 4,
  },
});
