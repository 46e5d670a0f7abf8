import { useState } from 'react';
import StatTile from '@/components/cards/StatTile';
import ChoiceRow from '@/components/common/ChoiceRow';
import EmptyState from '@/components/common/EmptyState';
import RecordList from '@/components/common/RecordList';
import RecordRow from '@/components/common/RecordRow';
import TileRow from '@/components/layout/TileRow';
import ListActions from '@/components/ledger/ListActions';
import SavedNotice from '@/components/ledger/SavedNotice';
import { useGarage } from '@/hooks/garage';
import { useExpense, useExpenses } from '@/hooks/ledger/expenses';
import { formatMoney, formatSubtotals } from '@/utils/money';
import { capitalize } from '@/utils/text';
import { formatDate } from '@/utils/time';
import { CATEGORY_ICONS, CATEGORY_OPTIONS } from './categories';

const FILTERS = [{ value: null, label: 'All' }, ...CATEGORY_OPTIONS];

function Totals({ inMonth, allTime }) {
  const { currency } = useGarage().settings;
  const format = amounts =>
    amounts.length > 0 ? formatSubtotals(amounts) : formatMoney(0, currency);
  return (
    <TileRow>
      <StatTile label="This month" value={format(inMonth)} />
      <StatTile label="All time" value={format(allTime)} />
    </TileRow>
  );
}

const describeSaved = ({ amountMinor, currency, category, date }) =>
  `${formatMoney(amountMinor, currency)} is listed under ${capitalize(category)}, on ${formatDate(date)}.`;

export default function Expenses({ navigation }) {
  const [category, setCategory] = useState(null);
  const list = useExpenses(category);
  const { query, items, totals } = list;

  return (
    <RecordList
      query={query}
      items={items}
      header={
        <>
          <ChoiceRow
            label="Show"
            options={FILTERS}
            value={category}
            onChange={setCategory}
          />
          {totals && <Totals {...totals} />}
          <ListActions noun="expense" formRoute="ExpenseForm" />
          <SavedNotice
            noun="expense"
            formRoute="ExpenseForm"
            useRecord={useExpense}
            list={list}
            describe={describeSaved}
          />
        </>
      }
      renderRecord={expense => (
        <RecordRow
          icon={CATEGORY_ICONS[expense.category]}
          title={capitalize(expense.category)}
          figure={formatMoney(expense.amountMinor, expense.currency)}
          notes={[formatDate(expense.date), expense.note]}
          onPress={() => navigation.navigate('ExpenseForm', { id: expense.id })}
        />
      )}
      empty={
        <EmptyState
          icon="receipt-text-outline"
          title={
            category
              ? `Nothing under ${capitalize(category)}`
              : 'No expenses yet'
          }
          message="Add insurance, service, tires and the rest to see what the car costs you."
        />
      }
    />
  );
}
