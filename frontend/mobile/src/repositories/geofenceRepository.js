import { defineTable } from './table';

export const geofenceRepository = {
  ...defineTable('geofence', {
    columns: [
      'id',
      'name',
      'lat',
      'lng',
      'radiusM',
      'type',
      'pricePerKwh',
      'currency',
    ],
  }),

  all: db =>
    db.query('SELECT * FROM geofence ORDER BY type, name COLLATE NOCASE, id'),
};
