import { geofenceTable } from '@/models/ledger/tables';
import { repositoryOf } from '@/repositories/core/repository';

export const geofenceRepository = {
  ...repositoryOf(geofenceTable),

  all: db =>
    db.query('SELECT * FROM geofence ORDER BY type, name COLLATE NOCASE, id'),
};
