import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import ChoiceRow from '@/components/common/ChoiceRow';
import { formatWrittenDay } from '@/models/import/importWords';
import { findZones } from '@/models/import/time/zoneSearch';
import { findCurrencies } from '@/models/settings/currencies';
import SearchedChoice from './SearchedChoice';

// Enough for all the zones of one country.
const MOST_MATCHES = 16;
const ORDER_NAMES = { monthFirst: 'Month first', dayFirst: 'Day first' };

const spaced = zone => zone.replaceAll('_', ' ');

const zonesFor = typed =>
  findZones(typed, MOST_MATCHES).map(({ name, description }) => ({
    value: name,
    title: spaced(name),
    description,
  }));

const currenciesFor = (typed, chosen) =>
  findCurrencies(typed, chosen)
    .slice(0, MOST_MATCHES)
    .map(({ code, name }) => ({ value: code, title: code, description: name }));

/** Asks what the files leave open. */
export default function Questions({ preview, answers, onAnswer }) {
  const { unclearDay, needsZone, needsCurrency } = preview;
  return (
    <>
      {unclearDay && (
        <Panel title="How are the dates written?">
          <Text variant="bodyMedium">
            Which day is “{unclearDay.date}” in {unclearDay.fileName}?
          </Text>
          <ChoiceRow
            label="How the dates are written"
            options={Object.entries(ORDER_NAMES).map(([value, name]) => ({
              value,
              label: unclearDay[value]
                ? formatWrittenDay(unclearDay[value])
                : name,
            }))}
            value={answers.dateOrder}
            onChange={dateOrder => onAnswer({ dateOrder })}
          />
        </Panel>
      )}
      {needsZone && (
        <SearchedChoice
          icon="earth"
          title="Time zone of the files"
          placeholder="City or country"
          shown={spaced(answers.zone)}
          find={zonesFor}
          onChoose={zone => onAnswer({ zone })}
        />
      )}
      {needsCurrency && (
        <SearchedChoice
          icon="cash-multiple"
          title="Currency of the bills"
          placeholder="Code or country"
          shown={answers.currency}
          find={typed => currenciesFor(typed, answers.currency)}
          onChoose={currency => onAnswer({ currency })}
        />
      )}
    </>
  );
}
