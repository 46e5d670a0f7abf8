import { clock } from '@/device/clock';
import { databaseFor } from '@/repositories/database';
import { monthOf } from '@/utils/month';
import { allowanceIn } from './garageService';

/** A record of the scope's car, or null. */
export async function findRecord(repository, scope, id) {
  const record = id ? await repository.byId(databaseFor(scope), id) : null;
  return record?.vehicleId === scope.vehicleId ? record : null;
}

export async function requireRecord(repository, scope, id) {
  const record = await findRecord(repository, scope, id);
  if (!record) {
    throw new Error('This record no longer exists.');
  }
  return record;
}

/** Commits the statements that `plan(db)` gives, with no reading saved in between. */
export function commitPlan(scope, plan) {
  const db = databaseFor(scope);
  return db.exclusive(async () => db.write(await plan(db)));
}

export const isMonthLocked = async (scope, month) =>
  month < monthOf(clock.now()) && !(await allowanceIn(scope)).earlierMonths;
