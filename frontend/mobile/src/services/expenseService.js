import { v7 as newId } from 'uuid';
import { databaseFor } from '@/repositories/database';
import { expenseRepository } from '@/repositories/expenseRepository';
import { ledgerTotalRepository } from '@/repositories/ledgerTotalRepository';
import { subtotals } from '@/utils/money';
import { commitPlan, findRecord } from './ledgerAccess';

async function loadTotals(db, vehicleId, { category, month }) {
  const [allTime, inMonth] = await Promise.all([
    ledgerTotalRepository.of(db, vehicleId, expenseRepository),
    expenseRepository.sumsIn(db, vehicleId, month),
  ]);
  const totalOf = lines =>
    subtotals(
      lines.filter(line => category === null || line.heading === category),
    );
  return { allTime: totalOf(allTime), inMonth: totalOf(inMonth) };
}

/** A page of the expenses in a category (null for all). The first also has their `totals`, in all and in `month`. */
export async function loadExpensePage({ scope, ...filter }, cursor) {
  const db = databaseFor(scope);
  return {
    ...(await expenseRepository.pageIn(
      db,
      scope.vehicleId,
      filter.category,
      cursor,
    )),
    totals: cursor ? null : await loadTotals(db, scope.vehicleId, filter),
  };
}

export const loadExpense = ({ scope, id }) =>
  findRecord(expenseRepository, scope, id);

export const saveExpense = (scope, { id = newId(), ...fields }) =>
  commitPlan(scope, () => [
    expenseRepository.save({ ...fields, id, vehicleId: scope.vehicleId }),
  ]);

export const deleteExpense = (scope, id) =>
  commitPlan(scope, () => [expenseRepository.remove(id)]);
