import { tripTable } from '@/models/ledger/tables';
import { timedRepositoryOf } from './timedRepository';

const table = timedRepositoryOf(tripTable);

export const tripRepository = {
  ...table,

  /** Only what it takes to add up a period's distance. */
  distancesReaching: (db, vehicleId, period) =>
    table.reaching(
      db,
      vehicleId,
      period,
      'source, startAtMs, endAtMs, recordedStartMs, recordedEndMs, distanceKm',
    ),
};
