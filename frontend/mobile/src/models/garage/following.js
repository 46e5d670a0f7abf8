import { allowsVehicles } from '@/models/plan/allowance';
import { idWithoutVin, modelOf, yearOf } from './vin';

/** A car that is not followed keeps its records, is never asked about and takes none of the plan's places. */
export const isFollowed = ({ unfollowedAtMs }) => unfollowedAtMs === null;

/** The record of a car that is known only from files. Its `vin` may be null. */
export const unlinkedVehicle = ({ vin, displayName }, nowMs) => ({
  id: vin ?? idWithoutVin(nowMs),
  displayName,
  model: modelOf(vin ?? ''),
  year: vin && yearOf(vin),
  isDemo: false,
  addedAtMs: nowMs,
  unfollowedAtMs: nowMs,
});

/**
 * What the plan makes of the stored cars: the shown `vehicle`, the cars that are `followed`, the shown one first, and
 * the `lockedIds` of those that cannot be opened. `pickDue` asks the owner of a lapsed plan which car to keep.
 */
export function arrangeGarage({ vehicles, allowance, chosenId, pinned }) {
  const wanted = vehicles.filter(isFollowed);
  const choices =
    wanted.length === 0 || allowsVehicles(allowance, vehicles.length)
      ? vehicles
      : wanted;
  const chosen = choices.find(({ id }) => id === chosenId);
  const vehicle = chosen ?? wanted[0] ?? vehicles[0] ?? null;
  const tooMany = !allowsVehicles(allowance, wanted.length);
  const picked = tooMany && pinned && chosen !== undefined;
  const open = picked ? [vehicle] : choices;

  return {
    vehicle,
    followed: [
      ...wanted.filter(car => car === vehicle),
      ...wanted.filter(car => car !== vehicle && !tooMany),
    ].filter(({ isDemo }) => !isDemo),
    lockedIds: vehicles.filter(car => !open.includes(car)).map(({ id }) => id),
    pickDue: tooMany && !picked,
  };
}
