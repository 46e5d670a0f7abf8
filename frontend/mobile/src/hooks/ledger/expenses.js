import usePages from '@/hooks/common/usePages';
import { useScope } from '@/hooks/garage';
import {
  deleteExpense,
  loadExpense,
  loadExpensePage,
  saveExpense,
} from '@/services/ledger/expenseService';
import { definePagedQuery, defineQuery } from '@/store/records';
import { useLastSaved } from './lastSaved';
import { useMonth } from './month';

const useExpensesQuery = definePagedQuery('expenses', loadExpensePage, [
  'expense',
]);
const useExpenseQuery = defineQuery('expense', loadExpense, ['expense']);

/** `{query, items, totals}` for a category, or for all with null. */
export const useExpenses = category =>
  usePages(
    useExpensesQuery({
      scope: useScope(),
      month: useMonth().month,
      category,
    }),
  );

/** One expense or, without an id, a new one. */
export function useExpense(id) {
  const scope = useScope();
  const [, setSaved] = useLastSaved('expense');
  return {
    query: useExpenseQuery({ scope, id }),
    save: fields => saveExpense(scope, { ...fields, id }).then(setSaved),
    remove: () => deleteExpense(scope, id),
  };
}
