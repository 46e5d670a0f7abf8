import { tripRouteTable } from '@/models/hud/tables';
import { repositoryOf } from '@/repositories/core/repository';

const table = repositoryOf(tripRouteTable);

export const tripRouteRepository = {
  ...table,

  markKept: id =>
    table.statement('UPDATE trip_route SET kept = 1 WHERE id = ?', [id]),

  /** The oldest that the owner has yet to keep or discard, or null. */
  firstUnanswered: async db =>
    (
      await table.where(
        db,
        'kept = 0 AND id IN (SELECT id FROM trip) ORDER BY id LIMIT 1',
      )
    )[0] ?? null,
};
