import { wrapById } from '@/models/garage/wraps';
import { UserFacingError } from '@/utils/errors';
import { allowanceIn, updateVehicle } from './garageService';

/** Puts a wrap on the scope's car. Null takes it off, which any plan may do. */
export async function chooseWrap(scope, wrapId) {
  if (wrapId !== null && !wrapById(wrapId)) {
    throw new UserFacingError(`There is no wrap called “${wrapId}”.`);
  }
  if (wrapId !== null && !(await allowanceIn(scope)).wraps) {
    throw new UserFacingError(
      'Wraps come with a paid plan. Upgrade to use one.',
    );
  }
  await updateVehicle({ id: scope.vehicleId, isDemo: scope.isDemo, wrapId });
}
