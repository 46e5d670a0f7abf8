import { clock } from '@/device/clock';
import { databaseFor } from '@/repositories/core/database';
import { allowanceIn } from '@/services/garage/garageService';
import { UserFacingError } from '@/utils/errors';
import { monthOf } from '@/utils/month';

/** A record of the scope's car, or null. */
export async function findRecord(repository, scope, id) {
  const record = id ? await repository.byId(databaseFor(scope), id) : null;
  return record?.vehicleId === scope.vehicleId ? record : null;
}

export async function requireRecord(repository, scope, id) {
  const record = await findRecord(repository, scope, id);
  if (!record) {
    throw new UserFacingError('This record no longer exists.');
  }
  return record;
}

export const isMonthLocked = async (scope, month) =>
  month < monthOf(clock.now()) && !(await allowanceIn(scope)).earlierMonths;
