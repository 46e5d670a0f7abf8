import { settleTrips } from '@/models/ledger/trips/overlaps';
import { tripRouteRepository } from '@/repositories/hud/tripRouteRepository';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { recordsAfter } from './settleService';

/** The trips that a change `{removed, added, before}` affects, as it would leave them. */
export const settledTrips = async (db, change) =>
  settleTrips(await recordsAfter(db, tripRepository, change));

/** The statements that make such a change, with no kilometre counted twice afterwards. */
export const tripWrites = async (db, change) => [
  ...(change.removed ?? []).flatMap(({ id }) => [
    tripRepository.remove(id),
    tripRouteRepository.remove(id),
  ]),
  ...tripRepository.saveAll(await settledTrips(db, change)),
];
