import { v7 as newId } from 'uuid';
import { databaseFor } from '@/repositories/core/database';
import {
  expenseRepository,
  NO_VEHICLE,
} from '@/repositories/ledger/expenseRepository';
import { ledgerTotalRepository } from '@/repositories/ledger/ledgerTotalRepository';
import { subtotals } from '@/utils/money';
import { findRecord } from './ledgerAccess';

const vehicleIdIn = scope => scope.vehicleId ?? NO_VEHICLE;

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
      vehicleIdIn(scope),
      filter.category,
      cursor,
    )),
    totals: cursor ? null : await loadTotals(db, vehicleIdIn(scope), filter),
  };
}

export const loadExpense = ({ scope, id }) =>
  findRecord(
    expenseRepository,
    { ...scope, vehicleId: vehicleIdIn(scope) },
    id,
  );

/** Gives the expense's id. */
export async function saveExpense(scope, { id = newId(), ...fields }) {
  await databaseFor(scope).commit(() => [
    expenseRepository.save({ ...fields, id, vehicleId: vehicleIdIn(scope) }),
  ]);
  return id;
}

export const deleteExpense = (scope, id) =>
  databaseFor(scope).commit(() => [expenseRepository.remove(id)]);
