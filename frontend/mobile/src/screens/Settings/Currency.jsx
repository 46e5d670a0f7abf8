import { useState } from 'react';
import { Icon, Searchbar, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import EmptyState from '@/components/common/EmptyState';
import FailureNotice from '@/components/common/FailureNotice';
import LinkRow from '@/components/common/LinkRow';
import PageList from '@/components/layout/PageList';
import { useGarage } from '@/hooks/garage';
import { useSaveSettings } from '@/hooks/settings';
import { findCurrencies } from '@/models/settings/currencies';

export default function Currency({ navigation }) {
  const { colors } = useTheme();
  const chosen = useGarage().settings.currency;
  const saving = useSaveSettings();
  const [typed, setTyped] = useState('');

  async function choose(currency) {
    if ((await saving.run({ currency })).ok) {
      navigation.popTo('Settings');
    }
  }

  const renderCurrency = ({ item: { code, name } }) => (
    <LinkRow
      role="radio"
      aria-checked={code === chosen}
      aria-label={`${code}, ${name}`}
      title={code}
      description={name}
      trailing={
        <Icon
          source={code === chosen ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={colors.primary}
        />
      }
      onPress={() => choose(code)}
    />
  );

  return (
    <PageList
      data={findCurrencies(typed, chosen)}
      keyExtractor={({ code }) => code}
      renderItem={renderCurrency}
      header={
        <>
          <Searchbar
            aria-label="Search currencies"
            placeholder="Code, name or country"
            icon="magnify"
            clearIcon="close"
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
          />
          <Caption>
            For new entries and the statement. Saved amounts keep their own
            currency, and are never converted.
          </Caption>
          <FailureNotice error={saving.error} />
        </>
      }
      empty={
        <EmptyState
          icon="magnify"
          title="No currency found"
          message="Try its code, such as EUR."
        />
      }
    />
  );
}
