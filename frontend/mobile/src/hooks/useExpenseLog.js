import { deleteExpense, saveExpense } from '@/services/expenseService';
import {
  useExpenseQuery,
  useExpensesInfiniteQuery,
} from '@/store/queries/ledgerQueries';
import useGarage from './useGarage';
import useMonth from './useMonth';
import usePages from './usePages';

/** `{query, items, totals}` for a category, or for all with null. */
export const useExpenses = category =>
  usePages(
    useExpensesInfiniteQuery({
      scope: useGarage().scope,
      month: useMonth().month,
      category,
    }),
  );

/** One expense or, without an id, a new one. */
export function useExpense(id) {
  const { scope } = useGarage();
  return {
    query: useExpenseQuery({ scope, id }),
    save: fields => saveExpense(scope, { ...fields, id }),
    remove: () => deleteExpense(scope, id),
  };
}
